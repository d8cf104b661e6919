"""The route decorator, which derives validation and the OpenAPI entry from a view's annotations.

A view declares any of these parameters:

- `user`: the signed-in user.
- `field`: that user's field named by `{fieldId}` in the path; any other id answers 404.
- `path`, `query`, `body`: validated against the annotated model.

It returns a model (JSON), None (204) or a flask.Response.
"""

import re
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, get_type_hints
from uuid import UUID

from flask import Blueprint, Response, request
from pydantic import BaseModel, TypeAdapter, ValidationError

from neerbhoomi.api.authentication import authenticate_request
from neerbhoomi.api.client_address import get_client_address
from neerbhoomi.fields.records import get_owned_field
from neerbhoomi.infrastructure.errors import InvalidInputError, NotFoundError
from neerbhoomi.infrastructure.request_limits import count_anonymous_request

PATH_PARAMETER_PATTERN = re.compile(r"\{(\w+)\}")
UUID_ADAPTER = TypeAdapter(UUID)

type View = Callable[..., BaseModel | Response | None]


@dataclass(frozen=True)
class Route:
    method: str
    path: str
    status: int
    is_public: bool
    view: View
    annotations: dict[str, Any]


class Router:
    def __init__(self, name: str) -> None:
        self.blueprint = Blueprint(name, __name__)
        self.routes: list[Route] = []

    def route[V: View](
        self, method: str, path: str, status: int = 200, *, is_public: bool = False
    ) -> Callable[[V], V]:
        def register_view(view: V) -> V:
            route = Route(method, path, status, is_public, view, get_type_hints(view))
            self.routes.append(route)
            self.blueprint.add_url_rule(
                PATH_PARAMETER_PATTERN.sub(r"<\1>", path),
                endpoint=view.__name__,
                view_func=lambda **path_values: handle_request(route, path_values),
                methods=[method],
            )
            return view

        return register_view


def handle_request(route: Route, path_values: dict[str, str]) -> Response:
    # Read before the first query, so that a slow upload holds no database connection.
    request.get_data()
    result = route.view(**build_view_arguments(route, path_values))
    if result is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    if isinstance(result, Response):
        return result
    response = Response(result.model_dump_json(), route.status, mimetype="application/json")
    # The app keeps its own cache per account; the phone's HTTP cache would outlive a sign-out.
    response.cache_control.no_store = True
    if route.method == "GET":
        response.add_etag(weak=True)
        response.make_conditional(request)
    return response


def build_view_arguments(route: Route, path_values: dict[str, str]) -> dict[str, object]:
    annotations = route.annotations
    arguments: dict[str, object] = {}
    if route.is_public:
        count_anonymous_request(get_client_address())
    else:
        user = authenticate_request()
        if "user" in annotations:
            arguments["user"] = user
        if "field" in annotations:
            field_id = parse_path(UUID_ADAPTER.validate_python, path_values.pop("fieldId"))
            arguments["field"] = get_owned_field(user, field_id)

    reject_null_characters()
    if "path" in annotations:
        arguments["path"] = parse_path(annotations["path"].model_validate, path_values)
    try:
        if "query" in annotations:
            arguments["query"] = annotations["query"].model_validate(request.args.to_dict())
        if "body" in annotations:
            arguments["body"] = annotations["body"].model_validate_json(request.get_data())
    except ValidationError as error:
        raise InvalidInputError.from_validation_error(error) from None
    return arguments


def parse_path[T](validate: Callable[[object], T], value: object) -> T:
    try:
        return validate(value)
    except ValidationError:
        raise NotFoundError("not_found", "a path parameter is malformed") from None


def reject_null_characters() -> None:
    """Raise InvalidInputError for U+0000, which PostgreSQL cannot store or compare."""
    texts = [request.path, *request.args.values()]
    # An escaped backslash starts no escape sequence.
    body = request.get_data().replace(rb"\\", b"")
    if rb"\u0000" in body or any("\0" in text for text in texts):
        raise InvalidInputError("invalid_request", "text must not contain U+0000")
