import pytest

from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi_dev.scenarios.insights import create_observed_field


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to("2027-01-09T06:30:00Z", tick=False)


@pytest.fixture
def create_insight(user):
    """Returns the insight of a new field. The arguments are those of create_observed_field."""

    def create_field_insight(*arguments, **options):
        state = load_field_state(create_observed_field(user, *arguments, **options))
        return build_insight(state, compute_plan(state), user.preferences)

    return create_field_insight
