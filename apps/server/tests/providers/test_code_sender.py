import asyncio
import socket
import threading
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from neerbhoomi.infrastructure.settings import Settings, SettingsError
from neerbhoomi.providers.code_sender import SmtpCodeSender
from neerbhoomi.providers.errors import ProviderError

PHONE = "+919876543210"


class Gateway:
    def __init__(self, port):
        self.port = port
        self.reply = "250 OK"
        self.quit_reply = "221 Bye"
        self.messages = []
        self.may_reply = threading.Event()
        self.may_reply.set()

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  aiosmtpd's hook name.
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await asyncio.to_thread(self.may_reply.wait)
        return self.reply

    async def handle_QUIT(self, server, session, envelope):  # noqa: N802
        return self.quit_reply


@pytest.fixture
def gateway():
    with socket.create_server(("127.0.0.1", 0)) as reserved_socket:
        gateway = Gateway(reserved_socket.getsockname()[1])
    controller = Controller(gateway, hostname="127.0.0.1", port=gateway.port, ready_timeout=30)
    controller.start()
    yield gateway
    gateway.may_reply.set()
    controller.stop()


def create_sender(port=25, scheme="smtp", **templates):
    return SmtpCodeSender(
        Settings(
            database_url="",
            secret_key="",
            smtp_url=f"{scheme}://127.0.0.1:{port}",
            sms_sender_address="codes@example.org",
            sms_recipient_template="{phone_digits}@sms.example.org",
            **templates,
        )
    )


def test_templates_fill_recipient_subject_and_body(gateway):
    sender = create_sender(
        gateway.port,
        sms_subject_template="{phone_national}",
        sms_body_template="to:{phone_e164}\ntext:आपका कोड {code}",
    )

    sender.send_code(PHONE, "012345")

    (message,) = gateway.messages
    assert (message["To"], message["Subject"], message.get_content().splitlines()) == (
        "919876543210@sms.example.org",
        "9876543210",
        ["to:+919876543210", "text:आपका कोड 012345"],
    )


def test_long_ascii_line_is_sent_unchanged(gateway):
    create_sender(gateway.port, sms_body_template="{code}" + " text" * 30).send_code(
        PHONE, "012345"
    )

    assert gateway.messages[0].get_payload().strip() == "012345" + " text" * 30


def test_refusal_does_not_quote_the_recipient(gateway):
    gateway.reply = "550 919876543210 is unknown"

    with pytest.raises(ProviderError, match=r"^SMTP delivery failed with SMTPDataError 550$"):
        create_sender(gateway.port).send_code(PHONE, "012345")


def test_failure_on_quit_is_ignored(gateway):
    gateway.quit_reply = "500 Error"

    create_sender(gateway.port).send_code(PHONE, "012345")

    assert len(gateway.messages) == 1


def test_unacknowledged_message_counts_as_sent_at_deadline(gateway, monkeypatch):
    monkeypatch.setattr("neerbhoomi.providers.code_sender.TIMEOUT_SECONDS", 2)
    gateway.may_reply.clear()

    create_sender(gateway.port).send_code(PHONE, "012345")

    assert len(gateway.messages) == 1


def test_starttls_does_not_fall_back_to_plain_text(gateway):
    with pytest.raises(ProviderError, match="SMTPNotSupportedError"):
        create_sender(gateway.port, "smtp+starttls").send_code(PHONE, "012345")


@pytest.mark.parametrize(
    "options",
    [
        {"scheme": "http"},
        {"sms_body_template": "No code"},
        {"sms_body_template": "{code} {unknown}"},
        {"sms_subject_template": "two\nlines"},
    ],
)
def test_invalid_setting_is_refused_at_start(options):
    with pytest.raises(SettingsError):
        create_sender(**options)


@pytest.mark.parametrize("reply", ["451 Too many messages", "<html>"], ids=["limit", "nonsense"])
def test_unusable_reply_raises_provider_error(gateway, reply):
    gateway.reply = reply

    with pytest.raises(ProviderError):
        create_sender(gateway.port).send_code(PHONE, "123456")


@pytest.mark.parametrize("is_listening", [False, True], ids=["down", "silent"])
def test_missing_reply_raises_provider_error(monkeypatch, is_listening):
    monkeypatch.setattr("neerbhoomi.providers.code_sender.TIMEOUT_SECONDS", 0.01)
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if is_listening:
            listener.listen()

        with pytest.raises(ProviderError):
            create_sender(listener.getsockname()[1]).send_code(PHONE, "123456")
