"""Socket.IO payloads. They are components of openapi.json."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, JsonValue, StringConstraints

from neerbhoomi.assistant.replies import AnswerCard, Intent
from neerbhoomi.conversations.models import CallEndReason, TurnRole
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.localization import Language

MAX_QUESTION_LENGTH = 500
LEVEL_INTERVAL_MS = 100


class AudioFormat(StrEnum):
    PCM = "pcm"
    # Opus would be smaller, but libsndfile writes it only in Ogg, which older iPhones cannot play.
    MP3 = "mp3"


class CallStart(CamelModel):
    """`call:start`. A conversationId that exists is continued; any other is created."""

    language: Language
    field_id: UUID | None = None
    conversation_id: UUID = Field(default_factory=uuid4)
    # True after a dropped connection: the call keeps its start time and has no second greeting.
    is_resumed: bool = False
    # True if the microphone was open when the connection dropped. The farmer is asked to repeat.
    has_lost_audio: bool = False
    reply_format: AudioFormat = AudioFormat.PCM


class CallSilence(CamelModel):
    """`audio:silence`, in place of an `audio:chunk` in which nobody speaks."""

    duration_ms: Annotated[int, Field(ge=0, le=1_000)]


class ChatText(CamelModel):
    """`chat:text`."""

    text: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_QUESTION_LENGTH,
            pattern=r"^[^\x00]*$",
        ),
    ]


class CallSentencePlayed(CamelModel):
    """`audio:played`."""

    turn_id: UUID
    sentence_index: Annotated[int, Field(ge=0, le=1_000)]


class CallTurn(CamelModel):
    id: UUID = Field(default_factory=uuid4)
    role: TurnRole
    text: str
    language: Language
    intent: Intent | Literal["disclaimer"] | None = None
    is_answered: bool = False
    is_interrupted: bool = False
    cards: tuple[AnswerCard, ...] = ()


class ConversationTurn(CallTurn):
    at: datetime
    field_id: UUID | None
    is_searchable: bool
    is_saved: bool


class ConversationSummary(CamelModel):
    id: UUID
    user_id: UUID
    field_id: UUID | None
    language: Language
    title: str
    summary: str
    topic: Intent | None
    duration_seconds: float
    started_at: datetime
    last_turn_at: datetime
    ended_at: datetime | None
    end_reason: CallEndReason | None


class CallWrite(CamelModel):
    """The HTTP request that would have stored what an answer has stored."""

    route: str
    path: dict[str, str]
    body: dict[str, JsonValue] | None = None


class CallSaved(CamelModel):
    """`call:saved`. It precedes the final captions, so the phone has what the farmer has seen."""

    conversation: ConversationSummary
    # The question and its answer.
    turns: list[ConversationTurn]
    writes: list[CallWrite]


class CallStarted(CamelModel):
    """`call:started`."""

    conversation_id: UUID
    elapsed_seconds: float
    is_voice_input_enabled: bool
    # The turns that the conversation already has.
    turns: list[ConversationTurn]


class CallCaption(CallTurn):
    """`caption`. One that is not final is not stored, and is void if the farmer goes on."""

    is_final: bool = True
    suggestions: tuple[str, ...] = ()
    # On an answer: the field that the next question is about, which a spoken name can change.
    selected_field_id: UUID | None = None


class CallActivity(StrEnum):
    CONNECTING = "connecting"
    LISTENING = "listening"
    SPEAKING = "speaking"


class CallState(CamelModel):
    """`state`."""

    state: CallActivity
    # True once the phone's echo has been heard: a reply is then interrupted only by a tap.
    is_half_duplex: bool = False
    # The reply whose playback must stop now.
    interrupted_turn_id: UUID | None = None


class CallSentence(CamelModel):
    """`audio:out`, whose further property `audio` is the sentence in the call's reply_format."""

    turn_id: UUID
    sentence_index: int
    text: str
    # The level of each LEVEL_INTERVAL_MS, in dBFS.
    levels_db: list[int]


class CallWarning(CamelModel):
    """`call:warning`."""

    remaining_seconds: float


class CallEnd(CamelModel):
    """`call:end` from the server."""

    conversation_id: UUID
    reason: CallEndReason


CLIENT_PAYLOADS: list[type[CamelModel]] = [CallStart, CallSilence, ChatText, CallSentencePlayed]
SERVER_PAYLOADS: list[type[CamelModel]] = [
    CallTurn,
    CallStarted,
    CallSaved,
    CallCaption,
    CallState,
    CallSentence,
    CallWarning,
    CallEnd,
]
