"""Zone polygons are most of a field's bytes, so the list omits those that the client has."""

import hashlib
from collections.abc import Collection, Sequence

from sqlalchemy import select

from neerbhoomi.api.schemas.fields import FieldResponse, FieldZone
from neerbhoomi.fields.models import Season, Zone
from neerbhoomi.infrastructure.database import db

# The versions of 100 fields must fit in a query string.
VERSION_BYTE_COUNT = 5


def compute_zones_version(zones: Sequence[Zone]) -> str:
    outline = repr([(zone["lat"], zone["lon"], zone["area_ha"]) for zone in zones])
    return hashlib.blake2s(outline.encode(), digest_size=VERSION_BYTE_COUNT).hexdigest()


def add_unknown_zones(
    fields: Sequence[FieldResponse], known_versions: Collection[str]
) -> list[FieldResponse]:
    """Return fields, with zones for those whose zones_version is not in known_versions."""
    fields_by_season = {field.active_season.id: field for field in fields}
    season_ids = [
        field.active_season.id for field in fields if field.zones_version not in known_versions
    ]
    rows = db.session.execute(select(Season.id, Season.zones).where(Season.id.in_(season_ids)))
    for season_id, zones in rows:
        update = {"zones": [FieldZone.model_validate(zone) for zone in zones]}
        fields_by_season[season_id] = fields_by_season[season_id].model_copy(update=update)
    return list(fields_by_season.values())
