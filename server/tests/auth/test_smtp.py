import asyncio
from email import message_from_bytes

import pytest
import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from dosefolio.auth.senders import CodeDeliveryError
from dosefolio.auth.smtp import SmtpCodeSender, SmtpSettings
from tests.tls import create_server_context


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
def send_code(ca_bundle, mailbox):
    """Send one code to a local SMTP server that is created with `server_options`."""

    async def send_to_local_server(server_options, implicit_tls_context=None, **overrides):
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(mailbox, hostname="localhost", **server_options),
            host="127.0.0.1",
            port=0,
            ssl=implicit_tls_context,
        )
        async with server:
            host, port = server.sockets[0].getsockname()
            settings = SmtpSettings(
                host=host,
                port=port,
                ca_bundle=ca_bundle,
                from_address="codes@example.com",
                **overrides,
            )
            await SmtpCodeSender(settings).send_code("user@example.com", "042917")

    return lambda *arguments, **options: asyncio.run(send_to_local_server(*arguments, **options))


def test_sends_the_code_over_starttls(send_code, mailbox):
    send_code({"tls_context": create_server_context(), "require_starttls": True})

    [envelope] = mailbox.envelopes
    assert envelope.rcpt_tos == ["user@example.com"]
    assert message_from_bytes(envelope.content)["Subject"] == "042917 is your Dosefolio code"


def test_sends_the_code_over_implicit_tls(send_code, mailbox):
    send_code({}, implicit_tls_context=create_server_context(), tls_mode="implicit")

    assert len(mailbox.envelopes) == 1


def test_authenticates_with_the_configured_credentials(send_code):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    server_options = {"tls_context": create_server_context(), "authenticator": record_login}
    send_code(server_options, username="mailer", password="test-password")

    assert logins == [(b"mailer", b"test-password")]


def test_refuses_a_server_without_tls(send_code, mailbox):
    with pytest.raises(CodeDeliveryError):
        send_code({})

    assert mailbox.envelopes == []


def test_refuses_an_untrusted_certificate(send_code, mailbox):
    with pytest.raises(CodeDeliveryError):
        send_code({"tls_context": create_server_context(trustme.CA())})

    assert mailbox.envelopes == []


def test_error_omits_the_recipient_that_the_server_quotes(send_code, mailbox):
    mailbox.reply = "550 user@example.com is unknown"

    with pytest.raises(CodeDeliveryError, match=r"^SMTP failed with SMTPDataError$"):
        send_code({"tls_context": create_server_context()})
