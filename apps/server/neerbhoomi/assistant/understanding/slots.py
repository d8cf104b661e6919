"""Fills a request's slots from the spans that the network marks."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.product_safety.names import find_product_codes
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.amounts import read_amount, read_bare_number
from neerbhoomi.assistant.understanding.days import DAYS_BY_UNIT, read_period
from neerbhoomi.assistant.understanding.durations import read_duration_minutes
from neerbhoomi.assistant.understanding.field_names import find_partly_named_field, mark_field_names
from neerbhoomi.assistant.understanding.names import link_name
from neerbhoomi.assistant.understanding.network import Tag
from neerbhoomi.assistant.understanding.quantities import respell_value, sum_quantities
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.assistant.understanding.spans import Span
from neerbhoomi.knowledge_base.loader import load_knowledge_base

# A doubtful span that names nothing known is more likely no span than an unknown name.
MIN_UNKNOWN_NAME_PROBABILITY = 0.65
# Each of these only counts if the request does not also have the slot beside it.
KNOWN_SLOT_BY_UNKNOWN_SLOT = {
    "unknown_crop": ("crop_code", "field_id"),
    "unknown_problem": ("problem_codes", "group_code"),
    "unknown_product": ("ingredient_code", "topic_codes"),
    "unknown_field": ("field_id", "crop_code"),
    "has_unread_day": ("day_count",),
    "has_unread_amount": ("duration_minutes", "depth_mm", "area_ha", "bigha_count"),
}


@dataclass(frozen=True)
class Speaker:
    """What the meaning of a turn depends on, besides its words."""

    today: date
    field_names: Mapping[UUID, str] = field(default_factory=dict)
    previous_kind: Kind | None = None


def read_crop(span: Sentence) -> Request:
    codes = link_name(span, Tag.CROP).list_codes("crop")
    return Request(crop_code=codes[0]) if codes else Request(unknown_crop=span.text)


def read_problem(span: Sentence) -> Request:
    link = link_name(span, Tag.PROBLEM)
    return Request(
        problem_codes=tuple(link.list_codes("problem")),
        group_code=next(iter(link.list_codes("group")), None),
        unknown_problem=None if link.mentions else span.text,
    )


def read_product(span: Sentence) -> Request:
    """A pesticide is certain only by a name of the knowledge base, never by one of the corpus."""
    nutrients, pesticide_codes = span.list_codes("nutrient"), find_product_codes(span.text)
    if pesticide_codes and not nutrients:
        # Speech recognition spells a foreign name freely, but a typed one should be exact.
        is_exact = pesticide_codes[0] in (
            *span.list_codes("ingredient"),
            *span.list_codes("banned_pesticide"),
        )
        is_uncertain = span.text.isascii() and len(span.words) == 1 and not is_exact
        return Request(ingredient_code=pesticide_codes[0], is_product_uncertain=is_uncertain)
    link = link_name(span, Tag.PRODUCT)
    codes = [*link.list_codes("ingredient"), *link.list_codes("banned_pesticide")]
    is_pesticide = bool(codes) and codes[0] in load_knowledge_base().registrations
    return Request(
        attributes=tuple(link.list_codes("nutrient")),
        ingredient_code=next(iter(codes), None),
        is_product_uncertain=is_pesticide and codes[0] not in span.list_codes("ingredient"),
        topic_codes=() if link.list_codes("nutrient") else tuple(link.list_codes("topic")),
        unknown_product=None if link.mentions else span.text,
    )


def read_variety(span: Sentence) -> Request:
    return Request(
        variety_name=span.text.upper(),
        crop_code=span.find_code("variety"),
        topic_codes=span.list_codes("topic"),
    )


def read_field(span: Sentence, speaker: Speaker) -> Request:
    code = mark_field_names(span, speaker.field_names).find_code("field")
    field_id = UUID(code) if code else find_partly_named_field(span, speaker.field_names)
    if field_id:
        return Request(field_id=field_id)
    if crop_code := span.find_code("crop"):
        return Request(crop_code=crop_code)
    return Request(unknown_field=span.text if len(speaker.field_names) > 1 else None)


def read_day(span: Sentence, today: date, *, is_past: bool) -> Request:
    period, month = read_period(span, today, is_past=is_past), span.find_code("month")
    if period is None and is_past and span.find_code("day_period") == "night":
        return Request(day_offset=-1, day_count=1)
    if period is None:
        return Request(has_unread_day=span.find_code("day_period") is None)
    return Request(**period._asdict(), month=int(month) if month else None)


def read_span(span: Span, speaker: Speaker, *, is_past: bool) -> Request:
    tag, words, _ = span
    match tag:
        case Tag.CROP:
            return read_crop(words)
        case Tag.PROBLEM:
            return read_problem(words)
        case Tag.DENIED_PROBLEM:
            mentions = link_name(words, Tag.PROBLEM).mentions
            return Request(negated_codes=tuple(mention.code for mention in mentions))
        case Tag.WEED:
            return Request(attributes=tuple(link_name(words, tag).list_codes("weed")))
        case Tag.PRODUCT:
            return read_product(words)
        case Tag.TRIED_PRODUCT | Tag.DENIED_PRODUCT:
            return Request(tried_codes=tuple(filter(None, [read_product(words).ingredient_code])))
        case Tag.VARIETY:
            return read_variety(words)
        case Tag.FIELD:
            return read_field(words, speaker)
        case Tag.PLACE:
            state_name = words.find_code("state")
            name = words.text.removesuffix(" la")
            return Request(state_name=state_name, place_name=None if state_name else name)
        case Tag.DAY:
            return read_day(respell_value(words), speaker.today, is_past=is_past)
        case Tag.DURATION if minutes := read_duration_minutes(respell_value(words)):
            return Request(duration_minutes=minutes)
        case Tag.DURATION:
            return read_bare_number(respell_value(words))
        case Tag.AMOUNT:
            return read_amount(respell_value(words))
        case Tag.AGE:
            return Request(age_days=sum_quantities(respell_value(words), DAYS_BY_UNIT))
    return Request()


def add_slots(request: Request, other: Request) -> Request:
    """Return request with the slots of other. Lists are joined, and other values replaced."""
    joined = {
        name: tuple(dict.fromkeys(values + getattr(other, name)))
        for name, values in request
        if isinstance(values, tuple)
    }
    return request.merge_slots(other).model_copy(update=joined)


def fill_slots(request: Request, spans: Iterable[Span], speaker: Speaker) -> Request:
    has_no_tense = request.kind in (Kind.SAME, Kind.YES, Kind.NO)
    kind = (has_no_tense and speaker.previous_kind) or request.kind
    for span in spans:
        slots = read_span(span, speaker, is_past=bool(kind and kind.is_about_past))
        if span.probability < MIN_UNKNOWN_NAME_PROBABILITY:
            slots = slots.omit_slots(
                *(name for name in KNOWN_SLOT_BY_UNKNOWN_SLOT if name.startswith("unknown"))
            )
        request = add_slots(request, slots)
    return request.omit_slots(
        *(
            name
            for name, known in KNOWN_SLOT_BY_UNKNOWN_SLOT.items()
            if request.has_any_slot(*known)
        )
    )
