"""The area, depth, weight or volume that words name."""

from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.quantities import read_quantities, sum_quantities
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.localization import AreaUnit
from neerbhoomi.localization.preferences import ACRES_PER_HECTARE, UNITS_PER_ACRE

MAX_AREA_HA = 1000
MILLIMETRES_BY_UNIT = {"millimetre": 1, "centimetre": 10, "inch": 25.4, "finger": 19}
# Punjab's marla and the units of the Cauvery delta. A reply gives such an area in acres.
LOCAL_UNITS_PER_ACRE = {"marla": 160, "kuzhi": 300, "ma": 3, "kani": 0.75, "veli": 0.15}
HECTARES_BY_UNIT = {
    unit: 1 / (count * ACRES_PER_HECTARE)
    for unit, count in (*UNITS_PER_ACRE.items(), *LOCAL_UNITS_PER_ACRE.items())
}
BIGHAS_BY_UNIT = {"bigha": 1, "biswa": 0.05}


def read_area(span: Sentence) -> Request:
    area_ha = sum_quantities(span, HECTARES_BY_UNIT)
    if area_ha and area_ha <= MAX_AREA_HA:
        units = (AreaUnit(unit) for _, unit, _ in read_quantities(span) if unit in UNITS_PER_ACRE)
        return Request(area_ha=area_ha, area_unit=next(units, AreaUnit.ACRE))
    return Request(bigha_count=sum_quantities(span, BIGHAS_BY_UNIT) or None)


def read_bare_number(span: Sentence) -> Request:
    """Return the number if span is nothing else, and otherwise that it could not be read."""
    for value, unit, indices in read_quantities(span):
        if not unit and len({*indices, *span.collect_indices("particle")}) == len(span.words):
            return Request(bare_number=value)
    return Request(has_unread_amount=True)


def read_amount(span: Sentence) -> Request:
    amount = Request(
        depth_mm=sum_quantities(span, MILLIMETRES_BY_UNIT),
        weight_kg=sum_quantities(span, {"gram": 0.001, "kilogram": 1, "quintal": 100}),
        volume_litres=sum_quantities(span, {"litre": 1}),
        bag_count=sum_quantities(span, {"bag": 1}),
    ).merge_slots(read_area(span))
    return read_bare_number(span) if amount == Request() else amount
