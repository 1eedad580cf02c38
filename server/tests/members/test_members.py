from newel.members.models import Role
from tests.files.client import add_file, request_url
from tests.support.device import get_error
from tests.support.members import invite, join_home, list_members, remove_member, transfer_home


async def test_contractor_lists_only_themselves(owner, guest, accounts, project_id):
    await accounts.add_member(owner, Role.CONTRACTOR, project_id)
    await join_home(owner, guest, project_id)

    assert [member["email"] for member in await list_members(guest)] == [guest.email]


async def test_revocation_ends_access_on_the_next_request(owner, guest):
    member_id = await join_home(owner, guest)

    await remove_member(owner, member_id)

    assert get_error(await guest.pull()) == (404, "home_not_found")


async def test_member_can_leave(owner, guest, project_id):
    member_id = await join_home(owner, guest, project_id)

    await remove_member(guest, member_id)

    assert await guest.list_homes() == []


async def test_cohomeowner_cannot_revoke_the_owner(owner, guest):
    [owner_membership] = await list_members(owner)
    await join_home(owner, guest)

    assert get_error(await remove_member(guest, owner_membership["id"])) == (403, "forbidden")


async def test_revoked_member_can_be_invited_again(owner, guest):
    await remove_member(owner, await join_home(owner, guest))

    await join_home(owner, guest)

    assert (await guest.pull()).is_success


async def test_contractor_removed_from_one_of_two_projects_receives_nothing_of_it(
    owner, guest, project_id
):
    removed_project_id = await owner.create_row("project")
    phase_id = await owner.create_row("phase", projectId=removed_project_id)
    await join_home(owner, guest, project_id)
    member_id = await join_home(owner, guest, removed_project_id)
    await guest.create_row("dateProposal", projectId=removed_project_id, phaseId=phase_id)
    await guest.create_row("fileDoc", projectId=removed_project_id)

    await remove_member(owner, member_id)

    snapshot = (await guest.pull()).text
    assert project_id in snapshot
    assert removed_project_id not in snapshot


async def test_revocation_withdraws_pending_proposals(owner, guest, project_id):
    phase_id = await owner.create_row("phase", projectId=project_id)
    member_id = await join_home(owner, guest, project_id)
    proposal_id = await guest.create_row("dateProposal", projectId=project_id, phaseId=phase_id)

    await remove_member(owner, member_id)

    assert (await owner.get_row("dateProposal", proposal_id))["status"] == "withdrawn"


async def test_transfer_swaps_the_roles(owner, guest):
    await transfer_home(owner, await join_home(owner, guest))

    roles = {member["email"]: member["role"] for member in await list_members(owner)}
    assert roles == {guest.email: "owner", owner.email: "cohomeowner"}


async def test_plan_of_the_new_owner_governs_the_home(owner, guest):
    await transfer_home(owner, await join_home(owner, guest))

    assert not (await guest.get_capabilities())["canUseBudget"]


async def test_transferred_home_outlives_the_account_of_its_former_owner(
    owner, guest, project_id, run_jobs
):
    await transfer_home(owner, await join_home(owner, guest))

    await owner.client.delete("/me")
    await run_jobs()

    assert (await guest.get_capabilities())["canEdit"]
    assert [row["id"] for row in await guest.list_rows("project")] == [project_id]


async def test_files_stay_downloadable_after_the_former_owner_is_purged(owner, guest, run_jobs):
    _, storage_key = await add_file(owner)
    await transfer_home(owner, await join_home(owner, guest))

    await owner.client.delete("/me")
    await run_jobs()

    assert (await request_url(guest, storage_key)).status_code == 200


async def test_free_owner_keeps_editing_their_own_project_after_a_transfer(
    owner, accounts, project_id, clock
):
    clock.advance(days=1)
    new_owner = await accounts.create_owner("free")
    await new_owner.create_row("project")

    await transfer_home(owner, await join_home(owner, new_owner))

    homes = await new_owner.list_homes()
    assert [home["capabilities"]["readOnlyProjectIds"] for home in homes] == [[project_id], []]


async def test_home_is_not_transferred_to_a_contractor(owner, guest, project_id):
    response = await transfer_home(owner, await join_home(owner, guest, project_id))

    assert get_error(response) == (409, "not_a_cohomeowner")


async def test_home_is_not_transferred_to_an_invitee(owner, guest):
    invitation = (await invite(owner, guest.email)).json()

    assert get_error(await transfer_home(owner, invitation["id"])) == (409, "not_a_cohomeowner")
