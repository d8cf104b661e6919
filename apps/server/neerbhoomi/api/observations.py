from neerbhoomi.advice.field_state import compute_first_date
from neerbhoomi.fields.models import Field
from neerbhoomi.tasks.satellite import request_field_scenes
from neerbhoomi.tasks.weather import refresh_cell_weather
from neerbhoomi.weather.account_limits import request_field_weather


def request_field_observations(field: Field, *, has_new_zones: bool = False) -> None:
    """Commit, and fetch the scenes and weather of the field's active season in the background.

    Both requests share the field's transaction, so the schedule finds them if a task is lost.
    """
    cell = request_field_weather(field, compute_first_date(field))
    request_field_scenes(field, has_new_zones=has_new_zones)
    refresh_cell_weather.delay(cell.id)
