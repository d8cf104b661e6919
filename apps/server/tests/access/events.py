"""The socket events that the server handles, with their schemas from openapi.json."""

from neerbhoomi.calls.server import EVENT_HANDLERS
from tests.access.operations import DOCUMENT

SCHEMA_NAMES = {
    "audio:played": "CallSentencePlayed",
    "audio:silence": "CallSilence",
    "call:start": "CallStart",
    "chat:text": "ChatText",
}
# An event without a JSON payload has the schema of an empty object.
SCHEMAS_BY_EVENT = {
    name: DOCUMENT["components"]["schemas"].get(SCHEMA_NAMES.get(name), {"properties": {}})
    for name in EVENT_HANDLERS
}
