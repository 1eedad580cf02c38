import asyncio

import pytest

from newel.members.models import Role
from tests.support.changes import build_create, build_deletion, build_update
from tests.support.device import get_error
from tests.support.members import approve_proposal, decide_proposal, get_head_revision


@pytest.fixture
async def project_id(owner):
    return await owner.create_row("project")


@pytest.fixture
async def phase_id(owner, project_id):
    return await owner.create_row("phase", projectId=project_id, name="Flooring")


@pytest.fixture
async def contractor(owner, accounts, project_id):
    return await accounts.add_member(owner, Role.CONTRACTOR, project_id)


@pytest.fixture
async def proposal_id(contractor, project_id, phase_id):
    return await contractor.create_row("dateProposal", projectId=project_id, phaseId=phase_id)


async def test_proposal_changes_no_phase(owner, phase_id, proposal_id):
    phase = await owner.get_row("phase", phase_id)

    assert phase["revision"] < (await owner.get_row("dateProposal", proposal_id))["revision"]


@pytest.mark.parametrize("new_end", ["2027-02-28", "2028-03-01"])
async def test_impossible_duration_is_refused(contractor, project_id, phase_id, new_end):
    change = build_create("dateProposal", projectId=project_id, phaseId=phase_id, newEnd=new_end)

    assert get_error(await contractor.push(change)) == (422, "invalid_request")


async def test_phase_must_belong_to_the_project(owner, accounts, contractor, phase_id):
    other_project_id = await owner.create_row("project")
    await accounts.add_member(owner, Role.CONTRACTOR, other_project_id, member=contractor)

    change = build_create("dateProposal", projectId=other_project_id, phaseId=phase_id)

    assert get_error(await contractor.push(change)) == (422, "invalid_reference")


async def test_approval_writes_the_dates_and_the_status_as_one_revision(owner, proposal_id):
    response = await approve_proposal(
        owner, proposal_id, projectStartDate="2027-03-01", durationDays=5
    )

    [project], [phase], [proposal] = map(
        response.json()["rows"].get, ("project", "phase", "dateProposal")
    )
    assert (project["startDate"], phase["durationDays"]) == ("2027-03-01", 5)
    assert proposal["status"] == "approved"
    assert project["revision"] == phase["revision"] == proposal["revision"]


async def test_rejection_changes_no_phase(owner, phase_id, proposal_id):
    phase_before = await owner.get_row("phase", phase_id)

    (await decide_proposal(owner, proposal_id, "reject")).raise_for_status()

    assert await owner.get_row("phase", phase_id) == phase_before


async def test_approval_computed_from_an_older_schedule_is_refused(owner, project_id, proposal_id):
    other_phase_id = await owner.create_row("phase", projectId=project_id)
    revision = await get_head_revision(owner)
    await owner.push(build_deletion("phase", other_phase_id))

    response = await decide_proposal(owner, proposal_id, "approve", baseRevision=revision)

    assert get_error(response) == (409, "schedule_changed")


async def test_edit_outside_the_schedule_does_not_block_approval(owner, project_id, proposal_id):
    revision = await get_head_revision(owner)
    await owner.create_row("item", projectId=project_id)

    response = await decide_proposal(owner, proposal_id, "approve", baseRevision=revision)

    assert response.is_success


async def test_one_of_two_concurrent_decisions_applies(owner, accounts, phase_id, proposal_id):
    cohomeowner = await accounts.add_member(owner, Role.COHOMEOWNER)
    revision = await get_head_revision(owner)

    approval, rejection = await asyncio.gather(
        decide_proposal(owner, proposal_id, "approve", baseRevision=revision, durationDays=9),
        decide_proposal(cohomeowner, proposal_id, "reject"),
    )

    assert {get_error(approval), get_error(rejection)} == {
        (200, None),
        (409, "proposal_not_pending"),
    }
    status = (await owner.get_row("dateProposal", proposal_id))["status"]
    duration_days = (await owner.get_row("phase", phase_id))["durationDays"]
    assert (status, duration_days) == (("approved", 9) if approval.is_success else ("rejected", 3))


async def test_contractor_cannot_approve(contractor, proposal_id):
    assert get_error(await approve_proposal(contractor, proposal_id)) == (403, "forbidden")


async def test_contractor_cannot_change_a_phase(contractor, phase_id):
    response = await contractor.push(build_update("phase", phase_id, durationDays=9))

    assert get_error(response) == (403, "forbidden")


async def test_withdrawn_proposal_cannot_be_approved(owner, contractor, proposal_id):
    await decide_proposal(contractor, proposal_id, "withdraw")

    assert get_error(await approve_proposal(owner, proposal_id)) == (409, "proposal_not_pending")


async def test_another_contractor_cannot_withdraw(owner, accounts, project_id, proposal_id):
    other_contractor = await accounts.add_member(owner, Role.CONTRACTOR, project_id)

    response = await decide_proposal(other_contractor, proposal_id, "withdraw")

    assert get_error(response) == (404, "proposal_not_found")


async def test_proposal_of_another_home_cannot_be_decided(free_owner, proposal_id):
    response = await decide_proposal(free_owner, proposal_id, "reject")

    assert get_error(response) == (404, "proposal_not_found")


@pytest.mark.parametrize(("action", "status"), [("approve", "approved"), ("reject", "rejected")])
async def test_decision_is_mailed_to_the_contractor(
    owner, contractor, proposal_id, run_jobs, mail_sender, action, status
):
    await decide_proposal(owner, proposal_id, action, baseRevision=await get_head_revision(owner))
    await run_jobs()

    [message] = mail_sender.messages
    assert message["To"] == contractor.email
    assert message["Subject"] == f"Your dates for Flooring were {status}"


async def test_new_proposal_is_pushed_to_the_homeowners(
    owner, contractor, project_id, phase_id, run_jobs, push_sender
):
    await owner.client.put("/push-token", json={"token": owner.email, "mutedCategories": []})

    await contractor.create_row("dateProposal", projectId=project_id, phaseId=phase_id)
    await run_jobs()

    [(_, message)] = push_sender.deliveries
    assert message.title == "New dates proposed for Flooring"
