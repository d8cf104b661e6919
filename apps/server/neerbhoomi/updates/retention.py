"""Removal of updates that no phone is offered and no roll-back is likely to reach."""

import json

from sqlalchemy import delete, func, select

from neerbhoomi.infrastructure.database import db
from neerbhoomi.updates.models import AppUpdate, UpdateAsset, UpdateKind

KEPT_UPDATE_COUNT = 5


def delete_superseded_updates() -> None:
    """Keep the newest updates of each platform and runtime version, and only their assets."""
    rank = func.row_number().over(
        partition_by=[AppUpdate.platform, AppUpdate.runtime_version],
        order_by=AppUpdate.created_at.desc(),
    )
    ranks = select(AppUpdate.id, rank.label("rank")).subquery()
    superseded_ids = select(ranks.c.id).where(ranks.c.rank > KEPT_UPDATE_COUNT)
    db.session.execute(delete(AppUpdate).where(AppUpdate.id.in_(superseded_ids)))

    bodies = db.session.scalars(select(AppUpdate.body).filter_by(kind=UpdateKind.MANIFEST))
    used_hashes = {
        asset["hash"]
        for manifest in map(json.loads, bodies)
        for asset in (manifest["launchAsset"], *manifest["assets"])
    }
    db.session.execute(delete(UpdateAsset).where(UpdateAsset.hash.not_in(used_hashes)))
