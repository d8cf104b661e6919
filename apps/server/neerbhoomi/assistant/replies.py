"""What the assistant returns for one turn. All text is already in the reply's language."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import JsonValue

from neerbhoomi.assistant.emergencies.kinds import EmergencyKind
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.knowledge_base.models.problems import SymptomPictureCode
from neerbhoomi.localization import Language


class Intent(StrEnum):
    IRRIGATION = "irrigation"
    CROP_HEALTH = "crop_health"
    WEATHER = "weather"
    SPRAY_WINDOW = "spray_window"
    PEST_CONTROL = "pest_control"
    SYMPTOM_DIAGNOSIS = "symptom_diagnosis"
    FERTILIZER_DOSE = "fertilizer_dose"
    WEED_CONTROL = "weed_control"
    SOWING_DATE = "sowing_date"
    SEED_VARIETY = "seed_variety"
    HARVEST = "harvest"
    MARKET_PRICE = "market_price"
    GOVERNMENT_SCHEME = "government_scheme"
    OUT_OF_SCOPE = "out_of_scope"
    EMERGENCY = "emergency"
    # A turn without a topic: hello, thanks, goodbye.
    GREETING = "greeting"


CardKind = Literal[
    "water",
    "health",
    "weather",
    "spray",
    "pest",
    "fertilizer",
    "weed",
    "seed",
    "harvest",
    "price",
    "scheme",
    "phone",
    "history",
]


class AnswerCardRow(CamelModel):
    """`text` can be a whole sentence."""

    label: str | None = None
    text: str


class AnswerCardTarget(CamelModel):
    """What a card opens. `phone` is the dialler; the others are screens of the app."""

    screen: Literal["irrigation", "field", "weather", "new_field", "conversation", "phone"]
    field_id: UUID | None = None
    conversation_id: UUID | None = None
    phone: str | None = None


class SymptomChoice(CamelModel):
    """A possible cause as a picture. Choosing it sends the card's title as the next turn."""

    picture: SymptomPictureCode
    label: str


class RemedyDetails(CamelModel):
    """A product to mix in a sprayer's tank."""

    product_code: str
    product_name: str
    # The English name, which is the one printed on the pack.
    pack_name: str
    registration: str | None
    tank_dose: AnswerCardRow
    tank_count: AnswerCardRow | None
    # Holds only on `advice_date`.
    spray_time: AnswerCardRow | None
    advice_date: date
    total_amount: str | None
    precaution: str | None
    # The spray can be recorded on this field, as long as this season lasts.
    field_id: UUID | None
    season_id: UUID | None


class AnswerCard(CamelModel):
    kind: CardKind
    title: str
    subtitle: str | None = None
    rows: tuple[AnswerCardRow, ...] = ()
    source: str | None = None
    target: AnswerCardTarget | None = None
    # Makes a `phone` card the emergency card, with the app's own first aid for this kind.
    emergency_kind: EmergencyKind | None = None
    symptom: SymptomChoice | None = None
    remedy: RemedyDetails | None = None


@dataclass(frozen=True)
class Reply:
    # About ten seconds of speech, with units as words.
    text: str
    language: Language
    intent: Intent
    is_answered: bool
    # A few words that can title a conversation, such as "Mustard price".
    subject: str | None
    # The field that the answer is about, which need not be the selected one.
    field_id: UUID | None
    cards: tuple[AnswerCard, ...]
    # Texts that the farmer can send as the next turn.
    suggestions: tuple[str, ...]
    # To be passed to the next turn of the same conversation.
    state: dict[str, JsonValue]
    # The exchange must not appear in a title, a summary or a search result: phones are shared.
    is_private: bool = False
    # The field that the next turn is about, unless it names another.
    selected_field_id: UUID | None = None
