"""The record that a report describes."""

from uuid import uuid4

from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.agronomy.soil_feel import SoilFeel
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.state import Record, RecordKind, Request
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.field_operations.products import find_product
from neerbhoomi.fields.models import Field
from neerbhoomi.irrigation_events.setups import load_irrigation_system

# For a farmer without a rain gauge. The app's rain sheet offers the same three.
RAIN_MM_BY_SIZE = {"light": 4, "good": 20, "heavy": 50}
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


def read_job_values(request: Request, field: Field, base: Record | None) -> dict[str, object]:
    kind = OPERATION_KIND_BY_KIND[request.kind]
    codes = (request.ingredient_code, *request.attributes, base.product_code if base else None)
    product = next(filter(None, (find_product(kind, code) for code in codes)), None)
    values: dict[str, object] = {"operation_kind": kind, "product_code": product and product.code}
    bag_kg = (product.bag_kg if product else None) or 0
    amount_kg = request.weight_kg or (request.bag_count or 0) * bag_kg
    if amount_kg and kind is OperationKind.FERTILIZER:
        # "A bag an acre" is stored as the whole field's amount.
        values["amount_kg"] = round(
            amount_kg * field.area_ha / (request.area_ha or field.area_ha), 1
        )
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
            values |= read_job_values(request, field, base)
    if request.record_kind is RecordKind.RAIN and request.has_any("all_fields"):
        values["other_field_ids"] = [item.id for item in context.fields if item is not field]
    return values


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
    return Record.model_validate(defaults | identity | read_values(context, field, base))
