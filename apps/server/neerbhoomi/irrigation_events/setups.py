"""A field's drip lines and canal turns, which with its water source form its irrigation system."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.agronomy.crops import CROPS, Crop
from neerbhoomi.agronomy.irrigation_system import (
    SECONDS_PER_HOUR,
    CanalTurns,
    IrrigationSystem,
    estimate_pump_flow,
)
from neerbhoomi.agronomy.kinds import IrrigationType, PaddyMethod
from neerbhoomi.agronomy.orchards import compute_basin_fraction, get_usual_plant_area
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationSetup
from neerbhoomi.water_sources.models import WaterSource
from neerbhoomi.water_sources.records import find_source

UNPONDED_TYPES = frozenset({IrrigationType.DRIP, IrrigationType.SPRINKLER})


def can_pond_water(field: Field, crop: Crop) -> bool:
    return crop.is_paddy and field.irrigation_type not in UNPONDED_TYPES


def find_plant_area(field: Field, setup: IrrigationSetup) -> float | None:
    """Return the ground of one plant in m², by the spacing of the drip set-up."""
    if (
        field.irrigation_type is IrrigationType.DRIP
        and setup.row_spacing_m
        and setup.plant_spacing_m
    ):
        return setup.row_spacing_m * setup.plant_spacing_m
    return None


def find_measured_flow(field: Field, setup: IrrigationSetup, source: WaterSource) -> float | None:
    """Return the flow in L/h of the emitters, or else that of the drum test."""
    plant_area_m2 = find_plant_area(field, setup)
    if plant_area_m2 and setup.emitters_per_plant and setup.emitter_litres_per_hour:
        plant_count = field.area_ha * SQUARE_METRES_PER_HECTARE / plant_area_m2
        return plant_count * setup.emitters_per_plant * setup.emitter_litres_per_hour
    if source.drum_litres and source.drum_fill_seconds:
        return SECONDS_PER_HOUR * source.drum_litres / source.drum_fill_seconds
    return None


def find_estimated_flow(field: Field, source: WaterSource) -> float | None:
    if source.horsepower and source.lift_m is not None:
        return estimate_pump_flow(source.horsepower, source.lift_m, field.irrigation_type)
    return None


def build_irrigation_system(
    field: Field,
    season: Season,
    today: date,
    setup: IrrigationSetup | None,
    source: WaterSource | None,
) -> IrrigationSystem:
    crop = CROPS[season.crop_code]
    setup, source = setup or IrrigationSetup(), source or WaterSource()
    plant_area_m2 = find_plant_area(field, setup) or get_usual_plant_area(crop)
    measured_flow = find_measured_flow(field, setup, source)
    flow = measured_flow or find_estimated_flow(field, source)
    basin_fraction = compute_basin_fraction(crop, today - season.sowing_date, plant_area_m2)
    return IrrigationSystem(
        irrigation_type=field.irrigation_type,
        area_ha=field.area_ha,
        flow_litres_per_hour=flow,
        is_flow_estimated=flow != measured_flow,
        plant_area_m2=plant_area_m2,
        power_hours_per_day=source.power_hours_per_day,
        power_start_time=source.power_start_time,
        canal_turns=CanalTurns(
            weekdays=frozenset(setup.canal_weekdays or ()),
            interval_days=setup.canal_interval_days,
            turn_date=setup.canal_turn_date,
        ),
        # A sprinkler cannot leave out the ground between the plants.
        watered_fraction=1 if field.irrigation_type is IrrigationType.SPRINKLER else basin_fraction,
        is_ponded=can_pond_water(field, crop)
        and season.paddy_method is not PaddyMethod.DIRECT_SEEDED,
    )


def find_setup(field: Field) -> IrrigationSetup | None:
    return db.session.get(IrrigationSetup, field.id, populate_existing=True)


def load_irrigation_system(field: Field) -> IrrigationSystem:
    return build_irrigation_system(
        field, field.current_season, field.get_local_date(), find_setup(field), find_source(field)
    )


def save_setup(field: Field, values: Mapping[str, object]) -> None:
    """Store values, which are columns of IrrigationSetup."""
    db.session.execute(
        insert(IrrigationSetup)
        .values(field_id=field.id, **values)
        .on_conflict_do_update(index_elements=["field_id"], set_=values)
    )
