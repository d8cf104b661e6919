"""The OpenAPI document. `python -m neerbhoomi.api.openapi` prints it."""

import inspect
import json
from collections.abc import Iterator
from typing import Any

from apispec import APISpec
from flask import Response
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, JsonSchemaValue, models_json_schema

from neerbhoomi.api.errors import ErrorResponse
from neerbhoomi.api.routers import ROUTERS
from neerbhoomi.api.routing import PATH_PARAMETER_PATTERN, Route
from neerbhoomi.calls.payloads import CLIENT_PAYLOADS, SERVER_PAYLOADS

REFERENCE_TEMPLATE = "#/components/schemas/{model}"

type ModelUse = tuple[type[BaseModel], JsonSchemaMode]
type References = dict[tuple[Any, JsonSchemaMode], JsonSchemaValue]


def list_model_uses(routes: list[Route]) -> Iterator[ModelUse]:
    yield ErrorResponse, "serialization"
    yield from ((model, "validation") for model in CLIENT_PAYLOADS)
    yield from ((model, "serialization") for model in SERVER_PAYLOADS)
    for route in routes:
        for name in ("query", "body"):
            if name in route.annotations:
                yield route.annotations[name], "validation"
        if issubclass(route.annotations["return"], BaseModel):
            yield route.annotations["return"], "serialization"


def describe_json(schema: JsonSchemaValue) -> dict[str, Any]:
    return {"content": {"application/json": {"schema": schema}}}


def describe_parameters(route: Route) -> Iterator[dict[str, Any]]:
    for name in PATH_PARAMETER_PATTERN.findall(route.path):
        yield {"name": name, "in": "path", "required": True, "schema": {"type": "string"}}
    if "query" in route.annotations:
        query = route.annotations["query"].model_json_schema(ref_template=REFERENCE_TEMPLATE)
        for name, schema in query["properties"].items():
            is_required = name in query.get("required", [])
            yield {"name": name, "in": "query", "required": is_required, "schema": schema}


def describe_responses(route: Route, references: References) -> dict[str, Any]:
    error = {"description": "Error", **describe_json(references[ErrorResponse, "serialization"])}
    return_type = route.annotations["return"]
    if return_type is type(None):
        return {"204": {"description": "No content"}, "default": error}
    success: dict[str, Any] = {"description": "Success"}
    if return_type is not Response:
        success |= describe_json(references[return_type, "serialization"])
    return {str(route.status): success, "default": error}


def describe_operation(route: Route, references: References) -> dict[str, Any]:
    operation: dict[str, Any] = {
        "operationId": to_camel(route.view.__name__),
        "security": [] if route.is_public else [{"bearer": []}],
        "parameters": list(describe_parameters(route)),
        "responses": describe_responses(route, references),
    }
    if description := inspect.getdoc(route.view):
        operation["description"] = description
    if "body" in route.annotations:
        schema = references[route.annotations["body"], "validation"]
        operation["requestBody"] = {"required": True, **describe_json(schema)}
    return operation


def build_openapi_document() -> dict[str, Any]:
    routes = [route for router in ROUTERS for route in router.routes]
    references, definitions = models_json_schema(
        list(list_model_uses(routes)), ref_template=REFERENCE_TEMPLATE
    )
    spec = APISpec(title="NeerBhoomi", version="1.0.0", openapi_version="3.1.0")
    spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for name, schema in definitions["$defs"].items():
        spec.components.schema(name, schema)
    for route in routes:
        spec.path(
            route.path, operations={route.method.lower(): describe_operation(route, references)}
        )
    return spec.to_dict()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
