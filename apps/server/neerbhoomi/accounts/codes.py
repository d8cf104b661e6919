"""One-time codes and the limits on sending them."""

import hmac
import math
import secrets
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.accounts.models import CodePurpose, OneTimeCode
from neerbhoomi.accounts.phone_numbers import is_indian_phone, validate_mobile_phone
from neerbhoomi.accounts.users import find_user
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, RateLimitError
from neerbhoomi.infrastructure.rate_limits import (
    GLOBAL_SUBJECT,
    RateLimit,
    consume_rate_limit,
    refund_rate_limit,
)
from neerbhoomi.infrastructure.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPT_COUNT = 5

PHONE_LIMITS = (
    RateLimit("codes_per_phone_hourly", 5, timedelta(hours=1)),
    RateLimit("codes_per_phone_daily", 10, timedelta(days=1)),
)
# Mobile carriers put hundreds of subscribers behind one address.
ADDRESS_LIMITS = (
    RateLimit("codes_per_address_hourly", 200, timedelta(hours=1)),
    RateLimit("codes_per_address_daily", 1_000, timedelta(days=1)),
)
# Fractions of SMS_DAILY_LIMIT. Anyone can ask for codes to numbers without an account, so the rest
# is kept for the Indian numbers that have one.
BUDGET_FRACTION_BY_GROUP = {"new_indian": 0.5, "new_foreign": 0.05, "known_foreign": 0.05}


@dataclass(frozen=True)
class IssuedCode:
    phone: str
    purpose: CodePurpose
    code: str
    counters: list[tuple[RateLimit, str]]


def build_daily_code_limit(settings: Settings) -> RateLimit:
    return RateLimit("codes_daily", settings.sms_daily_limit, timedelta(days=1))


def hash_text(settings: Settings, text: str) -> str:
    """Return a hash keyed by SECRET_KEY, so that a database copy cannot be searched for text."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


def hash_code(settings: Settings, phone: str, purpose: CodePurpose, code: str) -> str:
    return hash_text(settings, f"{purpose}:{phone}:{code}")


def store_code_hash(phone: str, purpose: CodePurpose, code_hash: str) -> None:
    """Replace the previous code, or raise RateLimitError within its RESEND_INTERVAL."""
    now = get_current_time()
    values = {"code_hash": code_hash, "sent_at": now, "failed_attempt_count": 0}
    stored_phone = db.session.scalar(
        insert(OneTimeCode)
        .values(phone=phone, purpose=purpose, **values)
        .on_conflict_do_update(
            index_elements=["phone", "purpose"],
            set_=values,
            where=OneTimeCode.sent_at <= now - RESEND_INTERVAL,
        )
        .returning(OneTimeCode.phone)
    )
    if stored_phone is None:
        stored = db.session.get_one(OneTimeCode, (phone, purpose))
        is_locked = stored.failed_attempt_count >= MAX_ATTEMPT_COUNT
        raise RateLimitError(
            "code_locked" if is_locked else "code_recently_sent",
            f"a code was sent less than {RESEND_INTERVAL.seconds} seconds ago",
            retry_after_seconds=math.ceil((stored.sent_at + RESEND_INTERVAL - now).total_seconds()),
        )


def list_message_counters(
    settings: Settings, phone: str, is_new: bool
) -> list[tuple[RateLimit, str]]:
    """Return the (limit, subject) of each counter that a message to phone is charged to."""
    # These counters hold no number, so they can outlive an account: deletion must not reset them.
    counters = [(limit, hash_text(settings, phone)) for limit in PHONE_LIMITS]
    total = build_daily_code_limit(settings)
    group = f"{'new' if is_new else 'known'}_{'indian' if is_indian_phone(phone) else 'foreign'}"
    if fraction := BUDGET_FRACTION_BY_GROUP.get(group):
        budget = RateLimit(
            f"{total.name}_{group}", math.ceil(fraction * total.max_count), total.window
        )
        counters.append((budget, GLOBAL_SUBJECT))
    return [*counters, (total, GLOBAL_SUBJECT)]


def issue_code(
    settings: Settings, phone: str, purpose: CodePurpose, client_address: str
) -> IssuedCode:
    """Store a new code and count it against every limit."""
    is_new = find_user(phone) is None
    # The number of an account has received a code before, whatever its type.
    if is_new:
        validate_mobile_phone(phone)
    code = f"{secrets.randbelow(1_000_000):06d}"
    store_code_hash(phone, purpose, hash_code(settings, phone, purpose, code))
    for limit in ADDRESS_LIMITS:
        consume_rate_limit(limit, client_address)
    counters = list_message_counters(settings, phone, is_new)
    for limit, subject in counters:
        consume_rate_limit(limit, subject)
    return IssuedCode(phone, purpose, code, counters)


def withdraw_code(issued: IssuedCode) -> None:
    """Undo issue_code for a message that was not sent. The address's count stays."""
    failed_attempt_count = db.session.scalar(
        delete(OneTimeCode)
        .filter_by(phone=issued.phone, purpose=issued.purpose)
        .returning(OneTimeCode.failed_attempt_count)
    )
    # A refund after a guess would allow unlimited guesses while the gateway is down.
    if failed_attempt_count == 0:
        for limit, subject in issued.counters:
            refund_rate_limit(limit, subject)


def check_code(
    settings: Settings, phone: str, purpose: CodePurpose, code: str
) -> InvalidInputError | None:
    """Return why code is refused, if it is. The caller commits, so that a wrong code counts."""
    stored = db.session.get(OneTimeCode, (phone, purpose), with_for_update=True)
    if stored is None or get_current_time() >= stored.sent_at + CODE_LIFETIME:
        return InvalidInputError(
            "code_expired", "no valid code exists for phone; request a new one"
        )

    if stored.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored.code_hash, hash_code(settings, phone, purpose, code)):
            return None
        stored.failed_attempt_count += 1

    remaining_tries = MAX_ATTEMPT_COUNT - stored.failed_attempt_count
    if remaining_tries == 0:
        return InvalidInputError(
            "code_locked", f"{MAX_ATTEMPT_COUNT} wrong codes were entered; request a new one"
        )
    return InvalidInputError("code_wrong", "code is wrong", {"remainingTries": remaining_tries})


def delete_code(phone: str, purpose: CodePurpose) -> None:
    db.session.execute(delete(OneTimeCode).filter_by(phone=phone, purpose=purpose))


def delete_expired_codes() -> None:
    db.session.execute(
        delete(OneTimeCode).where(OneTimeCode.sent_at <= get_current_time() - CODE_LIFETIME)
    )
