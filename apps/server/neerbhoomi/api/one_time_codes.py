"""The transactions around a one-time code, which sign-in and account deletion share."""

from neerbhoomi.accounts.codes import check_code, issue_code, withdraw_code
from neerbhoomi.accounts.models import CodePurpose
from neerbhoomi.api.client_address import get_client_address
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import UnavailableError
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.runtime import get_providers, get_settings


def send_code(phone: str, purpose: CodePurpose) -> None:
    issued = issue_code(get_settings(), phone, purpose, get_client_address())
    # The counters must not stay locked while the gateway answers.
    db.session.commit()
    try:
        get_providers().code_sender.send_code(phone, issued.code)
    except ProviderError as error:
        withdraw_code(issued)
        db.session.commit()
        raise UnavailableError("code_not_sent", "the message gateway refused the code") from error


def require_code(phone: str, purpose: CodePurpose, code: str) -> None:
    """Raise InvalidInputError unless code is valid. Its row stays locked until the next commit."""
    if error := check_code(get_settings(), phone, purpose, code):
        db.session.commit()
        raise error
