"""Advice that concerns no single crop, such as frost protection or nano urea."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, CardKind
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.facts import Topic
from neerbhoomi.localization.sentences import capitalize_first

CARD_KIND_BY_CATEGORY: dict[str, CardKind] = {
    "weather": "weather",
    "fertilizer": "fertilizer",
    "pest": "pest",
    "weed": "weed",
    "irrigation": "water",
    "sowing": "seed",
    "seed": "seed",
    "growth": "health",
    "price": "price",
    "scheme": "scheme",
    "other": "scheme",
    "harvest": "harvest",
}


def list_topics(context: Context, *categories: str) -> list[Topic]:
    """Return the topics of categories that the question names."""
    topics = (load_knowledge_base().topics[code] for code in context.request.topic_codes)
    return [topic for topic in topics if topic.category in categories]


def build_topic_answer(context: Context, topic: Topic) -> Answer:
    name = capitalize_first(context.get_text(topic.name))
    details = [context.get_text(detail) for detail in topic.facts[0].details]
    card = AnswerCard(
        kind=CARD_KIND_BY_CATEGORY[topic.category],
        title=name,
        rows=tuple(AnswerCardRow(text=detail) for detail in details),
        source=format_sources(context, topic.facts[0].sources),
    )
    return Answer(
        [context.get_text(topic.facts[0].text)], cards=[card], subject=name, reasons=details
    )


def answer_topic(context: Context, *categories: str) -> Answer | None:
    topics = list_topics(context, *categories)
    return build_topic_answer(context, topics[0]) if topics else None
