from neerbhoomi.advice.field_state import compute_first_date
from neerbhoomi.fields.models import Field
from neerbhoomi.tasks.satellite import request_field_scenes
from neerbhoomi.tasks.weather import request_field_weather


def request_field_observations(field: Field, *, has_new_zones: bool = False) -> None:
    """Commit, and fetch the scenes and weather of the field's active season in the background.

    Scenes come first, so that new zones are committed together with the removal of old scenes.
    """
    request_field_scenes(field, has_new_zones=has_new_zones)
    request_field_weather(field, compute_first_date(field))
