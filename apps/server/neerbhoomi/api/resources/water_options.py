from neerbhoomi.advice.season_states import load_season_states
from neerbhoomi.advice.season_water import list_start_dates
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.seasons import SeasonPath
from neerbhoomi.api.schemas.water_options import WaterOptionsUpdate
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.seasons import get_season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.water_options import save_water_options

router = Router("water_options")


@router.route("PUT", "/fields/{fieldId}/seasons/{seasonId}/water-options", 204)
def update_water_options(field: Field, path: SeasonPath, body: WaterOptionsUpdate) -> None:
    """Replace the season's options. One that does not apply to its crop has no effect."""
    season = get_season(field, path.season_id)
    (state,) = load_season_states(field, [season])
    save_water_options(field, season, body.options, body.date, list_start_dates(state))
    db.session.commit()
