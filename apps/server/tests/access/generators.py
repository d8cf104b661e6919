"""Malformed and extreme values for a JSON schema.

They come from a seeded random.Random: Hypothesis cannot shrink cases that share a database, and
its examples depend on the constants of whichever modules are imported.
"""

import json
import math
import os
import random
from datetime import timedelta

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.infrastructure.clock import get_current_time
from tests.access.operations import build_example, resolve_schema

CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", "32"))
TEXTS = [
    *("", " ", "\0", "\ud800", "\u200d", "\u0301", "\r\n", "🌾", "İß", "\ufdfa", "गेहूँ", "நெல்"),
    *("²", "१२३४५६", "𝟙𝟚𝟛𝟜𝟝𝟞", "-0", "1e999", "nan", "9" * 30, "91, 181", "+", "+1 (650) 253-0000"),
    *("'", '"', "\\", "%", "_", "{0}", "%s", "a & !b:*", "(", "../..", "<b>", "http://[", "UTC"),
    *("99999999999999999_" + "f" * 32, "I watered for 99999999999 hours", "urea for 0 acres"),
]
NUMBERS = [0, -1, 0.5, 5e-324, 2**31, 2**63, 10**99, 1e308, -1e308, math.inf, math.nan]
DATES = ["0001-01-01", "1969-12-31", "2027-02-29", "2199-12-31", "9999-12-31"]
DAY_OFFSETS = [0, 1, -1, -29, -31, -365, 365, -550, -730, -36_500]
TIMES = ["T00:00:00+23:59", "T23:59:59.999999-23:59", "T08:00:00Z", "T12:00:00"]
WRONG_TYPES = [None, True, [], {}, [[None]], {"\0": {}}]


class ValueGenerator(random.Random):
    def generate_text(self, max_length=5_000):
        text = self.choice([" ", ""]).join(self.choices(TEXTS, k=self.choice([1, 1, 3])))
        return (text * self.choice([1, 1, max_length]))[:max_length]

    def generate_date(self):
        near_date = get_current_time().date() + timedelta(days=self.choice(DAY_OFFSETS))
        return near_date.isoformat() if self.random() < 0.7 else self.choice(DATES)

    def generate_ring(self):
        """Return an ellipse that can be a sliver, polar, antimeridian-crossing or continental."""
        lat, lon = self.choice([(30, 75), (0, 0), (-82.98, 10), (82.98, 179.9), (10, 180)])
        height = self.choice([0, 0.0002, 0.001, 0.01, 80])
        width = height * self.choice([0.01, 1, 1, 2])
        vertex_count = self.choice([0, 1, 3, 4, 5, 200, 201, 2_000])
        angles = (math.tau * index / vertex_count for index in range(vertex_count))
        return [
            [(lon + width * math.cos(angle) + 180) % 360 - 180, lat + height * math.sin(angle)]
            for angle in angles
        ]

    def generate_malformed_value(self):
        return self.choice(self.choice([TEXTS, NUMBERS, DATES, WRONG_TYPES]))

    def generate_object(self, schema):
        """Change at most three properties of a valid object, so that many cases are accepted."""
        value, properties = build_example(schema), schema["properties"]
        for name in self.sample(list(properties), min(len(properties), self.choice([1, 1, 3]))):
            value[name] = self.generate_value(properties[name], name)
        if value and self.random() < 0.1:
            del value[self.choice(list(value))]
        return value

    def generate_value(self, schema, name=None):
        if self.random() < 0.1:
            return self.generate_malformed_value()
        if name == "coordinates":
            return [self.generate_ring()]
        if name == "cropCode":
            return self.choice(list(CROPS))
        match schema := resolve_schema(schema):
            case {"properties": _}:
                return self.generate_object(schema)
            case {"items": item_schema}:
                length = self.choice([0, 1, 2, schema["maxItems"], schema["maxItems"] + 1])
                return [self.generate_value(item_schema)] * length
            case {"enum": values}:
                return self.choice(values)
            case {"minimum": minimum, "maximum": maximum}:
                return self.choice([minimum, maximum, minimum, maximum, minimum - 1, maximum + 1])
            case {"format": "date"}:
                return self.generate_date()
            case {"format": "date-time"}:
                return self.generate_date() + self.choice(TIMES)
            case {"format": "uuid"} | {"const": _} | {"type": "boolean"}:
                return build_example(schema)
            case {"type": "string"}:
                return self.generate_text(schema.get("maxLength", 5_000))
        return self.generate_malformed_value()

    def generate_body(self, schema):
        body = json.dumps(self.generate_value(schema)).encode()
        if self.random() < 0.9:
            return body
        index = self.randrange(len(body))
        return self.choice([body[:index], body[:index] + self.randbytes(2) + body[index:]])

    def generate_url_text(self, schema):
        return str(self.generate_value(schema)).encode(errors="replace").decode()
