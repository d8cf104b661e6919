"""The record that a report describes."""

from uuid import uuid4

from neerbhoomi.agronomy.scheduling import find_partial_run_minutes
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.state import Record, RecordKind, Request
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.field_operations.products import find_product
from neerbhoomi.fields.models import Field
from neerbhoomi.irrigation_events.setups import load_irrigation_system

# For a farmer without a rain gauge. The app's rain sheet offers the same three.
RAIN_MM_BY_SIZE = {"light": 4, "good": 20, "heavy": 50}


def choose_operation_kind(request: Request) -> OperationKind | None:
    if request.has_any("fertilizer", "micronutrient", "sulphur") and not request.has_any("spray"):
        return OperationKind.FERTILIZER
    if request.has_any("spray", "medicine") or request.ingredient_code:
        return OperationKind.SPRAY
    if request.has_any("weed"):
        return OperationKind.WEEDING
    return OperationKind.SCOUTING if request.has_any("scouting") else None


def read_job_values(request: Request, field: Field, base: Record | None) -> dict[str, object]:
    kind = choose_operation_kind(request) or (base.operation_kind if base else None)
    codes = (request.ingredient_code, *request.attributes, base.product_code if base else None)
    product = next(filter(None, (find_product(kind, code) for code in codes if kind)), None)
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
            minutes = request.duration_minutes if has_flow else None
            values |= {"depth_mm": None, "duration_minutes": minutes}
        case RecordKind.RAIN if request.is_not_done or request.depth_mm is not None:
            values["depth_mm"] = 0 if request.is_not_done else request.depth_mm
        case RecordKind.RAIN if request.rain_size:
            values["depth_mm"] = RAIN_MM_BY_SIZE[request.rain_size]
        case RecordKind.SOIL_CHECK if request.soil_feel:
            values["soil_feel"] = request.soil_feel
        case RecordKind.JOB:
            values |= read_job_values(request, field, base)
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
