"""A small fact of the knowledge base as an answer."""

from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import find_fact
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget, CardKind
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.intents import INTENT_BY_CATEGORY
from neerbhoomi.knowledge_base.loader import load_knowledge_base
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


def build_helpline_card(context: Context, phone: str) -> AnswerCard:
    return AnswerCard(
        kind="phone",
        title=context.translate("labels.helpline"),
        subtitle=phone,
        target=AnswerCardTarget(screen="phone", phone=phone),
    )


def answer_fact(context: Context) -> Answer | None:
    match = find_fact(context)
    if match is None:
        return None
    fact, category, topic = match
    name = context.get_text(topic.name) if topic else context.translate("general.crop_advice")
    text, *details = map(context.get_text, (fact.text, *fact.details))
    card = AnswerCard(
        kind=CARD_KIND_BY_CATEGORY[category],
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
    """Return the best fact of a topic that the request implies but does not name."""
    intent = INTENT_BY_CATEGORY[load_knowledge_base().topics[topic_code].category]
    request = context.request.merge_slots(Request(intent=intent, topic_codes=(topic_code,)))
    return answer_fact(replace(context, request=request))
