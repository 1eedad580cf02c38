import pytest

from dev.mail_sink import MailSink
from newel.adapters.smtp_mail_sender import SmtpMailSender
from newel.mail.composition import compose_message
from newel.ports import MailDeliveryError

RECIPIENT = "owner@example.com"


@pytest.fixture
def sink():
    return MailSink()


@pytest.fixture
async def sink_port(sink):
    async with await sink.start_server(0) as server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture
def message(context):
    return compose_message(context, "sign_in_code", RECIPIENT, code="123456", lifetime_minutes=10)


async def test_sign_in_code_arrives_over_smtp(sink, sink_port, message):
    await SmtpMailSender("127.0.0.1", sink_port, is_tls_required=False).send_message(message)

    assert sink.find_sign_in_code(RECIPIENT) == "123456"


async def test_server_without_tls_is_refused_by_default(sink_port, message):
    with pytest.raises(MailDeliveryError):
        await SmtpMailSender("127.0.0.1", sink_port).send_message(message)
