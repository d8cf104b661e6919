from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.field_operations import (
    OperationList,
    OperationPath,
    OperationResponse,
    OperationUpdate,
    ProductList,
)
from neerbhoomi.field_operations import products, records
from neerbhoomi.field_operations.history import LoggedOperation
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db

router = Router("field_operations")


@router.route("GET", "/products")
def list_products() -> ProductList:
    return ProductList.model_validate({"items": products.list_products()})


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
