"""Matching of subscriptions with products. It runs in PostgreSQL, whatever the number of fields."""

from typing import Any

from sqlalchemy import ColumnElement, Select, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.infrastructure.database import db
from neerbhoomi.satellite.models import (
    AreaProduct,
    SatelliteProduct,
    SatelliteScene,
    SceneRequest,
    SceneStatus,
    SceneSubscription,
)

type Matches = Select[*tuple[Any, ...]]


def select_matches(*conditions: ColumnElement[bool]) -> Matches:
    """Select the pairs of a subscription and a product that covers it during its season."""
    position = func.point(SceneSubscription.lon, SceneSubscription.lat)
    return (
        select(SceneSubscription.id, SatelliteProduct.id, SceneSubscription.lat)
        .select_from(SceneSubscription)
        .join(AreaProduct, AreaProduct.area_id == SceneSubscription.area_id)
        .join(SatelliteProduct)
        .where(
            SatelliteProduct.date >= SceneSubscription.first_date,
            func.polygon(AreaProduct.footprint).bool_op("@>")(position),
            *conditions,
        )
    )


def has_scene(*statuses: SceneStatus) -> ColumnElement[bool]:
    """Return the condition that a match's season has a scene of the product's date in statuses."""
    return exists().where(
        SatelliteScene.season_id == SceneSubscription.season_id,
        SatelliteScene.date == SatelliteProduct.date,
        SatelliteScene.status.in_(statuses),
    )


def count_matches(matches: Matches) -> int:
    return db.session.scalars(matches.with_only_columns(func.count())).one()


def create_requests(matches: Matches) -> None:
    """Store a request for each match, and a pending scene where its date has no result."""
    # The lock skips a subscription that is being deleted, which would violate a foreign key.
    locked_matches = matches.with_for_update(read=True, key_share=True, of=SceneSubscription)
    requests = (
        insert(SceneRequest)
        .from_select(["subscription_id", "product_id", "lat"], locked_matches)
        .on_conflict_do_nothing()
        .returning(SceneRequest.subscription_id, SceneRequest.product_id)
        .cte()
    )
    scenes = (
        select(SceneSubscription.season_id, SatelliteProduct.date)
        .select_from(requests)
        .join(SceneSubscription, SceneSubscription.id == requests.c.subscription_id)
        .join(SatelliteProduct, SatelliteProduct.id == requests.c.product_id)
        .distinct()
    )
    db.session.execute(
        insert(SatelliteScene)
        .from_select(["season_id", "date"], scenes)
        .on_conflict_do_update(
            index_elements=["season_id", "date"],
            set_={"status": SceneStatus.PENDING},
            where=SatelliteScene.status == SceneStatus.FAILED,
        )
    )


def delete_unrequested_scenes(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching pending scenes for which no request is left."""
    request = (
        select(SceneRequest)
        .join(SceneSubscription)
        .join(SatelliteProduct)
        .where(
            SceneSubscription.season_id == SatelliteScene.season_id,
            SatelliteProduct.date == SatelliteScene.date,
        )
    )
    db.session.execute(
        delete(SatelliteScene).where(
            SatelliteScene.status == SceneStatus.PENDING, ~request.exists(), *conditions
        )
    )
