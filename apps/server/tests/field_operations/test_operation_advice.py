"""The field has 0.4 ha, so wheat's split of 30 kg of nitrogen a hectare is 26 kg of urea."""

from dataclasses import replace
from datetime import date, timedelta

import pytest

from neerbhoomi.advice.fertilizer_wording import render_fertilizer_advice
from neerbhoomi.advice.insights.findings import ActionKind
from neerbhoomi.advice.insights.nitrogen_actions import list_nitrogen_actions
from neerbhoomi.advice.operation_advice import list_due_operations
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.advice.waiting_periods import render_waiting_warning
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.localization import Language
from tests.field_operations.states import TODAY, build_state

pytestmark = pytest.mark.usefixtures("app")
COOL_AND_HUMID = {"t_min_c": 8, "t_max_c": 18, "humidity_pct": 85}


def build_operation(kind, product_code=None, days_ago=0, **details):
    return LoggedOperation(
        TODAY - timedelta(days_ago), OperationKind(kind), product_code, **details
    )


def find_due(kind, state):
    operations = list_due_operations(state, compute_plan(state), Language.ENGLISH)
    return next((item for item in operations if item.kind == kind), None)


def render_fertilizer(state):
    return render_fertilizer_advice(state, compute_plan(state), Language.ENGLISH)


def test_split_is_scaled_to_the_field():
    assert find_due("fertilizer", build_state(45)).title == "Give 25\u00a0kg of urea"


def test_rainfed_crop_gets_the_guides_smaller_dose():
    state = build_state(45, irrigation_type="rainfed", rain_mm_by_offset={-1: 18})

    assert find_due("fertilizer", state).title == "Give 9\u00a0kg of urea"


def test_split_of_a_later_week_is_not_listed():
    assert find_due("fertilizer", build_state(33, watered_days_ago=5)) is None


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"watered_days_ago": 30}, "After watering"),
        ({"watered_days_ago": 1}, "On moist soil"),
        ({"watered_days_ago": 1, "rain_mm_by_offset": {2: 40}}, "After the heavy rain on Monday"),
        ({"watered_days_ago": 6, "rain_mm_by_offset": {3: 12}}, "After the rain on Tuesday"),
        ({"irrigation_type": "drip"}, "While the drip runs"),
        ({"crop_code": "rice"}, "When the water is shallow"),
    ],
)
def test_split_is_timed_around_water(options, expected):
    assert find_due("fertilizer", build_state(45, **options)).detail == expected


def test_split_waits_for_the_plans_next_watering():
    state = build_state(45, watered_days_ago=17)

    assert find_due("fertilizer", state).date == compute_plan(state).today.next_irrigation_date


def test_dry_spell_holds_the_split_back():
    state = build_state(45, irrigation_type="rainfed")

    assert render_fertilizer(state) == ["Give 9 kilograms of urea only once it has rained."]


def test_answer_moves_to_the_next_split_after_a_record():
    state = build_state(22, [build_operation("fertilizer", "urea")], watered_days_ago=1)

    assert render_fertilizer(state)[0].startswith("No fertilizer is due this week.")


def test_answer_repeats_the_cards_split():
    state = build_state(45)

    assert render_fertilizer(state) == [find_due("fertilizer", state).spoken]


@pytest.mark.parametrize(
    ("age_days", "operations", "expected"),
    [
        (65, [], ActionKind.APPLY_UREA),
        (65, [build_operation("fertilizer", "potash", 3)], ActionKind.APPLY_UREA),
        (65, [build_operation("fertilizer", "urea", 3)], ActionKind.AWAIT_UREA_EFFECT),
        (42, [], ActionKind.GIVE_DUE_UREA),
    ],
)
def test_nitrogen_finding_never_doubles_a_dose(age_days, operations, expected):
    assert list_nitrogen_actions(build_state(age_days, operations), 0.1)[-1].kind is expected


def test_weeding_avoids_the_days_around_a_rain():
    state = build_state(20, crop_code="maize", watered_days_ago=4, rain_mm_by_offset={1: 25})

    assert find_due("weeding", state).detail == "From Wednesday, when the topsoil is dry"


@pytest.mark.parametrize(
    "operation", [build_operation("weeding", days_ago=3), build_operation("spray", "atrazine")]
)
def test_weeding_is_completed_by_hoe_or_herbicide(operation):
    assert find_due("weeding", build_state(20, [operation], crop_code="maize")) is None


def test_scouting_names_the_problem_that_the_weather_favours():
    assert find_due("scouting", build_state(70, **COOL_AND_HUMID)).title == "Look for yellow rust"


@pytest.mark.parametrize(("days_ago", "is_due"), [(6, False), (7, True)])
def test_scouting_repeats_weekly(days_ago, is_due):
    state = build_state(70, [build_operation("scouting", days_ago=days_ago)], **COOL_AND_HUMID)

    assert (find_due("scouting", state) is not None) is is_due


@pytest.mark.parametrize("crop_code", CROPS)
def test_completed_operation_does_not_return_the_next_day(crop_code):
    repeated = []
    for age_days in range(-3, 100, 6):
        state = build_state(age_days, crop_code=crop_code, **COOL_AND_HUMID)
        due = list_due_operations(state, compute_plan(state), Language.TAMIL)
        records = [
            LoggedOperation(
                TODAY, item.kind, *((product.product_code, product.amount_kg) if product else ())
            )
            for item in due
            for product in item.products or [None]
        ]
        later = replace(state, now=state.now + timedelta(days=1), operations=records)
        completed = {(item.kind, item.last_date) for item in due}
        repeated += [
            (age_days, item.title)
            for item in list_due_operations(later, compute_plan(later), Language.HINDI)
            if (item.kind, item.last_date) in completed
        ]

    assert repeated == []


def test_harvested_field_has_no_operations():
    state = build_state(45)
    state.season.end_date = date(2027, 1, 8)

    assert list_due_operations(state, compute_plan(state), Language.ENGLISH) == []


@pytest.mark.parametrize(
    ("days_ago", "waiting_days", "expected"),
    [
        (6, 7, "You sprayed on 3 January, so do not harvest or cut fodder before 10 January."),
        (7, 7, None),
        (0, 0, None),
        (
            6,
            None,
            "You sprayed on 3 January, so read the waiting period on the label before you harvest.",
        ),
    ],
)
def test_spray_warns_until_its_waiting_period_ends(days_ago, waiting_days, expected):
    state = build_state(70, [build_operation("spray", None, days_ago, waiting_days=waiting_days)])

    assert render_waiting_warning(state, Language.ENGLISH) == expected


def test_ripe_crop_waits_for_the_end_of_a_waiting_period():
    state = build_state(160, [build_operation("spray", waiting_days=1)])
    plan = compute_plan(state)

    texts = [
        render_advice(state, plan, day, Language.ENGLISH)
        for day in (plan.today, plan.coming_days[0])
    ]

    assert [text.headline for text in texts] == ["Wait before you harvest", "Ready to harvest"]


def test_other_products_stay_due_on_the_day_of_the_first():
    state = build_state(0, [LoggedOperation(TODAY, OperationKind.FERTILIZER, "dap")])

    (operation,) = list_due_operations(state, compute_plan(state), Language.ENGLISH)

    assert [item.product_code for item in operation.products] == ["urea", "potash"]
