"""The download token."""

import logging
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

import requests
from pydantic import BaseModel, Field, SecretStr
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import GLOBAL_SUBJECT, RateLimitCounter
from neerbhoomi.providers.copernicus.models import CopernicusToken
from neerbhoomi.providers.copernicus.transport import fetch_json
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.validation import NoneIfInvalid

CLIENT_ID = "cdse-public"
RENEWAL_MARGIN = timedelta(seconds=60)
DOCUMENTED_LIFETIME_SECONDS = 600
# All workers together make one failed login in this time, since many could lock the account.
LOGIN_PAUSE_SECONDS = 600
FAILED_LOGIN_KEY = {"subject": GLOBAL_SUBJECT, "name": "copernicus_failed_logins"}

logger = logging.getLogger(__name__)


class LoginPausedError(ProviderRateLimitError):
    """The last login failed, which says nothing about the product that needed the token."""


class TokenReply(BaseModel):
    access_token: Annotated[str, Field(pattern=r"^[!-~]+$")]
    refresh_token: NoneIfInvalid[str] = None
    expires_in: NoneIfInvalid[Annotated[int, Field(gt=0, le=31_536_000)]] = None


def reset_login() -> None:
    """Delete the stored token and pause, so that the next download logs in with the password."""
    db.session.execute(delete(CopernicusToken))
    db.session.execute(delete(RateLimitCounter).filter_by(**FAILED_LOGIN_KEY))


@dataclass(frozen=True)
class TokenSource:
    token_url: str
    username: str
    password: SecretStr

    def get_token(self, rejected_token: str | None = None) -> str:
        """Return the shared token, renewed first if it is about to expire or is rejected_token."""
        with Session(db.engine) as session, session.begin():
            session.execute(select(func.pg_advisory_xact_lock(func.hashtext("copernicus_token"))))
            now = get_current_time()
            token = session.get(CopernicusToken, self.username)
            if (
                token
                and token.access_token != rejected_token
                and token.expires_at - RENEWAL_MARGIN > now
            ):
                return token.access_token
            pause = session.get(RateLimitCounter, FAILED_LOGIN_KEY)
            if pause and pause.expires_at > now:
                delay_seconds = (pause.expires_at - now).total_seconds()
                raise LoginPausedError("the last Copernicus login failed", delay_seconds)
            try:
                return session.merge(
                    self._renew_token(token.refresh_token if token else None)
                ).access_token
            except ProviderError as error:
                failure = self._pause_logins(session, error)
        # Raised outside the transaction, so that the pause is committed.
        raise failure

    def _pause_logins(self, session: Session, error: ProviderError) -> LoginPausedError:
        delay_seconds: float = LOGIN_PAUSE_SECONDS
        if isinstance(error, ProviderRateLimitError):
            delay_seconds = error.retry_after_seconds
        expires_at = get_current_time() + timedelta(seconds=delay_seconds)
        session.merge(RateLimitCounter(**FAILED_LOGIN_KEY, used_count=1, expires_at=expires_at))
        logger.error(
            "Copernicus login failed, pausing downloads for %d s: %s", delay_seconds, error
        )
        return LoginPausedError(f"Copernicus login failed: {error}", delay_seconds)

    def _renew_token(self, refresh_token: str | None) -> CopernicusToken:
        if refresh_token is None:
            password = self.password.get_secret_value()
            return self._request_token("password", username=self.username, password=password)
        try:
            return self._request_token("refresh_token", refresh_token=refresh_token)
        except ProviderRateLimitError:
            raise
        except ProviderError:
            return self._renew_token(refresh_token=None)

    def _request_token(self, grant_type: str, **credentials: str) -> CopernicusToken:
        form = {"client_id": CLIENT_ID, "grant_type": grant_type, **credentials}
        reply = fetch_json(requests.Request("POST", self.token_url, data=form), TokenReply)
        lifetime = timedelta(seconds=reply.expires_in or DOCUMENTED_LIFETIME_SECONDS)
        return CopernicusToken(
            username=self.username,
            access_token=reply.access_token,
            refresh_token=reply.refresh_token,
            expires_at=get_current_time() + lifetime,
        )
