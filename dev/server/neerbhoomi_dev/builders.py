"""Committed users, fields and weather for tests, scenarios and sample farms."""

import secrets
from collections.abc import Collection, Mapping
from datetime import timedelta
from uuid import uuid4

from shapely import Polygon, affinity
from sqlalchemy import select

from neerbhoomi.accounts.models import User
from neerbhoomi.agronomy.kinds import IrrigationType, SoilType
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE, GeoJsonPolygon, LocalPlane
from neerbhoomi.fields.models import Field, Season, SeasonStatus
from neerbhoomi.fields.records import NewField, add_field
from neerbhoomi.fields.time_zones import INDIA_TIME_ZONE
from neerbhoomi.gazetteer.bundle import BUNDLE_SOURCE, read_bundled_places
from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.localization import Language
from neerbhoomi.weather.cells import link_field_to_cell, register_field
from neerbhoomi.weather.storage import store_series
from neerbhoomi_dev.sample_names import translate_name
from neerbhoomi_dev.stand_ins.weather import StandInWeatherProvider

# (latitude, longitude) of farmland.
PUNJAB = (30.8312, 75.6418)
THANJAVUR = (10.8862, 79.1204)
FIELD_OUTLINE = Polygon([(-52, 24), (44, 36), (55, -6), (48, -30), (-44, -38)])


def build_boundary(location: tuple[float, float] = PUNJAB, area_ha: float = 0.6) -> GeoJsonPolygon:
    """Return a five-cornered boundary of area_ha around location."""
    scale = (area_ha * SQUARE_METRES_PER_HECTARE / FIELD_OUTLINE.area) ** 0.5
    outline = affinity.scale(FIELD_OUTLINE, scale, scale, origin=(0, 0))
    return LocalPlane.from_origin(*location).unproject_polygon(outline)


def create_user(
    phone: str | None = None, name: str = "Gurpreet Singh", language: Language = Language.ENGLISH
) -> User:
    user = User(phone=phone or f"+9198{secrets.randbelow(10**8):08d}", name=name, language=language)
    db.session.add(user)
    db.session.commit()
    return user


def create_field(
    user: User,
    *,
    name: str | None = None,
    crop_code: str = "wheat",
    days_since_sowing: int = 70,
    days_since_creation: int | None = None,
    duration_days: int | None = None,
    soil_type: SoilType = SoilType.ALLUVIAL,
    irrigation_type: IrrigationType = IrrigationType.FLOOD,
    boundary: GeoJsonPolygon | None = None,
    time_zone: str = INDIA_TIME_ZONE,
) -> Field:
    """Store a field without weather or scenes. By default it was added on its sowing date."""
    field = add_field(
        user,
        NewField(
            id=uuid4(),
            name=name or translate_name("Canal plot", user.language),
            boundary=boundary or build_boundary(),
            soil_type=soil_type,
            irrigation_type=irrigation_type,
            crop_code=crop_code,
            sowing_date=get_local_time(time_zone).date() - timedelta(days=days_since_sowing),
            duration_days=duration_days,
            time_zone=time_zone,
        ),
    )
    if days_since_creation is None:
        days_since_creation = max(0, days_since_sowing)
    created_at = get_current_time() - timedelta(days=days_since_creation)
    field.created_at = field.current_season.created_at = created_at
    db.session.commit()
    return field


def create_closed_season(
    field: Field, crop_code: str, days_since_sowing: int, duration_days: int
) -> Season:
    sowing_date = field.get_local_date() - timedelta(days=days_since_sowing)
    season = Season(
        id=uuid4(),
        field_id=field.id,
        crop_code=crop_code,
        sowing_date=sowing_date,
        duration_days=duration_days,
        end_date=sowing_date + timedelta(days=duration_days),
        status=SeasonStatus.CLOSED,
        is_current=False,
        created_at=get_current_time() - timedelta(days=days_since_sowing),
        zones=field.current_season.zones,
    )
    db.session.add(season)
    db.session.commit()
    return season


def seed_weather(
    field: Field,
    changes_by_offset: Mapping[int, Mapping[str, float | None]] | None = None,
    *,
    age: timedelta = timedelta(0),
    **daily_values: float | None,
) -> None:
    """Give field a weather cell of its own, filled from its sowing date and fetched age ago.

    The days are dry and typical of the location. daily_values replace DayWeather attributes on
    every day (et0_mm=5), and changes_by_offset on days counted from today ({1: {"rain_mm": 70}}).
    """
    provider = StandInWeatherProvider({"rain_mm": 0, **daily_values}, changes_by_offset)
    link_field_to_cell(field, f"seeded:{field.id}")
    cell = register_field(field, field.current_season.sowing_date)
    today = field.get_local_date()
    store_series(cell, provider.fetch_history(cell.location, cell.first_needed_date, today))
    store_series(cell, provider.fetch_forecast(cell.location, has_hours=True))
    cell.fetched_at = get_current_time() - age
    cell.next_refresh_at = get_current_time() + timedelta(hours=6)
    db.session.commit()


def load_gazetteer(states: Collection[str] | None = None) -> None:
    """Load the bundled places of states, or of all India, unless places are loaded already."""
    if db.session.scalar(select(PlaceName.id).limit(1)) is None:
        places = (item for item in read_bundled_places() if states is None or item.state in states)
        replace_places(BUNDLE_SOURCE, places)
        db.session.commit()
