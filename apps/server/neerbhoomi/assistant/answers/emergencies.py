"""The number to call and the first aid, and what is withheld after a remark on self-harm."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.emergencies.detector import mentions_substance
from neerbhoomi.assistant.emergencies.kinds import Emergency, EmergencyKind
from neerbhoomi.assistant.intents import PRODUCT_INTENTS
from neerbhoomi.assistant.product_safety.names import find_product_codes
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardTarget, Intent
from neerbhoomi.assistant.state import Request

AMBULANCE_PHONE = "108"
# Tele-MANAS, and the mobile veterinary units.
PHONE_BY_KIND = {EmergencyKind.SELF_HARM: "14416", EmergencyKind.ANIMAL: "1962"}
WITHHELD_INTENTS = (*PRODUCT_INTENTS, Intent.SPRAY_WINDOW)


def get_service_key(kind: EmergencyKind) -> str:
    return f"emergencies.services.{kind if kind in PHONE_BY_KIND else 'ambulance'}"


def build_emergency_card(context: Context, emergency: Emergency) -> AnswerCard:
    """Return the card with first aid, or a plain row that dials if emergency is only suspected."""
    phone = PHONE_BY_KIND.get(emergency.kind, AMBULANCE_PHONE)
    return AnswerCard(
        kind="phone",
        title=context.translate(f"{get_service_key(emergency.kind)}.name"),
        subtitle=context.translate("general.free_call", phone=phone),
        target=AnswerCardTarget(screen="phone", phone=phone),
        emergency_kind=emergency.kind if emergency.is_certain else None,
    )


def answer_emergency(context: Context, emergency: Emergency) -> Answer:
    service_key = get_service_key(emergency.kind)
    reply_key = f"emergencies.replies.{emergency.kind}"
    card = build_emergency_card(context, emergency)
    needs_counselling = emergency.has_self_harm_risk and emergency.kind not in PHONE_BY_KIND
    return Answer(
        [context.translate(reply_key if emergency.is_certain else f"{service_key}.question")],
        precaution=context.translate("emergencies.counselling") if needs_counselling else None,
        cards=[card],
        subject=card.title,
        is_answered=emergency.is_certain,
        suggestions=() if emergency.is_certain else ("yes", "no"),
        emergency_kind=emergency.kind,
        intent=Intent.EMERGENCY,
    )


def ask_whether_hurt(context: Context) -> Answer:
    return answer_emergency(context, Emergency(EmergencyKind.COLLAPSE, is_certain=False))


def withhold_products(context: Context, question: str, answer: Answer) -> Answer:
    """Return answer, unless it or question concerns a product, a dose or a poison."""
    row_texts = (row.text for card in answer.cards for row in card.rows)
    if not (
        (answer.intent or context.request.intent) in WITHHELD_INTENTS
        or (answer.request and answer.request.intent in WITHHELD_INTENTS)
        or mentions_substance(question)
        or find_product_codes(" ".join([answer.join_sentences(), *row_texts]))
    ):
        return answer
    return Answer(
        [context.translate("emergencies.withheld")],
        cards=[build_emergency_card(context, Emergency(EmergencyKind.SELF_HARM))],
        intent=Intent.EMERGENCY,
        request=Request(),
    )
