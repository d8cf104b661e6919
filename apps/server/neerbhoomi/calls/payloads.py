"""Socket.IO payloads. They are components of openapi.json."""

from neerbhoomi.schema import CamelModel

CLIENT_PAYLOADS: list[type[CamelModel]] = []
SERVER_PAYLOADS: list[type[CamelModel]] = []
