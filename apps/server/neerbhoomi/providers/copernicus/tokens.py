"""The download token."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

import requests
from pydantic import BaseModel, Field, SecretStr
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.copernicus.models import CopernicusToken
from neerbhoomi.providers.copernicus.transport import fetch_json
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError

CLIENT_ID = "cdse-public"
RENEWAL_MARGIN = timedelta(seconds=60)


class TokenReply(BaseModel):
    access_token: Annotated[str, Field(pattern=r"^[!-~]+$")]
    refresh_token: str | None = None
    expires_in: Annotated[int, Field(gt=0, le=31_536_000)]


@dataclass(frozen=True)
class TokenSource:
    token_url: str
    username: str
    password: SecretStr

    def get_token(self, rejected_token: str | None = None) -> str:
        """Return the shared token, renewed first if it is about to expire or is rejected_token."""
        with Session(db.engine) as session, session.begin():
            session.execute(select(func.pg_advisory_xact_lock(func.hashtext("copernicus_token"))))
            token = session.get(CopernicusToken, self.username)
            if (
                token is None
                or token.access_token == rejected_token
                or token.expires_at - RENEWAL_MARGIN <= get_current_time()
            ):
                token = session.merge(self._renew_token(token.refresh_token if token else None))
            return token.access_token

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
        return CopernicusToken(
            username=self.username,
            access_token=reply.access_token,
            refresh_token=reply.refresh_token,
            expires_at=get_current_time() + timedelta(seconds=reply.expires_in),
        )
