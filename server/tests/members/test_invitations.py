from newel.members.invitations import MAX_INVITATIONS_PER_RECIPIENT, MAX_INVITATIONS_PER_SENDER
from newel.members.models import Role
from tests.support.accounts import create_email
from tests.support.device import get_error
from tests.support.homes import fill_home
from tests.support.members import (
    answer_invitation,
    invite,
    join_home,
    list_invitations,
    list_members,
    remove_member,
    resend_invitation,
)


async def test_invitation_is_mailed_with_the_app_link(owner, run_jobs, mail_sender):
    email = create_email()

    await invite(owner, email)
    await run_jobs()

    [message] = mail_sender.messages
    assert message["To"] == email
    assert "https://localhost/invitations" in message.get_body("plain").get_content()


async def test_invitation_is_mailed_once_the_mail_server_is_back(
    owner, context, run_jobs, mail_sender
):
    email = create_email()
    mail_sender.is_available = False
    await invite(owner, email)
    await run_jobs()

    mail_sender.is_available = True
    await context.redis.enqueue_job("retry_member_mail", _queue_name=context.job_queue_name)
    await run_jobs()

    assert [message["To"] for message in mail_sender.messages].count(email) == 1


async def test_link_opens_a_page_without_the_app(client):
    assert "newel://invitations" in (await client.get("/invitations")).text


async def test_apple_association_claims_the_link(client):
    association = (await client.get("/.well-known/apple-app-site-association")).json()

    assert association["applinks"]["details"][0]["components"] == [{"/": "/invitations*"}]


async def test_address_is_matched_without_regard_to_case(owner, guest, project_id):
    await invite(owner, guest.email.upper(), project_id)

    [invitation] = await list_invitations(guest)

    assert (invitation["homeName"], invitation["projectName"]) == ("Home", "Kitchen remodel")


async def test_new_cohomeowner_receives_the_whole_history(owner, guest, context):
    await fill_home(context, owner.home_id)

    await join_home(owner, guest)

    assert (await guest.pull()).json()["rows"] == (await owner.pull()).json()["rows"]


async def test_declined_invitation_is_removed(owner, guest):
    invitation = (await invite(owner, guest.email)).json()

    await answer_invitation(guest, invitation["id"], "decline")

    assert [member["role"] for member in await list_members(owner)] == ["owner"]


async def test_invitation_expires_after_14_days(owner, guest, clock):
    invitation = (await invite(owner, guest.email)).json()

    clock.advance(days=14)

    response = await answer_invitation(guest, invitation["id"], "accept")
    assert get_error(response) == (404, "invitation_not_found")


async def test_resending_renews_an_expired_invitation(owner, guest, clock):
    invitation = (await invite(owner, guest.email)).json()
    clock.advance(days=15)

    await resend_invitation(owner, invitation["id"])

    assert len(await list_invitations(guest)) == 1


async def test_cancelled_invitation_cannot_be_accepted(owner, guest):
    invitation = (await invite(owner, guest.email)).json()

    await remove_member(owner, invitation["id"])

    assert (await answer_invitation(guest, invitation["id"], "accept")).status_code == 404


async def test_repeated_invitation_stays_one(owner, guest):
    await invite(owner, guest.email)
    await invite(owner, guest.email)

    assert len(await list_invitations(guest)) == 1


async def test_homeowner_cannot_be_invited_as_a_contractor(owner, project_id):
    assert get_error(await invite(owner, owner.email, project_id)) == (409, "already_member")


async def test_contractor_needs_a_project(owner):
    body = {"email": create_email(), "role": "contractor"}

    response = await owner.client.post(f"/homes/{owner.home_id}/members", json=body)

    assert response.status_code == 422


async def test_nobody_is_invited_as_the_owner(owner):
    body = {"email": create_email(), "role": "owner"}

    response = await owner.client.post(f"/homes/{owner.home_id}/members", json=body)

    assert response.status_code == 422


async def test_project_of_another_home_is_refused(owner, free_owner):
    response = await invite(owner, create_email(), await free_owner.create_row("project"))

    assert get_error(response) == (404, "project_not_found")


async def test_contractor_who_becomes_a_cohomeowner_keeps_one_role(owner, guest, project_id):
    await join_home(owner, guest, project_id)

    await join_home(owner, guest)

    roles = [member["role"] for member in await list_members(owner)]
    assert sorted(roles) == [Role.COHOMEOWNER, Role.OWNER]


async def test_sender_is_rate_limited(owner):
    for _ in range(MAX_INVITATIONS_PER_SENDER):
        (await invite(owner, create_email())).raise_for_status()

    assert get_error(await invite(owner, create_email())) == (429, "too_many_invitations")


async def test_mail_to_one_address_is_limited_for_an_hour(owner, guest, clock):
    for _ in range(MAX_INVITATIONS_PER_RECIPIENT):
        (await invite(owner, guest.email)).raise_for_status()
    assert (await invite(owner, guest.email)).status_code == 429

    clock.advance(hours=1)

    assert (await invite(owner, guest.email)).is_success
