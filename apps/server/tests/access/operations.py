"""The operations of openapi.json, and a valid request for each, derived from its schemas."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote
from uuid import uuid4

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi_dev.builders import PUNJAB, build_boundary

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
# Valid values of the properties and parameters whose rules their schemas do not express.
EXAMPLES_BY_NAME = {
    "code": "123456",
    "coordinates": json.loads(json.dumps(build_boundary()["coordinates"])),
    "cropCode": "wheat",
    "lat": PUNJAB[0],
    "lon": PUNJAB[1],
    "phone": "+919876543210",
}
# A watering needs exactly one of several optional amounts.
REQUIRED_OPTIONAL_NAMES = {"mm"}


def resolve_schema(schema):
    """Follow a reference, and take the alternative of a nullable schema that is not null."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_example(schema, name=None):
    if name in EXAMPLES_BY_NAME:
        return EXAMPLES_BY_NAME[name]
    match schema := resolve_schema(schema):
        case {"const": value} | {"enum": [value, *_]}:
            return value
        case {"properties": properties}:
            names = {*schema.get("required", []), *REQUIRED_OPTIONAL_NAMES}
            return {key: build_example(properties[key], key) for key in properties if key in names}
        case {"items": item_schema}:
            return [build_example(item_schema)]
        case {"format": "uuid"}:
            return str(uuid4())
        case {"format": "date"}:
            return get_current_time().date().isoformat()
        case {"format": "date-time"}:
            return get_current_time().isoformat()
        case {"type": "number" | "integer"}:
            return schema.get("minimum", 1)
    return {"string": "text", "boolean": True}[schema["type"]]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    description: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def is_public(self):
        return not self.description["security"]

    @property
    def path_names(self):
        return [item["name"] for item in self.description["parameters"] if item["in"] == "path"]

    @property
    def query_schema(self):
        parameters = [item for item in self.description["parameters"] if item["in"] == "query"]
        return {
            "properties": {item["name"]: item["schema"] for item in parameters},
            "required": [item["name"] for item in parameters if item["required"]],
        }

    @property
    def body_schema(self):
        body = self.description.get("requestBody")
        return body and resolve_schema(body["content"]["application/json"]["schema"])

    def send_request(self, client, path_values, **changes):
        """Send a valid request. changes replace arguments of client.open, such as data."""
        segments = {name: quote(str(path_values[name]), safe="") for name in self.path_names}
        options = {
            "method": self.method,
            "query_string": build_example(self.query_schema),
            "data": self.body_schema and json.dumps(build_example(self.body_schema)),
        }
        return client.open(self.path.format_map(segments), **options | changes)


OPERATIONS = [
    Operation(method.upper(), path, description)
    for path, descriptions in DOCUMENT["paths"].items()
    for method, description in descriptions.items()
]
PRIVATE_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]


def post_field(client, lat=PUNJAB[0], age_days=30, **changes):
    body = {
        **build_example(DOCUMENT["components"]["schemas"]["FieldCreation"]),
        "boundary": build_boundary((lat + 0.1, PUNJAB[1])),
        "sowingDate": (get_current_time().date() - timedelta(days=age_days)).isoformat(),
    }
    return client.post("/fields", json=body | changes)
