"""Creation, change and deletion of users."""

from collections.abc import Mapping
from datetime import timedelta

from sqlalchemy import delete, select

from neerbhoomi.accounts.models import OneTimeCode, RevocationReason, User
from neerbhoomi.accounts.sessions import SESSION_LIFETIME, revoke_sessions
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi.infrastructure.rate_limits import delete_subject_counters
from neerbhoomi.localization import AreaUnit

# Carriers give a number to someone else after some months without use.
DORMANCY_PERIOD = timedelta(days=90)


def find_user(phone: str) -> User | None:
    return db.session.scalar(select(User).filter_by(phone=phone, detached_at=None))


def get_or_create_user(phone: str) -> User:
    user = find_user(phone)
    if user is None:
        user = User(phone=phone)
        db.session.add(user)
        db.session.flush()
    return user


def is_dormant(user: User) -> bool:
    return get_current_time() - user.last_active_at >= DORMANCY_PERIOD


def detach_phone(user: User) -> None:
    """Free the number of user for a new account."""
    user.detached_at = get_current_time()
    db.session.flush()


def update_profile(user: User, changes: Mapping[str, object]) -> None:
    """Apply changes, whose keys are attribute names of User."""
    for name, value in changes.items():
        setattr(user, name, value)
    if user.area_unit is AreaUnit.BIGHA and user.bighas_per_acre is None:
        raise InvalidInputError("bigha_size_required", "areaUnit bigha requires bighasPerAcre")


def delete_user(user: User) -> None:
    """Delete user with the rows keyed by phone or id. Foreign keys cascade to all others."""
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.phone == user.phone))
    db.session.refresh(user, with_for_update=True)
    revoke_sessions(RevocationReason.ACCOUNT_DELETED, user_id=user.id)
    delete_subject_counters(str(user.id))
    db.session.execute(delete(User).where(User.id == user.id))


def delete_detached_users() -> None:
    """Delete the accounts that have no number, once their last session must have expired."""
    db.session.execute(
        delete(User).where(User.detached_at <= get_current_time() - SESSION_LIFETIME)
    )
