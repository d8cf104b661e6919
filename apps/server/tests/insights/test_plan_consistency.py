"""An insight never contradicts the Irrigation screen, whatever the sources say."""

from datetime import timedelta
from random import Random
from uuid import uuid4

import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from neerbhoomi.advice.assessment import assess_field
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.findings import ActionKind, Diagnosis
from neerbhoomi.advice.insights.observations import SHORTAGE_DECISIONS
from neerbhoomi.advice.insights.wording import render_finding
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.agronomy.scheduling import Decision
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.irrigation_events.models import IrrigationSetup
from neerbhoomi.irrigation_events.water_log import LoggedWatering, WaterLog
from neerbhoomi.localization import Language, Preferences, translate
from neerbhoomi.localization.generated_text import has_expected_script
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.confirmation import classify_drops
from neerbhoomi.satellite.encoding import decode_means, encode_values
from neerbhoomi.satellite.history import ClearScene, SceneHistory
from neerbhoomi.satellite.indices import IndexName, estimate_index
from neerbhoomi.satellite.measurement import IndexValues
from neerbhoomi.sensors.history import LatestReading, SensorHistory
from neerbhoomi.weather.field_weather import FieldWeather
from neerbhoomi_dev.builders import build_boundary
from neerbhoomi_dev.water_builders import TUBE_WELL

BOUNDARY = build_boundary()
ZONES = build_zones(BOUNDARY)
DECISIONS_BY_ACTION = {
    ActionKind.START_AT_PATCH: {Decision.WATER_TODAY},
    ActionKind.START_SEASON: {Decision.READY_TO_HARVEST},
    ActionKind.DRAIN: set(Decision) - {Decision.WATER_TODAY, Decision.WAIT_FOR_CANAL},
}


def build_scenes(random, dates):
    """Return scenes in which the first rows of zones can be thinner, drier or paler."""
    encoded_scenes = []
    field_ndvi, patch_size = random.uniform(0.2, 0.85), random.choice([0, 12, len(ZONES)])
    for _ in dates:
        ndvi = field_ndvi - random.choice([0, 0, 0.2])
        values = np.array([[estimate_index(name, ndvi) for name in IndexName]] * len(ZONES))
        thinning, drying, paling = (random.choice([0, 0, 0.3]) for _ in range(3))
        values[:patch_size] -= [thinning, drying, paling, thinning, -drying]
        encoded_scenes.append(encode_values(IndexValues(values.mean(axis=0), values)))
    statuses = classify_drops([decode_means(values)[IndexName.NDVI] for values in encoded_scenes])
    return [
        ClearScene(uuid4(), day, 0, decode_means(values), status, values)
        for day, values, status in zip(dates, encoded_scenes, statuses, strict=True)
    ]


def build_sensor(random, now):
    earlier_pct, latest_pct = random.uniform(10, 45), random.uniform(10, 45)
    return SensorHistory(
        zone_id=random.choice([None, 0, len(ZONES) - 1]),
        latest_reading=LatestReading(now, now.date(), latest_pct, None, None),
        moisture_pct_by_date={
            now.date() - timedelta(days=age): latest_pct if age < 5 else earlier_pct
            for age in reversed(range(random.randint(1, 30)))
        },
    )


def build_state(random):
    now = get_local_time("Asia/Kolkata")
    dates = [now.date() + timedelta(days=offset) for offset in range(-160, 14)]
    sowing_date = random.choice(dates[:-10])
    recent_dates = [day for day in dates[-40:-13] if day >= sowing_date]

    def sample_recent_dates():
        return sorted(random.sample(recent_dates, min(len(recent_dates), random.randint(0, 3))))

    weather_days = {
        day: DayWeather(day, et0_mm=4, rain_mm=random.choice([0] * 25 + [30, 120])) for day in dates
    }
    setup = IrrigationSetup(**TUBE_WELL, canal_weekdays=random.choice([[], [1], [6]]))
    return FieldState(
        field=Field(
            boundary=BOUNDARY,
            area_ha=0.6,
            time_zone="Asia/Kolkata",
            soil_type=random.choice(list(SoilType)),
            irrigation_type=random.choice(list(IrrigationType)),
        ),
        season=Season(
            id=uuid4(),
            crop_code=random.choice(list(CROPS)),
            sowing_date=sowing_date,
            duration_days=150,
            zones=ZONES,
            created_at=now - timedelta(days=random.choice([0, 200])),
        ),
        now=now,
        weather=FieldWeather(1, now, weather_days),
        log=WaterLog(
            waterings=[LoggedWatering(day, 50) for day in sample_recent_dates()],
            rain_mm_by_date={},
            setup=random.choice([None, setup]),
        ),
        scenes=SceneHistory(clear_scenes=build_scenes(random, sample_recent_dates())),
        sensor=random.choice([None, build_sensor(random, now)]),
    )


def given_random_states(test):
    return settings(max_examples=400)(given(st.integers(0).map(Random).map(build_state))(test))


def list_actions(state, plan):
    return [action for finding in assess_field(state, plan).findings for action in finding.actions]


@given_random_states
def test_each_action_agrees_with_decision(state):
    plan = compute_plan(state)

    for action in list_actions(state, plan):
        assert plan.today.decision in DECISIONS_BY_ACTION.get(action.kind, Decision)


@given_random_states
def test_advised_watering_appears_once(state):
    plan = compute_plan(state)

    kinds = [action.kind for action in list_actions(state, plan)]

    assert plan.today.watering is None or kinds.count(ActionKind.FOLLOW_PLAN) == 1


@given_random_states
def test_present_shortage_is_claimed_only_when_plan_shows_one(state):
    plan = compute_plan(state)

    claims_shortage = any(
        finding.diagnosis is Diagnosis.WATER_STRESS and finding.is_current
        for finding in assess_field(state, plan).findings
    )

    assert not claims_shortage or (plan.today.is_due and plan.today.decision in SHORTAGE_DECISIONS)


@given_random_states
def test_main_finding_has_one_to_three_actions(state):
    assert 1 <= len(assess_field(state, compute_plan(state)).findings[0].actions) <= 3


@given_random_states
def test_every_finding_has_text_in_every_language(state):
    for finding in assess_field(state, compute_plan(state)).findings:
        for language in Language:
            rendered = render_finding(
                Preferences(language), finding, translate(language, "plan.detail.no_rain")
            )
            texts = [rendered.title, rendered.summary, *rendered.actions]
            assert all(has_expected_script(text, language) for text in texts)
