"""Storage of measurements as scenes: one per season and date, from the best product."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import or_, tuple_
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.products import Product
from neerbhoomi.satellite.encoding import encode_values
from neerbhoomi.satellite.measurement import FieldMeasurement
from neerbhoomi.satellite.models import SatelliteScene, SceneStatus

PREFERENCE_COLUMNS = ("coverage_pct", "processing_version", "processed_at", "product_id")
RESULT_COLUMNS = ("status", "cloud_pct", "index_values", *PREFERENCE_COLUMNS)


def store_scenes(
    product: Product, scene_date: date, measurement_by_season: Mapping[UUID, FieldMeasurement]
) -> None:
    """Store each measurement, unless product missed the field or a better product is stored."""
    rows = [
        {
            "season_id": season_id,
            "date": scene_date,
            "status": SceneStatus.READY if measurement.values else SceneStatus.CLOUDY,
            "cloud_pct": measurement.cloud_pct,
            "index_values": encode_values(measurement.values) if measurement.values else None,
            "coverage_pct": measurement.coverage_pct,
            "processing_version": product.processing_version,
            "processed_at": product.processed_at,
            "product_id": product.id,
        }
        for season_id, measurement in measurement_by_season.items()
        if not measurement.is_missed
    ]
    if not rows:
        return
    statement = insert(SatelliteScene)
    stored, proposed = (
        tuple_(*(columns[name] for name in PREFERENCE_COLUMNS))
        for columns in (statement.table.c, statement.excluded)
    )
    db.session.connection().execute(
        statement.on_conflict_do_update(
            index_elements=["season_id", "date"],
            set_={name: statement.excluded[name] for name in RESULT_COLUMNS},
            where=or_(SatelliteScene.product_id.is_(None), proposed > stored),
        ),
        rows,
    )
