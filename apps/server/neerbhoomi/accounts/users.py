"""Creation, change and deletion of users."""

from collections.abc import Mapping

from sqlalchemy import delete, select

from neerbhoomi.accounts.models import OneTimeCode, User
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi.infrastructure.rate_limits import delete_subject_counters
from neerbhoomi.localization import AreaUnit


def get_or_create_user(phone: str) -> User:
    user = db.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone)
        db.session.add(user)
        db.session.flush()
    return user


def update_profile(user: User, changes: Mapping[str, object]) -> None:
    """Apply changes, whose keys are attribute names of User."""
    for name, value in changes.items():
        setattr(user, name, value)
    if user.area_unit is AreaUnit.BIGHA and user.bighas_per_acre is None:
        raise InvalidInputError("bigha_size_required", "areaUnit bigha requires bighasPerAcre")


def delete_user(user: User) -> None:
    """Delete user with the rows keyed by phone or id. Foreign keys cascade to all others."""
    db.session.execute(delete(OneTimeCode).where(OneTimeCode.phone == user.phone))
    delete_subject_counters(str(user.id))
    db.session.execute(delete(User).where(User.id == user.id))
