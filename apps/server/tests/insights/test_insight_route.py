from statistics import fmean

import pytest

from neerbhoomi.advice.insights.findings import ActionKind, Diagnosis, EvidenceKind
from neerbhoomi.localization import Language
from neerbhoomi.localization.catalog import load_catalog
from neerbhoomi.localization.generated_text import has_expected_script
from neerbhoomi_dev.builders import create_user
from neerbhoomi_dev.scenarios.insights import FIELD_BUILDERS
from neerbhoomi_dev.water_builders import seed_watering


@pytest.fixture
def dry_field(user):
    return FIELD_BUILDERS[Diagnosis.WATER_STRESS](user)


def get_insight(client, field):
    return client.get(f"/fields/{field.id}/insight").json


@pytest.mark.parametrize("diagnosis", FIELD_BUILDERS)
def test_field_gets_its_diagnosis(client, user, diagnosis):
    insight = get_insight(client, FIELD_BUILDERS[diagnosis](user))

    assert (insight["diagnosis"], insight["otherFindings"]) == (diagnosis, [])


@pytest.mark.parametrize("language", Language)
def test_insight_is_in_language_of_user(client, dry_field, language):
    client.patch("/users/me", json={"language": language})

    insight = get_insight(client, dry_field)

    texts = [insight[name] for name in ("title", "location", "summary", "disclaimer")]
    assert all(has_expected_script(text, language) for text in [*texts, *insight["actions"]])


def test_location_is_in_area_unit_of_user(client, dry_field):
    client.patch("/users/me", json={"areaUnit": "guntha"})

    assert get_insight(client, dry_field)["location"].endswith(" gunthas")


def test_zones_of_finding_lie_in_named_corner(client, dry_field):
    zones = [
        dry_field.current_season.zones[index] for index in get_insight(client, dry_field)["zoneIds"]
    ]

    assert fmean(zone["lat"] for zone in zones) > dry_field.centroid_lat
    assert fmean(zone["lon"] for zone in zones) > dry_field.centroid_lon


def test_logged_watering_refreshes_insight(client, dry_field):
    before = get_insight(client, dry_field)

    seed_watering(dry_field, days_ago=0)

    after = get_insight(client, dry_field)
    assert before["actions"][0].startswith("Water today. Give 5 inches of water.")
    assert after["actions"][-1].startswith("Done for today.")


def test_new_field_without_weather_or_image_has_insight(client, field):
    insight = get_insight(client, field)

    assert (insight["diagnosis"], len(insight["actions"])) == ("not_enough_evidence", 1)


def test_insight_of_another_user_is_not_found(create_client, field):
    assert create_client(create_user()).get(f"/fields/{field.id}/insight").status_code == 404


@pytest.mark.parametrize(
    ("domain", "prefix", "kinds"),
    [
        ("insight_titles", "current.", Diagnosis),
        ("insight_evidence", "", EvidenceKind),
        ("insight_actions", "", set(ActionKind) - {ActionKind.FOLLOW_PLAN}),
    ],
)
def test_every_kind_has_message(domain, prefix, kinds):
    assert {f"{domain}.{prefix}{kind}" for kind in kinds} <= load_catalog(domain).keys()
