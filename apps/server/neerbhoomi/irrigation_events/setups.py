"""A field's pump, drip lines, power and canal."""

from collections.abc import Mapping
from datetime import date

from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.irrigation_system import (
    SECONDS_PER_HOUR,
    IrrigationSystem,
    estimate_pump_flow,
)
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.orchards import compute_basin_share
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE
from neerbhoomi.fields.models import Field, Season
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events.models import IrrigationSetup


def compute_watered_share(field: Field, season: Season, today: date) -> float:
    if field.irrigation_type is IrrigationType.SPRINKLER:
        # A sprinkler cannot leave out the ground between the plants.
        return 1
    return compute_basin_share(CROPS[season.crop_code], today - season.sowing_date)


def build_irrigation_system(
    field: Field, season: Season, today: date, setup: IrrigationSetup | None
) -> IrrigationSystem:
    """The flow is that of the emitters, else the drum test, else the horsepower."""
    watered_share = compute_watered_share(field, season, today)
    if setup is None:
        return IrrigationSystem(field.irrigation_type, field.area_ha, watered_share=watered_share)

    plant_area_m2 = None
    is_drip = field.irrigation_type is IrrigationType.DRIP
    if is_drip and setup.row_spacing_m and setup.plant_spacing_m:
        plant_area_m2 = setup.row_spacing_m * setup.plant_spacing_m

    flow, is_flow_estimated = None, False
    if plant_area_m2 and setup.emitters_per_plant and setup.emitter_litres_per_hour:
        plant_count = field.area_ha * SQUARE_METRES_PER_HECTARE / plant_area_m2
        flow = plant_count * setup.emitters_per_plant * setup.emitter_litres_per_hour
    elif setup.drum_litres and setup.drum_fill_seconds:
        flow = SECONDS_PER_HOUR * setup.drum_litres / setup.drum_fill_seconds
    elif setup.horsepower and setup.lift_m is not None:
        flow = estimate_pump_flow(setup.horsepower, setup.lift_m, field.irrigation_type)
        is_flow_estimated = True

    return IrrigationSystem(
        irrigation_type=field.irrigation_type,
        area_ha=field.area_ha,
        flow_litres_per_hour=flow,
        is_flow_estimated=is_flow_estimated,
        plant_area_m2=plant_area_m2,
        power_hours_per_day=setup.power_hours_per_day,
        canal_weekdays=frozenset(setup.canal_weekdays),
        watered_share=watered_share,
    )


def find_setup(field: Field) -> IrrigationSetup | None:
    return db.session.get(IrrigationSetup, field.id, populate_existing=True)


def load_irrigation_system(field: Field) -> IrrigationSystem:
    return build_irrigation_system(
        field, field.active_season, field.get_local_date(), find_setup(field)
    )


def save_setup(field: Field, values: Mapping[str, object]) -> None:
    """Store values, which are columns of IrrigationSetup."""
    db.session.execute(
        insert(IrrigationSetup)
        .values(field_id=field.id, **values)
        .on_conflict_do_update(index_elements=["field_id"], set_=values)
    )
