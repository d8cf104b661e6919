"""Conversion of whatever fails in a call to a `call:error` event."""

import logging
import traceback
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from neerbhoomi.calls.channel import CallChannel
from neerbhoomi.infrastructure.database_connections import (
    DATABASE_OUTAGE_ERRORS,
    report_database_outage,
)
from neerbhoomi.infrastructure.errors import DomainError, InvalidInputError, UnavailableError
from neerbhoomi.infrastructure.schema import CamelModel
from neerbhoomi.providers.errors import ProviderError

logger = logging.getLogger(__name__)


def parse_payload[Payload: CamelModel](model: type[Payload], value: object) -> Payload:
    try:
        return model.model_validate(value)
    except ValidationError as error:
        raise InvalidInputError.from_validation_error(error) from None


@contextmanager
def report_failures(channel: CallChannel) -> Iterator[None]:
    """Tell the client about a failure in the block, and let the call go on."""
    try:
        yield
    except DomainError as error:
        channel.send_error(error)
    except ProviderError as error:
        logger.error("%s", error)
        channel.send_error(UnavailableError("recognition_failed", str(error)))
    except DATABASE_OUTAGE_ERRORS as error:
        channel.send_error(report_database_outage(error))
    except Exception as error:
        # Without the error's message, which can quote a transcript.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("call event failed with %s\n%s", type(error).__name__, stack)
        channel.send_error(DomainError("internal_server_error", "the event could not be handled"))
