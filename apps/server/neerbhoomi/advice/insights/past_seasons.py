"""The scenes of earlier seasons that show whether a patch is always weak."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from neerbhoomi.fields.models import Season, SeasonStatus
from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.history import ClearScene, load_scene_histories
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value

MAX_SEASON_COUNT = 3


def load_past_peaks(season: Season) -> list[ClearScene]:
    """Return the greenest scene of each recent season that had the zones of season and a crop."""
    past = aliased(Season)
    season_ids = db.session.scalars(
        select(past.id)
        .join(Season, Season.field_id == past.field_id)
        .where(
            Season.id == season.id, past.status == SeasonStatus.CLOSED, past.zones == Season.zones
        )
        .order_by(past.sowing_date.desc())
        .limit(MAX_SEASON_COUNT)
    ).all()
    if not season_ids:
        return []
    peaks = [
        max(history.trusted_scenes, key=lambda scene: scene.means[IndexName.NDVI])
        for history in load_scene_histories(season_ids).values()
        if history.trusted_scenes
    ]
    return [
        scene
        for scene in peaks
        if classify_value(IndexName.NDVI, scene.means[IndexName.NDVI]) is ZoneClass.HEALTHY
    ]
