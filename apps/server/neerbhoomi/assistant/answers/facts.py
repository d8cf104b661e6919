"""A small fact of the knowledge base as an answer."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import FactMatch, find_topic_fact
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget, CardKind
from neerbhoomi.knowledge_base.models.facts import Category
from neerbhoomi.localization.sentences import capitalize_first

CARD_KIND_BY_CATEGORY: dict[Category, CardKind] = {
    "weather": "weather",
    "fertilizer": "fertilizer",
    "pest": "pest",
    "weed": "weed",
    "irrigation": "water",
    "sowing": "seed",
    "seed": "seed",
    "growth": "health",
    "harvest": "harvest",
    "price": "price",
    "scheme": "scheme",
    "other": "scheme",
}
CARD_KIND_BY_AREA: dict[str | None, CardKind] = {
    "water": "water",
    "weed": "weed",
    "fertilizer": "fertilizer",
    "grow": "health",
    "harvest": "harvest",
}


def build_helpline_card(context: Context, phone: str) -> AnswerCard:
    return AnswerCard(
        kind="phone",
        title=context.translate("labels.helpline"),
        subtitle=phone,
        target=AnswerCardTarget(screen="phone", phone=phone),
    )


def answer_fact(context: Context, match: FactMatch | None) -> Answer | None:
    if match is None:
        return None
    fact, topic = match
    area_kind = CARD_KIND_BY_AREA.get(context.request.area, "seed")
    name = context.get_text(topic.name) if topic else context.translate("general.crop_advice")
    text, *details = map(context.get_text, (fact.text, *fact.details))
    card = AnswerCard(
        kind=CARD_KIND_BY_CATEGORY[topic.category] if topic else area_kind,
        title=capitalize_first(name),
        rows=tuple(AnswerCardRow(text=detail) for detail in details),
        source=format_sources(context, fact.sources),
    )
    cards = [card, build_helpline_card(context, fact.phone)] if fact.phone else [card]
    return Answer(
        [text],
        cards=cards,
        subject=card.title,
        reasons=details,
        suggestions=("more",) if details else (),
    )


def answer_topic(context: Context, topic_code: str) -> Answer | None:
    return answer_fact(context, find_topic_fact(context, topic_code))
