"""No two surfaces disagree about a field.

The map and the report draw the scenes reply, the card and AR draw the overview, the reading and the
assistant word the insight, and Irrigation shows the plan.
"""

from dataclasses import dataclass
from functools import cached_property

import pytest

from neerbhoomi.advice.cloud_guidance import build_cloud_guidance
from neerbhoomi.advice.field_overview import build_field_overview, build_finding_overview
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import EvidenceKind, EvidenceSource
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.soil_moisture import classify_soil_moisture
from neerbhoomi.advice.zone_depths import find_dry_region
from neerbhoomi.api.resources.scenes import build_index_response
from neerbhoomi.localization import Language, Preferences
from neerbhoomi.satellite.indices import IndexName
from tests.insights.generated_states import given_random_states

ALARMS = {"stressed", "watch"}

pytestmark = pytest.mark.usefixtures("app")


@dataclass
class Surfaces:
    state: FieldState

    @cached_property
    def plan(self):
        return compute_plan(self.state)

    @cached_property
    def findings(self):
        insight = build_insight(self.state, self.plan, Preferences(Language.ENGLISH))
        return [rendered.finding for rendered in insight.findings]

    @property
    def problems(self):
        return [finding for finding in self.findings if finding.is_problem]

    @cached_property
    def maps(self):
        """The zones of each index, by zone id. Empty where the map is greyed or missing."""
        if build_cloud_guidance(self.state).confidence == "none":
            return {}
        image = self.state.imagery.latest
        return {
            name: {zone.zone_id: zone for zone in build_index_response(name, image, None).zones}
            for name in IndexName
        }

    def find_zone_ids(self, conditions):
        zones = [zone for zones in self.maps.values() for zone in zones.values()]
        return {zone.zone_id for zone in zones if zone.condition in conditions}


@given_random_states
def test_every_stressed_zone_is_in_a_finding(state):
    surfaces = Surfaces(state)

    named_ids = {
        zone_id for item in surfaces.problems if item.stand for zone_id in item.stand.zone_ids
    }

    assert surfaces.find_zone_ids({"stressed"}) <= named_ids


@given_random_states
def test_stressed_class_is_never_shown_as_healthy(state):
    for zones in Surfaces(state).maps.values():
        conditions = {zone.condition for zone in zones.values() if zone.zone_class == "stressed"}

        assert "healthy" not in conditions


@given_random_states
def test_every_finding_of_the_image_shows_on_its_map_and_on_the_ndvi_map(state):
    surfaces = Surfaces(state)

    conditions = {
        surfaces.maps[name][zone_id].condition
        for finding in surfaces.problems
        if finding.stand
        for name in (finding.index_name, IndexName.NDVI)
        for zone_id in finding.stand.zone_ids
    }

    assert conditions <= ALARMS


@given_random_states
def test_finding_beside_an_unmarked_map_says_why(state):
    surfaces = Surfaces(state)

    if surfaces.maps and not state.imagery.latest.anomalous_stands:
        assert all(finding.has_evidence(EvidenceKind.NO_DAMAGE) for finding in surfaces.problems)


@given_random_states
def test_no_weak_patch_is_claimed_only_beside_healthy_maps(state):
    surfaces = Surfaces(state)

    if surfaces.findings[0].has_evidence(EvidenceKind.EVEN_CANOPY):
        assert surfaces.find_zone_ids(ALARMS) == set()


@given_random_states
def test_stressed_zone_makes_the_leading_finding_stressed_until_watering_ends(state):
    surfaces = Surfaces(state)

    if surfaces.find_zone_ids({"stressed"}):
        end_date = state.calendar.irrigation_end_date
        expected = "ripening" if end_date and end_date <= state.today else "stressed"
        assert surfaces.findings[0].condition == expected


@given_random_states
def test_card_has_the_findings_of_the_reading(state):
    findings = build_field_overview(state, compute_plan(state)).findings

    assert findings == list(map(build_finding_overview, Surfaces(state).problems))


@given_random_states
def test_card_has_the_zones_of_the_ndvi_map(state):
    image = build_field_overview(state, compute_plan(state)).image

    for zone_id, zone in Surfaces(state).maps.get(IndexName.NDVI, {}).items():
        assert (image.zone_conditions[zone_id], image.zone_levels[zone_id]) == (
            zone.condition,
            zone.level,
        )


@given_random_states
def test_all_surfaces_give_one_image_date(state):
    image = build_field_overview(state, compute_plan(state)).image
    evidence_dates = {
        item.date
        for finding in Surfaces(state).findings
        for item in finding.evidence
        if item.kind.source is EvidenceSource.SATELLITE
        and item.kind is not EvidenceKind.UNCONFIRMED_DROP
    }

    assert evidence_dates | {build_cloud_guidance(state).image_date} == {image and image.date}


@given_random_states
def test_dry_region_of_the_plan_is_the_region_of_a_finding(state):
    regions = {finding.region for finding in Surfaces(state).problems}

    assert find_dry_region(state) in {None, *regions}


@given_random_states
def test_soil_is_never_called_moist_on_a_watering_day(state):
    plan = compute_plan(state)

    if plan.today.watering and plan.today.water_level_mm is None:
        assert not classify_soil_moisture(state, plan).has_enough_water


@given_random_states
def test_soil_is_called_dry_only_when_water_is_due(state):
    plan = compute_plan(state)

    assert plan.today.is_due or classify_soil_moisture(state, plan) != "dry"
