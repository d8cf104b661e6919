"""Delivery of one-time codes through the operator's email-to-message gateway."""

import logging
import smtplib
import ssl
import time
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import ExitStack
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import phonenumbers

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.infrastructure.settings import Settings, SettingsError, require_setting
from neerbhoomi.providers.errors import ProviderError, count_provider_errors

DEFAULT_PORT_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}
# Below the app's 10-second timeout, so that the farmer gets our error.
TIMEOUT_SECONDS = 8
SOCKET_TIMEOUT_SECONDS = 30

logger = logging.getLogger(__name__)


class CodeSender(Protocol):
    def send_code(self, phone: str, code: str) -> None:
        """Send code to the E.164 number phone, or raise ProviderError."""

    def verify_login(self) -> None:
        """Log in to the gateway and send nothing, or raise ProviderError."""


def describe_failure(error: OSError) -> str:
    """Name the error and its reply code. The gateway's own text can quote the recipient."""
    reason = f"SMTP delivery failed with {type(error).__name__}"
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{reason} {error.smtp_code}"
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return " ".join([reason, *(str(code) for code, _ in error.recipients.values())])
    return reason


class SmtpCodeSender:
    def __init__(self, settings: Settings) -> None:
        self._url = urlsplit(require_setting(settings.smtp_url, "SMTP_URL").get_secret_value())
        if self._url.scheme not in DEFAULT_PORT_BY_SCHEME or not self._url.hostname:
            raise SettingsError("SMTP_URL must start with smtp://, smtp+starttls:// or smtps://")
        self._host = self._url.hostname
        self._port = self._url.port or DEFAULT_PORT_BY_SCHEME[self._url.scheme]
        self._sender_address = require_setting(settings.sms_sender_address, "SMS_SENDER_ADDRESS")
        self._templates = (
            require_setting(settings.sms_recipient_template, "SMS_RECIPIENT_TEMPLATE"),
            settings.sms_subject_template,
            settings.sms_body_template,
        )
        self._validate_templates()

    @count_provider_errors(ProviderName.SMTP)
    def send_code(self, phone: str, code: str) -> None:
        message = self._build_message(phone, code)
        deadline = time.monotonic() + TIMEOUT_SECONDS
        # A socket's timeout applies to each read, so only a second thread can keep a deadline.
        executor = ThreadPoolExecutor(max_workers=1)
        connections = ExitStack()
        try:
            connection = executor.submit(self._open_session, connections).result(TIMEOUT_SECONDS)
            submission = executor.submit(connection.send_message, message)
            # A gateway that has not answered by now usually delivers, so its code must stay valid.
            if wait([submission], deadline - time.monotonic()).done:
                submission.result()
            else:
                logger.warning("SMTP delivery is unconfirmed after %s seconds", TIMEOUT_SECONDS)
        except OSError as error:
            reason = describe_failure(error)
            logger.error(reason)
            raise ProviderError(reason) from None
        finally:
            # QUIT follows the submission, and its outcome says nothing about the message.
            executor.submit(connections.close)
            executor.shutdown(wait=False)

    def verify_login(self) -> None:
        try:
            with ExitStack() as connections:
                self._open_session(connections)
        except OSError as error:
            raise ProviderError(describe_failure(error)) from None

    def _open_session(self, connections: ExitStack) -> smtplib.SMTP:
        connection = connections.enter_context(self._connect())
        if self._url.scheme == "smtp+starttls":
            connection.starttls(context=ssl.create_default_context())
        connection.ehlo_or_helo_if_needed()
        if self._url.username:
            connection.login(unquote(self._url.username), unquote(self._url.password or ""))
        return connection

    def _connect(self) -> smtplib.SMTP:
        if self._url.scheme == "smtps":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self._host, self._port, timeout=SOCKET_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self._host, self._port, timeout=SOCKET_TIMEOUT_SECONDS)

    def _build_message(self, phone: str, code: str) -> EmailMessage:
        placeholders = {
            "code": code,
            "phone_e164": phone,
            "phone_digits": phone.removeprefix("+"),
            "phone_national": phonenumbers.national_significant_number(phonenumbers.parse(phone)),
        }
        recipient, subject, body = (template.format(**placeholders) for template in self._templates)
        sender_domain = parseaddr(self._sender_address)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._sender_address
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        # Gateways compare the text with a registered template, so lines must not be wrapped.
        message.set_content(body, cte="7bit" if body.isascii() else "base64")
        return message

    def _validate_templates(self) -> None:
        if not any("{code}" in template for template in self._templates):
            raise SettingsError("SMS_BODY_TEMPLATE must contain {code}")
        try:
            self._build_message("+919876543210", "000000")
        except (LookupError, ValueError) as error:
            raise SettingsError(f"an SMS_*_TEMPLATE setting is invalid: {error!r}") from None
