"""What a turn means after the turns before it, and which answer it gets."""

from collections.abc import Callable
from dataclasses import replace
from uuid import UUID

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.crop_health import answer_crop_health
from neerbhoomi.assistant.answers.diagnosis import continue_diagnosis
from neerbhoomi.assistant.answers.emergencies import ask_whether_hurt
from neerbhoomi.assistant.answers.fallbacks import answer_out_of_scope, answer_unknown, ask_for_crop
from neerbhoomi.assistant.answers.fertilizer import answer_fertilizer_dose
from neerbhoomi.assistant.answers.harvest import answer_harvest
from neerbhoomi.assistant.answers.irrigation import answer_irrigation
from neerbhoomi.assistant.answers.pests import answer_crop_problem
from neerbhoomi.assistant.answers.prices import answer_market_price
from neerbhoomi.assistant.answers.recall import recall_answer
from neerbhoomi.assistant.answers.schemes import answer_government_scheme
from neerbhoomi.assistant.answers.seed import answer_seed_variety
from neerbhoomi.assistant.answers.sowing import answer_sowing_date
from neerbhoomi.assistant.answers.spray import answer_spray_window
from neerbhoomi.assistant.answers.watering_log import confirm_watering, propose_watering
from neerbhoomi.assistant.answers.weather import answer_weather
from neerbhoomi.assistant.answers.weeds import answer_weed_control
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.phrases import OPENING_SUGGESTIONS
from neerbhoomi.assistant.queries import build_follow_up, build_query, needs_crop_name
from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import DialogueState, Request
from neerbhoomi.assistant.understanding.utterances import DialogueAct, Label

ANSWER_FUNCTIONS: dict[Intent | None, Callable[[Context], Answer]] = {
    Intent.IRRIGATION: answer_irrigation,
    Intent.CROP_HEALTH: answer_crop_health,
    Intent.WEATHER: answer_weather,
    Intent.SPRAY_WINDOW: answer_spray_window,
    Intent.PEST_CONTROL: answer_crop_problem,
    Intent.SYMPTOM_DIAGNOSIS: answer_crop_problem,
    Intent.FERTILIZER_DOSE: answer_fertilizer_dose,
    Intent.WEED_CONTROL: answer_weed_control,
    Intent.SOWING_DATE: answer_sowing_date,
    Intent.SEED_VARIETY: answer_seed_variety,
    Intent.HARVEST: answer_harvest,
    Intent.MARKET_PRICE: answer_market_price,
    Intent.GOVERNMENT_SCHEME: answer_government_scheme,
    # Only a language model chooses this intent, after the detector has found nothing.
    Intent.EMERGENCY: ask_whether_hurt,
}
CORRECTING_ACTS = (
    DialogueAct.AFFIRM,
    DialogueAct.DENY,
    DialogueAct.FOLLOW_UP,
    DialogueAct.LOG_WATERING,
    DialogueAct.REPEAT,
)


def interpret_turn(
    label: Label | None, slots: Request, state: DialogueState
) -> tuple[Label | None, Request]:
    """Return the turn's label and its complete request."""
    has_amount = slots.duration_minutes or slots.depth_mm
    has_details = has_amount or slots.day_count or slots.field_id or slots.crop_code
    if state.watering and has_details and label in (*CORRECTING_ACTS, None):
        # "No, two hours" corrects the watering, which is then read back again.
        amounts = {"duration_minutes": None, "depth_mm": None} if has_amount else {}
        previous = state.watering.request.model_copy(update=amounts)
        return DialogueAct.LOG_WATERING, build_follow_up(previous, slots)
    match label:
        case Intent():
            return label, build_query(label, slots, state)
        case DialogueAct.LOG_WATERING:
            return label, build_query(Intent.IRRIGATION, slots, state)
        case DialogueAct.FOLLOW_UP:
            return label, build_follow_up(state.request, slots)
        case DialogueAct.RECALL | None:
            return label, slots
    return label, state.request


def build_fixed_answer(context: Context, name: str) -> Answer:
    text = context.translate(f"general.{name}")
    return Answer([text], intent=Intent.GREETING, suggestions=OPENING_SUGGESTIONS)


def explain_answer(context: Context, answer: Answer) -> Answer:
    source = next((card.source for card in answer.cards if card.source), None)
    if not answer.reasons and source is None:
        return answer
    reasons = answer.reasons or [context.translate("general.see_source")]
    return replace(answer, sentences=reasons, precaution=None, suggestions=(), diagnosis=None)


def repeat_answer(state: DialogueState, last_text: str) -> Answer:
    return Answer(
        [],
        # Unlike sentences, this is not shortened, so a final precaution is repeated too.
        warnings=[last_text],
        is_answered=state.was_answered,
        language=state.last_language,
        suggestions=("yes", "no") if state.diagnosis or state.watering else (),
        diagnosis=state.diagnosis,
        watering=state.watering,
        product_codes=state.product_codes,
    )


def answer_turn(
    context: Context, label: Label | None, state: DialogueState, conversation_id: UUID | None
) -> Answer:
    answer_query = ANSWER_FUNCTIONS.get(context.request.intent)
    match label:
        case None:
            return answer_unknown(context)
        case Intent.OUT_OF_SCOPE:
            return answer_out_of_scope(context)
        case Intent() if needs_crop_name(context.request):
            return ask_for_crop(context)
        case Intent() | DialogueAct.FOLLOW_UP if answer_query:
            return answer_query(context)
        case DialogueAct.FOLLOW_UP if context.request.crop_code and context.request.place_names:
            # With no question to follow, a crop and unexplained words are a question of their own.
            return answer_unknown(context)
        case DialogueAct.WHY if answer_query:
            return explain_answer(context, answer_query(context))
        case DialogueAct.REPEAT if state.last_text:
            return repeat_answer(state, state.last_text)
        case DialogueAct.RECALL:
            return recall_answer(context, conversation_id)
        case DialogueAct.LOG_WATERING:
            return propose_watering(context, state)
        case DialogueAct.AFFIRM if state.watering:
            return confirm_watering(context, state.watering)
        case DialogueAct.DENY | DialogueAct.UNSURE | DialogueAct.THANKS if state.watering:
            return build_fixed_answer(context, "not_logged")
        case DialogueAct.AFFIRM | DialogueAct.DENY | DialogueAct.UNSURE if state.diagnosis:
            return continue_diagnosis(context, state.diagnosis, label is DialogueAct.AFFIRM)
        case DialogueAct.THANKS:
            return build_fixed_answer(context, "welcome")
        case DialogueAct.AFFIRM | DialogueAct.DENY | DialogueAct.UNSURE:
            return build_fixed_answer(context, "anything_else")
    return build_fixed_answer(context, "introduction")
