"""Repeats an answer from the conversation history."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.wording import format_day
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import PESTICIDE_INTENTS, find_product_intent
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget, Intent
from neerbhoomi.assistant.state import USUAL_KIND_BY_INTENT, Request
from neerbhoomi.conversations.models import Turn
from neerbhoomi.conversations.recall import list_past_answers
from neerbhoomi.localization.formatting import format_date
from neerbhoomi.localization.sentences import split_sentences

MAX_AGE = timedelta(days=366)
CANDIDATE_TURN_COUNT = 30
SPOKEN_SENTENCE_COUNT = 2


def collect_intents(request: Request) -> set[Intent]:
    """Return the intents whose subject the question names, or all if it names none."""
    intents = {intent for intent in Intent if request.has_any(intent)}
    intents.update(filter(None, [find_product_intent(request)]))
    if request.problem_codes or request.group_code or Intent.PEST_CONTROL in intents:
        intents.update((*PESTICIDE_INTENTS, Intent.SPRAY_WINDOW))
    if request.subject_code:
        intents.add(Intent.GOVERNMENT_SCHEME)
    return intents or set(Intent) - {Intent.GREETING, Intent.OUT_OF_SCOPE, Intent.EMERGENCY}


def is_original_answer(turn: Turn) -> bool:
    """Return False for a repetition, which has no card, and for an earlier recall."""
    return bool(turn.cards) and AnswerCard.model_validate(turn.cards[0]).kind != "history"


def find_turn(context: Context, conversation_id: UUID | None) -> Turn | None:
    """Return the newest answer of the days named, or failing that of any day."""
    request, zone = context.request, ZoneInfo(context.time_zone)
    start = datetime.combine(context.asked_date, time.min, zone)
    end_of_today = datetime.combine(context.today, time.max, zone)
    periods = [(end_of_today - MAX_AGE, end_of_today)]
    if request.day_count:
        periods.insert(0, (start, start + timedelta(days=request.day_count)))
    field = context.crop_field if request.field_id or request.crop_code else None
    for since, until in periods:
        turns = list_past_answers(
            context.user.id,
            collect_intents(request),
            since,
            until,
            field_id=field.id if field else None,
            limit=CANDIDATE_TURN_COUNT,
        )
        if original_turns := list(filter(is_original_answer, turns)):
            # What was said in this call is still on the screen, so an earlier call is meant.
            return min(original_turns, key=lambda turn: turn.conversation_id == conversation_id)
    return None


def recall_answer(context: Context, conversation_id: UUID | None) -> Answer:
    turn = find_turn(context, conversation_id)
    if turn is None or turn.intent is None:
        text = context.translate("general.recall.none")
        return Answer([text], intent=Intent.GREETING, is_answered=False)
    day = turn.at.astimezone(ZoneInfo(context.time_zone)).date()
    card = AnswerCard(
        kind="history",
        title=context.translate("general.recall.title"),
        subtitle=format_date(context.language, day, has_year=True),
        rows=(AnswerCardRow(text=turn.text),),
        target=AnswerCardTarget(screen="conversation", conversation_id=turn.conversation_id),
    )
    # One voice cannot speak another language's text.
    is_speakable = turn.language is context.language
    quotation = context.translate(
        "general.recall.quotation" if is_speakable else "general.recall.other_language",
        day=format_day(context, day),
        text=" ".join(split_sentences(turn.text)[:SPOKEN_SENTENCE_COUNT]),
    )
    return Answer(
        [quotation, context.translate("general.recall.caveat")],
        cards=[card],
        intent=Intent(turn.intent),
        request=Request(kind=USUAL_KIND_BY_INTENT.get(turn.intent), field_id=turn.field_id),
    )
