"""The record that a report describes."""

from math import isclose
from uuid import uuid4

from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.assistant.answers.wording import choose_area
from neerbhoomi.assistant.context import Context, compute_distance_km
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.records import list_records
from neerbhoomi.assistant.state import Record, RecordKind, Request
from neerbhoomi.assistant.understanding.amounts import HECTARES_BY_UNIT
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.field_operations.products import find_product
from neerbhoomi.fields.models import Field
from neerbhoomi.irrigation_events.setups import load_irrigation_system

# For a farmer without a rain gauge. The app's rain sheet offers the same three.
RAIN_MM_BY_SIZE = {"light": 4, "good": 20, "heavy": 50}
MAX_SHARED_RAIN_KM = 2
MAX_BAG_KG = 50
OPERATION_KIND_BY_KIND: dict[Kind | None, OperationKind] = {
    Kind(f"log.{kind}"): kind for kind in OperationKind
}


def get_report_kind(record: Record) -> Kind:
    kinds = {RecordKind.WATERING: Kind.LOG_WATERING, RecordKind.RAIN: Kind.LOG_RAIN}
    if record.operation_kind:
        return Kind(f"log.{record.operation_kind}")
    return kinds.get(record.kind, Kind.LOG_SOIL)


def find_rain_mm(request: Request) -> float | None:
    if request.kind is Kind.LOG_NO_RAIN:
        return 0
    sizes_mm = (rain_mm for size, rain_mm in RAIN_MM_BY_SIZE.items() if request.has_any(size))
    return next(sizes_mm, None) if request.depth_mm is None else request.depth_mm


def find_soil_feel(request: Request) -> SoilFeel | None:
    """The attributes begin with the likeliest flag."""
    return next((SoilFeel(name) for name in request.attributes if name in SoilFeel), None)


def find_weight_kg(request: Request, usual_bag_kg: float | None) -> float | None:
    """In "two bags of 50 kg" the weight is one bag's, and in "two bags, 90 kg" the total."""
    bag_kg = request.weight_kg or usual_bag_kg
    if request.bag_count and bag_kg and bag_kg <= MAX_BAG_KG:
        return request.bag_count * bag_kg
    return request.weight_kg


def names_unit_area(request: Request) -> bool:
    if request.area_ha and request.area_unit:
        return isclose(request.area_ha, HECTARES_BY_UNIT[request.area_unit])
    return request.bigha_count == 1


def read_job_values(context: Context, field: Field, base: Record | None) -> dict[str, object]:
    request = context.request
    kind = OPERATION_KIND_BY_KIND[request.kind]
    codes = (request.ingredient_code, *request.attributes, base.product_code if base else None)
    product = next(filter(None, (find_product(kind, code) for code in codes)), None)
    values: dict[str, object] = {"operation_kind": kind, "product_code": product and product.code}
    amount_kg = find_weight_kg(request, product.bag_kg if product else None)
    if amount_kg and kind is OperationKind.FERTILIZER:
        # "A bag an acre" is stored as the whole field's amount.
        factor = field.area_ha / choose_area(context)[0] if names_unit_area(request) else 1
        values["amount_kg"] = round(amount_kg * factor, 1)
    return values


def read_values(context: Context, field: Field, base: Record | None) -> dict[str, object]:
    """Return the attributes of a Record that the request states."""
    request = context.request
    values: dict[str, object] = {"date": context.asked_date} if request.day_count else {}
    match request.record_kind:
        case RecordKind.WATERING if request.depth_mm:
            values |= {"depth_mm": round(request.depth_mm, 1), "duration_minutes": None}
        case RecordKind.WATERING if request.duration_minutes:
            # Without a pump set-up, hours give no depth, and the watering counts as a full one.
            has_flow = load_irrigation_system(field).net_mm_per_minute is not None
            added_to = base.duration_minutes if base and request.has_any("add") else None
            minutes = request.duration_minutes + (added_to or 0) if has_flow else None
            values |= {"depth_mm": None, "duration_minutes": minutes}
        case RecordKind.RAIN if (rain_mm := find_rain_mm(request)) is not None:
            values["depth_mm"] = round(rain_mm, 1)
        case RecordKind.SOIL_CHECK if soil_feel := find_soil_feel(request):
            values["soil_feel"] = soil_feel
        case RecordKind.JOB:
            values |= read_job_values(context, field, base)
    return values


def share_rain(context: Context, field: Field, record: Record, base: Record | None) -> Record:
    """Rain that names no field also fell on the neighbouring ones, unless they have an entry."""
    request = context.request
    if request.has_any("all_fields"):
        others = context.fields
    elif request.has_any_slot("field_id", "crop_code"):
        others = ()
    elif base:
        others = [item for item in context.fields if item.id in base.other_field_ids]
    else:
        others = [
            item
            for item in context.fields
            if compute_distance_km(field, item.centroid_lat, item.centroid_lon)
            <= MAX_SHARED_RAIN_KM
        ]
    replaced_ids = base.other_field_ids if base and base.date == record.date else ()
    field_ids = (
        item.id
        for item in others
        if item is not field
        and (item.id in replaced_ids or not list_records(item, RecordKind.RAIN, record.date))
    )
    return record.model_copy(update={"other_field_ids": tuple(field_ids)})


def build_record(
    context: Context, field: Field, base: Record | None, *, is_whole_run: bool
) -> Record:
    """Return the record that the request tells, with the values of base where it names none."""
    kind = context.request.record_kind
    defaults: dict[str, object] = (
        base.model_dump() if base else {"kind": kind, "date": context.today}
    )
    if base is None and kind is RecordKind.WATERING and not is_whole_run:
        defaults["duration_minutes"] = find_partial_run_minutes(load_irrigation_system(field))
    # Only a watering keeps its row when its date changes.
    is_same_row = base and base.field_id == field.id and kind is RecordKind.WATERING
    identity = {"field_id": field.id, "id": base.id if base and is_same_row else uuid4()}
    record = Record.model_validate(defaults | identity | read_values(context, field, base))
    return share_rain(context, field, record, base) if kind is RecordKind.RAIN else record
