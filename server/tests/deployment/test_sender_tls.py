from dataclasses import replace
from email.message import EmailMessage

import pytest

from dev.mail_sink import MailSink
from newel.adapters import smtp_mail_sender
from newel.adapters.smtp_mail_sender import SmtpMailSender
from newel.ports import MailDeliveryError
from tests.deployment.certificates import create_certificate
from tests.deployment.programs import HOST, find_free_port
from tests.deployment.relay import PASSWORD, USERNAME, start_relay


@pytest.fixture
def sink():
    return MailSink()


@pytest.fixture
def message():
    message = EmailMessage()
    message["From"], message["To"], message["Subject"] = "a@example.com", "b@example.com", "Hello"
    return message


@pytest.fixture(params=["starttls", "implicit_tls"])
async def sender(request, monkeypatch, tmp_path, sink):
    """A sender that trusts the certificate of a running relay."""
    port, certificate = find_free_port(), create_certificate(tmp_path)
    has_implicit_tls = request.param == "implicit_tls"
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate.path))
    if has_implicit_tls:
        # Only root may listen on port 465.
        monkeypatch.setattr(smtp_mail_sender, "IMPLICIT_TLS_PORT", port)
    server = await start_relay(sink, certificate, port, has_implicit_tls=has_implicit_tls)
    yield SmtpMailSender(HOST, port, USERNAME, PASSWORD)
    server.close()


async def test_message_arrives(sender, sink, message):
    await sender.send_message(message)

    assert [received.subject for received in sink.list_messages()] == ["Hello"]


async def test_untrusted_certificate_is_refused(sender, monkeypatch, message):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(MailDeliveryError):
        await sender.send_message(message)


async def test_wrong_password_is_a_delivery_error(sender, message):
    with pytest.raises(MailDeliveryError, match="SMTPAuthenticationError"):
        await replace(sender, password="wrong").send_message(message)
