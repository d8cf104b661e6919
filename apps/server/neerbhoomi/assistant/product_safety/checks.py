"""Whether a pesticide may be used on a crop now."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from neerbhoomi.assistant.phrase_patterns import normalize_text
from neerbhoomi.assistant.product_safety.names import find_product_codes, has_unidentified_product
from neerbhoomi.assistant.product_safety.vocabulary import has_concept
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.remedies import BannedPesticide, Product, Registration

# Where the register gives no waiting period, a harvest sooner than this still gets a warning.
ASSUMED_WAITING_DAYS = 15


class Verdict(StrEnum):
    """The most serious first. Only REGISTERED allows the use."""

    BANNED = "banned"
    BANNED_ON_CROP = "banned_on_crop"
    RESTRICTED = "restricted"
    ANTIBIOTIC = "antibiotic"
    NON_SELECTIVE = "non_selective"
    WRONG_CROP_HERBICIDE = "wrong_crop_herbicide"
    WAITING_PERIOD_TOO_LONG = "waiting_period_too_long"
    WAITING_PERIOD_UNKNOWN = "waiting_period_unknown"
    UNREGISTERED = "unregistered"
    UNKNOWN_PRODUCT = "unknown_product"
    UNKNOWN_CROP = "unknown_crop"
    REGISTERED = "registered"


@dataclass(frozen=True)
class TargetCrop:
    code: str | None
    days_to_harvest: int | None = None


@dataclass(frozen=True)
class ProductCheck:
    verdict: Verdict
    crop: TargetCrop
    product: Product | None = None
    waiting_days: int | None = None

    @property
    def is_allowed(self) -> bool:
        return self.verdict is Verdict.REGISTERED


def assess_ban(pesticide: BannedPesticide, crop: TargetCrop) -> Verdict | None:
    if pesticide.crop_codes:
        return Verdict.BANNED_ON_CROP if crop.code in pesticide.crop_codes else None
    verdicts = {"restricted": Verdict.RESTRICTED, "antibiotic": Verdict.ANTIBIOTIC}
    return verdicts.get(pesticide.status, Verdict.BANNED)


def assess_registration(registration: Registration, crop: TargetCrop) -> Verdict:
    if registration.is_non_selective:
        return Verdict.NON_SELECTIVE
    if crop.code is None:
        return Verdict.UNKNOWN_CROP
    if crop.code not in registration.waiting_days_by_crop:
        is_herbicide = registration.ingredient.kind == "herbicide"
        return Verdict.WRONG_CROP_HERBICIDE if is_herbicide else Verdict.UNREGISTERED
    waiting_days = registration.waiting_days_by_crop[crop.code]
    # A bait does not touch the crop.
    if crop.days_to_harvest is None or registration.ingredient.kind == "rodenticide":
        return Verdict.REGISTERED
    if crop.days_to_harvest >= (waiting_days or ASSUMED_WAITING_DAYS):
        return Verdict.REGISTERED
    return Verdict.WAITING_PERIOD_TOO_LONG if waiting_days else Verdict.WAITING_PERIOD_UNKNOWN


def check_product(code: str, crop: TargetCrop) -> ProductCheck:
    """Return the check of the chemical or banned pesticide called code."""
    knowledge = load_knowledge_base()
    # The code of a mixture joins those of its ingredients, each of which can be banned.
    for ingredient_code in (code, *code.split("_")):
        banned = knowledge.banned_pesticides.get(ingredient_code)
        if banned and (verdict := assess_ban(banned, crop)):
            return ProductCheck(verdict, crop, banned)
    registration = knowledge.registrations.get(code)
    if registration is None:
        return ProductCheck(Verdict.RESTRICTED, crop, knowledge.banned_pesticides[code])
    return ProductCheck(
        assess_registration(registration, crop),
        crop,
        registration.ingredient,
        registration.waiting_days_by_crop.get(crop.code or ""),
    )


def check_product_safety(
    text: str,
    crops: Sequence[TargetCrop],
    *,
    names_unknown_product: bool = False,
    implied_codes: Sequence[str] = (),
) -> list[ProductCheck]:
    """Return a check of each product in text on each of crops, the most serious first.

    implied_codes are the products of an earlier turn, which are checked if text names none.
    """
    named_codes = find_product_codes(text)
    checks = [check_product(code, crop) for code in named_codes or implied_codes for crop in crops]
    # Beside a known name, an unknown one is usually the rest of that name.
    if has_unidentified_product(text) or (names_unknown_product and not named_codes):
        checks.append(ProductCheck(Verdict.UNKNOWN_PRODUCT, crops[0]))
    return sorted(checks, key=lambda check: list(Verdict).index(check.verdict))


def mentions_leftover(text: str) -> bool:
    return has_concept(normalize_text(text), "leftover")
