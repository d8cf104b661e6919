"""What the map, the card and the reading show for one field, through their routes."""

import pytest

from neerbhoomi.advice.insights.findings import Diagnosis
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi_dev.scenarios.insights import FIELD_BUILDERS, create_observed_field
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes

THIN_CORNER = Patch(canopy=-0.3)


@pytest.fixture
def get_reply(client):
    return lambda field, resource: client.get(f"/fields/{field.id}{resource}").json


def list_conditions(scenes, index_name):
    return {zone["condition"] for zone in scenes["items"][0]["indices"][index_name]["zones"]}


def test_field_that_is_stressed_on_msi_alone_is_called_dry(create_insight):
    insight = create_insight([Pass(2, ndvi=0.56, moisture=-0.28)])

    assert insight.title == "The whole field looked dry in the last image"


def test_stressed_ndre_under_an_open_canopy_is_a_nitrogen_finding(create_insight):
    insight = create_insight([Pass(2, ndvi=0.55, patches=[Patch(nitrogen=-0.22)])])

    assert insight.diagnosis is Diagnosis.NITROGEN_SHORTAGE


def test_collapse_60_days_before_harvest_is_an_alarm(create_insight):
    passes = [Pass(12), Pass(7, ndvi=0.25), Pass(2, ndvi=0.25)]

    insight = create_insight(
        passes, crop_code="sugarcane", days_since_sowing=305, duration_days=365
    )

    assert insight.findings[0].finding.condition == "stressed"


def test_maize_four_days_after_sowing_is_still_small(create_insight):
    passes = [Pass(1, ndvi=0.4, patches=[Patch(ndvi=0.15)])]

    insight = create_insight(passes, crop_code="maize", days_since_sowing=4, watered_days_ago=[4])

    assert insight.diagnosis is Diagnosis.EARLY_GROWTH


@pytest.mark.parametrize("index_name", ["ndvi", "ndre"])
def test_nitrogen_patch_is_marked_on_the_map(user, get_reply, index_name):
    field = FIELD_BUILDERS[Diagnosis.NITROGEN_SHORTAGE](user)

    assert list_conditions(get_reply(field, "/scenes"), index_name) == {"watch", "healthy"}


def test_marked_zone_keeps_the_class_of_its_value(user, get_reply):
    field = FIELD_BUILDERS[Diagnosis.NITROGEN_SHORTAGE](user)

    zones = get_reply(field, "/scenes")["items"][0]["indices"]["ndvi"]["zones"]

    assert {zone["class"] for zone in zones} == {"healthy"}


def test_card_shows_a_patch_that_is_stressed_on_msi_alone(user, get_reply):
    field = create_observed_field(user, [Pass(2, patches=[Patch(moisture=-0.5)])])

    assert "stressed" in get_reply(field, "")["overview"]["image"]["zoneConditions"]


def test_bare_corner_comes_before_three_slightly_dry_ones(create_insight):
    dry_regions = (FieldRegion.NORTH_WEST, FieldRegion.NORTH_EAST, FieldRegion.SOUTH_EAST)
    patches = [Patch(region, 0.06, moisture=-0.14) for region in dry_regions]
    patches.append(Patch(FieldRegion.SOUTH_WEST, 0.06, ndvi=0.15))

    insight = create_insight([Pass(2, patches=patches)], area_ha=9)

    assert insight.findings[0].finding.region is FieldRegion.SOUTH_WEST


def test_irrigation_and_reading_name_a_dry_patch_alike(user, get_reply):
    field = FIELD_BUILDERS[Diagnosis.WATER_STRESS](user)

    dry_region = get_reply(field, "/irrigation")["advice"]["dryRegion"]

    assert dry_region == get_reply(field, "/insight")["region"] == "north_east"


def test_hazy_image_before_cloud_gives_no_second_age(user, get_reply):
    passes = [Pass(17), Pass(12, canopy=-0.3), Pass(2, cloud_fraction=1)]
    field = create_observed_field(user, passes)

    card_date = get_reply(field, "")["overview"]["image"]["date"]

    assert get_reply(field, "/cloud-guidance")["imageDate"] == card_date == "2026-12-23"


def test_reading_of_a_clouded_field_starts_with_the_cloud(create_insight):
    insight = create_insight([Pass(7), Pass(2, cloud_fraction=0.67)])

    assert insight.summary.startswith("Cloud has hidden the field since the image of 2 January.")


def test_finding_keeps_its_id_at_the_next_pass(user, get_reply):
    field = create_observed_field(user, [Pass(7, patches=[THIN_CORNER])])
    first_id = get_reply(field, "/insight")["id"]

    seed_scenes(field, [Pass(2, patches=[Patch(fraction=0.35, canopy=-0.3)])])

    assert get_reply(field, "/insight")["id"] == first_id


@pytest.mark.parametrize(
    ("earlier_canopy", "canopy", "expected"),
    [
        (0, -0.3, "new"),
        (-0.2, -0.45, "growing"),
        (-0.3, -0.3, "steady"),
        (-0.45, -0.2, "recovering"),
        (-0.3, 0.05, "gone"),
    ],
)
def test_trend_compares_with_the_previous_pass(create_insight, earlier_canopy, canopy, expected):
    passes = [
        Pass(7, patches=[Patch(canopy=earlier_canopy)]),
        Pass(2, patches=[Patch(canopy=canopy)]),
    ]

    assert create_insight(passes).findings[-1].finding.stand.trend == expected


def test_patch_keeps_its_identity_through_a_pass_that_cloud_hides_it_in(user, get_reply):
    hidden = Pass(7, cloud_fraction=0.25, cloud_region=FieldRegion.NORTH_EAST)
    passes = [Pass(12, patches=[THIN_CORNER]), hidden, Pass(2, patches=[THIN_CORNER])]

    insight = get_reply(create_observed_field(user, passes), "/insight")

    assert insight["firstSeenDate"] == "2026-12-28"
