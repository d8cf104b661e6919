"""The first step of every turn: whether it starts, continues or dismisses an emergency."""

from dataclasses import replace
from typing import NamedTuple

from neerbhoomi.assistant.emergencies.detector import (
    detect_emergency,
    is_all_clear,
    is_emergency_follow_up,
)
from neerbhoomi.assistant.emergencies.kinds import Emergency, EmergencyKind
from neerbhoomi.assistant.state import DialogueState

# A longer "no" carries a new question, or is no denial at all: "no money and no hope left".
MAX_BARE_REPLY_WORD_COUNT = 5
# These replies give no first aid for a person.
HELPLINE_KINDS = (EmergencyKind.SELF_HARM, EmergencyKind.ANIMAL)


class Triage(NamedTuple):
    # The text to answer, which is the earlier question after a no to "Is someone hurt?".
    text: str
    state: DialogueState
    emergency: Emergency | None


def continue_emergency(emergency: Emergency, previous_kind: EmergencyKind) -> Emergency:
    """Keep the known cause when a later turn only adds a sign, such as "he is vomiting"."""
    has_no_cause = emergency.kind is EmergencyKind.COLLAPSE and previous_kind not in HELPLINE_KINDS
    if has_no_cause and emergency.is_critical:
        return replace(emergency, is_certain=True)
    if has_no_cause or not emergency.is_certain:
        return replace(emergency, kind=previous_kind, is_certain=True)
    return emergency


def triage_turn(text: str, state: DialogueState) -> Triage:
    emergency, previous_kind = detect_emergency(text), state.emergency_kind
    is_bare_reply = len(text.split()) <= MAX_BARE_REPLY_WORD_COUNT
    is_certain = emergency is not None and emergency.is_certain
    if state.deferred_question and is_bare_reply and not is_certain and is_all_clear(text):
        if previous_kind is EmergencyKind.SELF_HARM:
            state = state.model_copy(update={"has_self_harm_risk": False})
        return Triage(state.deferred_question or text, state, None)
    if previous_kind and is_emergency_follow_up(text):
        emergency = continue_emergency(emergency or Emergency(previous_kind), previous_kind)
    if emergency and emergency.kind is EmergencyKind.SELF_HARM and state.has_self_harm_risk:
        # A question could be answered with a no, which must not clear a known risk.
        emergency = replace(emergency, is_certain=True)
    return Triage(text, state, emergency)
