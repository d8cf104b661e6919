"""Registration of a field's active season for scenes."""

import math
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import reserve_quota
from neerbhoomi.satellite.models import SatelliteArea, SatelliteScene, SceneSubscription
from neerbhoomi.satellite.quota import IMMEDIATE_SEARCH_LIMIT

SEARCH_INTERVAL = timedelta(days=1)
# An orchard's planting date can be decades ago.
MAX_BACK_FILL = timedelta(days=365)


def lock_seasons(condition: ColumnElement[bool]) -> None:
    """Lock the matching seasons until the transaction ends, before their scenes are changed."""
    db.session.execute(
        select(Season.id).where(condition).order_by(Season.id).with_for_update(key_share=True)
    )


def schedule_area_search(field: Field) -> int:
    """Return the id of the field's area. Over the account's limit, it waits for its daily turn."""
    search_at = get_current_time()
    if not reserve_quota(IMMEDIATE_SEARCH_LIMIT, field.user_id):
        search_at += SEARCH_INTERVAL
    south, west = math.floor(field.centroid_lat), math.floor(field.centroid_lon)
    return db.session.scalars(
        insert(SatelliteArea)
        .values(south=south, west=west, next_search_at=search_at)
        .on_conflict_do_update(
            index_elements=["south", "west"],
            set_={"next_search_at": func.least(SatelliteArea.next_search_at, search_at)},
        )
        .returning(SatelliteArea.id)
    ).one()


def cancel_subscription(field: Field) -> None:
    """Delete the field's subscription, with its requests and its pending and failed scenes."""
    lock_seasons(Season.field_id == field.id)
    season_ids = select(Season.id).where(Season.field_id == field.id)
    db.session.execute(delete(SceneSubscription).where(SceneSubscription.season_id.in_(season_ids)))
    db.session.execute(
        delete(SatelliteScene).where(
            SatelliteScene.season_id.in_(season_ids), SatelliteScene.product_id.is_(None)
        )
    )


def subscribe_field(field: Field, *, has_new_zones: bool) -> SceneSubscription:
    """Replace the field's subscription, and delete the scenes that no longer fit its season."""
    season = field.current_season
    cancel_subscription(field)
    obsolete_scenes = delete(SatelliteScene).where(SatelliteScene.season_id == season.id)
    if not has_new_zones:
        obsolete_scenes = obsolete_scenes.where(SatelliteScene.date < season.sowing_date)
    db.session.execute(obsolete_scenes)

    subscription = SceneSubscription(
        season_id=season.id,
        area_id=schedule_area_search(field),
        lat=field.centroid_lat,
        lon=field.centroid_lon,
        first_date=max(season.sowing_date, field.get_local_date() - MAX_BACK_FILL),
    )
    db.session.add(subscription)
    db.session.flush()
    return subscription
