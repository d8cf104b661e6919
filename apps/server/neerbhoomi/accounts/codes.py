"""One-time codes. These functions commit, because a refusal must still be counted."""

import hmac
import math
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.accounts.models import CodePurpose, OneTimeCode
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError, RateLimitError, UnavailableError
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, RateLimit, consume_rate_limit
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.code_sender import CodeSender
from neerbhoomi.providers.errors import ProviderError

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
        resend_at = db.session.get_one(OneTimeCode, (phone, purpose)).sent_at + RESEND_INTERVAL
        raise RateLimitError(
            "code_recently_sent",
            f"a code was sent less than {RESEND_INTERVAL.seconds} seconds ago",
            retry_after_seconds=math.ceil((resend_at - now).total_seconds()),
        )


def send_code(
    settings: Settings, sender: CodeSender, phone: str, purpose: CodePurpose, client_address: str
) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = hash_code(settings, phone, purpose, code)
    store_code_hash(phone, purpose, code_hash)
    # These counters hold no number, so they can outlive an account: deletion must not reset them.
    for limit in PHONE_LIMITS:
        consume_rate_limit(limit, hash_text(settings, phone))
    for limit in ADDRESS_LIMITS:
        consume_rate_limit(limit, client_address)
    consume_rate_limit(build_daily_code_limit(settings), GLOBAL_SUBJECT)
    # The counters must not stay locked while the gateway answers.
    db.session.commit()

    try:
        sender.send_code(phone, code)
    except ProviderError as error:
        # Without the row, the farmer need not wait for RESEND_INTERVAL.
        db.session.execute(
            delete(OneTimeCode).filter_by(phone=phone, purpose=purpose, code_hash=code_hash)
        )
        db.session.commit()
        raise UnavailableError("code_not_sent", "the message gateway refused the code") from error


def consume_code(settings: Settings, phone: str, purpose: CodePurpose, code: str) -> None:
    """Delete the stored code if code matches it; otherwise raise InvalidInputError."""
    stored = db.session.get(OneTimeCode, (phone, purpose), with_for_update=True)
    if stored is None or get_current_time() >= stored.sent_at + CODE_LIFETIME:
        raise InvalidInputError("code_expired", "no valid code exists for phone; request a new one")

    if stored.failed_attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored.code_hash, hash_code(settings, phone, purpose, code)):
            db.session.delete(stored)
            return
        stored.failed_attempt_count += 1
        db.session.commit()

    remaining_tries = MAX_ATTEMPT_COUNT - stored.failed_attempt_count
    if remaining_tries == 0:
        raise InvalidInputError(
            "code_locked", f"{MAX_ATTEMPT_COUNT} wrong codes were entered; request a new one"
        )
    raise InvalidInputError("code_wrong", "code is wrong", {"remainingTries": remaining_tries})


def delete_expired_codes() -> None:
    db.session.execute(
        delete(OneTimeCode).where(OneTimeCode.sent_at <= get_current_time() - CODE_LIFETIME)
    )
