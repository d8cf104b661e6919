from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.operation_advice import list_due_operations
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.waiting_periods import UNKNOWN_WAITING_DAYS
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.field_operations import (
    OperationAdviceResponse,
    OperationList,
    OperationPath,
    OperationResponse,
    OperationUpdate,
    ProductList,
)
from neerbhoomi.api.schemas.language import LanguageQuery
from neerbhoomi.field_operations import products, records
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.field_operations.models import OperationKind
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db

router = Router("field_operations")


@router.route("GET", "/products")
def list_products() -> ProductList:
    return ProductList.model_validate({"items": products.list_products()})


@router.route("GET", "/fields/{fieldId}/operation-advice")
def get_operation_advice(user: User, field: Field, query: LanguageQuery) -> OperationAdviceResponse:
    state = load_field_state(field)
    items = list_due_operations(state, compute_plan(state), query.language or user.language)
    sprays = [
        item
        for item in records.list_operations(field)
        if item.kind is OperationKind.SPRAY and item.date >= state.season.sowing_date
    ]
    return OperationAdviceResponse.model_validate(
        {"items": items, "operations": sprays, "unknown_waiting_days": UNKNOWN_WAITING_DAYS}
    )


@router.route("GET", "/fields/{fieldId}/operations")
def list_operations(field: Field) -> OperationList:
    return OperationList.model_validate({"items": records.list_operations(field)})


@router.route("PUT", "/fields/{fieldId}/operations/{operationId}")
def save_operation(field: Field, path: OperationPath, body: OperationUpdate) -> OperationResponse:
    operation = records.save_operation(field, path.operation_id, LoggedOperation(**dict(body)))
    db.session.commit()
    return OperationResponse.model_validate(operation)


@router.route("DELETE", "/fields/{fieldId}/operations/{operationId}", 204)
def delete_operation(field: Field, path: OperationPath) -> None:
    records.delete_operation(field, path.operation_id)
    db.session.commit()
