"""Users' text in the e-mail that members cause."""

from email import message_from_bytes, policy

import pytest
from pydantic import HttpUrl

from tests.support.device import get_error
from tests.support.members import invite


@pytest.fixture
def send_invitation(owner, guest, run_jobs, mail_sender):
    """A function that invites as `display_name`, and returns the message as it is received."""

    async def send(display_name=""):
        await owner.client.patch("/me", json={"displayName": display_name})
        await invite(owner, guest.email)
        await run_jobs()
        [message] = mail_sender.messages
        return message_from_bytes(bytes(message), policy=policy.default)

    return send


async def test_line_break_in_a_name_does_not_end_the_subject(send_invitation):
    message = await send_invitation("Site\r\nmanager")

    assert message["Subject"] == "Site manager invited you to Home on Newel"


async def test_encoded_word_in_a_name_adds_no_header(send_invitation):
    message = await send_invitation("=?utf-8?q?Site=0AReply-To:_other@example.com?=")

    assert "Reply-To" not in message


async def test_markup_in_a_name_is_text(send_invitation):
    message = await send_invitation("<b>Site manager</b>")

    assert "&lt;b&gt;Site manager&lt;/b&gt;" in message.get_body("html").get_content()


async def test_address_with_an_encoded_word_is_refused(owner):
    response = await invite(owner, "=?utf-8?q?other?=@example.com")

    assert get_error(response) == (422, "invalid_request")


async def test_link_uses_the_public_url(send_invitation, settings):
    settings.public_url = HttpUrl("https://api.newel.example")

    message = await send_invitation()

    assert "https://api.newel.example/invitations" in message.get_body("plain").get_content()
