import pytest
from sqlalchemy import func, select

from neerbhoomi.advice.field_state import FALLOW_HISTORY
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationEvent
from neerbhoomi.satellite.models import SatelliteScene
from neerbhoomi.sensors.models import Sensor
from neerbhoomi.weather.cells import find_field_cell
from neerbhoomi_dev.builders import build_boundary, create_user
from neerbhoomi_dev.scene_builders import Pass, seed_scenes
from neerbhoomi_dev.sensor_builders import seed_sensor
from neerbhoomi_dev.water_builders import seed_watering


def patch_field(client, field, **changes):
    return client.patch(f"/fields/{field.id}", json=changes).json


def test_edits_of_different_properties_both_survive(client, field):
    patch_field(client, field, name="Well side")

    reply = patch_field(client, field, irrigationType="drip")

    assert (reply["name"], reply["irrigationType"]) == ("Well side", "drip")


def test_change_to_rainfed_requests_the_weather_before_sowing(client, field):
    patch_field(client, field, irrigationType="rainfed")

    expected_date = field.current_season.sowing_date - FALLOW_HISTORY
    assert find_field_cell(field).first_needed_date == expected_date


def test_last_edit_of_a_property_wins(client, field):
    patch_field(client, field, name="Well side")

    assert patch_field(client, field, name="Low field")["name"] == "Low field"


def test_chosen_soil_is_no_longer_marked_as_detected(client, field):
    field.soil_detected = True
    db.session.commit()

    assert patch_field(client, field, soilType="sandy")["soilDetected"] is False


def test_new_boundary_rebuilds_the_zones(client, field):
    reply = patch_field(client, field, boundary=build_boundary(area_ha=2))

    assert sum(zone["areaHa"] for zone in reply["zones"]) == pytest.approx(2, abs=0.01)


def test_new_boundary_drops_the_scenes_of_the_old_zones(client, field):
    seed_scenes(field, [Pass(2)])

    reply = patch_field(client, field, boundary=build_boundary(area_ha=2))

    assert reply["overview"]["image"] is None


def test_unchanged_boundary_keeps_the_scenes(client, field):
    seed_scenes(field, [Pass(2)])

    assert patch_field(client, field, boundary=field.boundary)["overview"]["image"] is not None


def test_invalid_boundary_changes_nothing(client, field):
    reply = patch_field(client, field, name="Well side", boundary=build_boundary(area_ha=600))

    assert reply["error"]["code"] == "boundary_too_large"
    assert client.get(f"/fields/{field.id}").json["name"] == "Canal plot"


def test_corrected_crop_stays_in_the_same_season(client, field):
    season = patch_field(client, field, cropCode="mustard")["activeSeason"]

    assert (season["id"], season["cropCode"]) == (str(field.current_season.id), "mustard")


def test_corrected_crop_gets_its_own_duration(client, field):
    assert patch_field(client, field, cropCode="mustard")["activeSeason"]["durationDays"] == 145


def test_corrected_sowing_date_keeps_the_chosen_duration(client, field):
    patch_field(client, field, durationDays=135)

    reply = patch_field(client, field, sowingDate=field.get_local_date().isoformat())

    assert reply["activeSeason"]["durationDays"] == 135


def test_deletion_removes_seasons_images_waterings_and_sensor(client, field):
    seed_scenes(field, [Pass(2)])
    seed_watering(field, 3, mm=40)
    seed_sensor(field, {1: 24, 0: 23})

    assert client.delete(f"/fields/{field.id}").status_code == 204

    for model in (Field, Season, SatelliteScene, IrrigationEvent, Sensor):
        assert db.session.scalar(select(func.count()).select_from(model)) == 0


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_users_field_answers_404(create_client, field, method):
    response = create_client(create_user()).open(f"/fields/{field.id}", method=method, json={})

    assert response.status_code == 404
