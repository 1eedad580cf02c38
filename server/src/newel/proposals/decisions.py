"""Ends pending proposals. The caller holds the home's lock, so one decision wins a race."""

from uuid import UUID

from sqlmodel import col, func, select

from newel.access.guards import require_editable_project, require_homeowner
from newel.access.home_access import HomeAccess
from newel.access.reads import can_read_row
from newel.access.writes import require_writable_home
from newel.errors import ConflictError, ForbiddenError, NotFoundError
from newel.projects.entities import PHASE, PROJECT
from newel.projects.models import Phase, Project
from newel.proposals.entities import DATE_PROPOSAL
from newel.proposals.models import DateProposal, ProposalStatus
from newel.proposals.schemas import ProposalApproval
from newel.sync.changes import Actor, ActorSource, Change, MergeResult, update_row
from newel.sync.merge import write_changes
from newel.transaction import Transaction


async def approve_proposal(
    transaction: Transaction, access: HomeAccess, proposal_id: UUID, approval: ProposalApproval
) -> MergeResult:
    proposal = await _load_for_decision(transaction, access, proposal_id)
    await _check_schedule_unchanged(transaction, proposal, approval.base_revision)
    changes = _build_schedule_changes(proposal, approval)
    return await _write_status(transaction, access, proposal, ProposalStatus.APPROVED, *changes)


async def reject_proposal(
    transaction: Transaction, access: HomeAccess, proposal_id: UUID
) -> MergeResult:
    proposal = await _load_for_decision(transaction, access, proposal_id)
    return await _write_status(transaction, access, proposal, ProposalStatus.REJECTED)


async def withdraw_proposal(
    transaction: Transaction, access: HomeAccess, proposal_id: UUID
) -> MergeResult:
    proposal = await _load_proposal(transaction, access, proposal_id)
    if proposal.proposer_id != access.user_id:
        raise ForbiddenError("forbidden", f"only its proposer may withdraw proposal {proposal_id}")
    require_writable_home(access)
    _check_pending(proposal)
    return await _write_status(transaction, access, proposal, ProposalStatus.WITHDRAWN)


async def withdraw_all_proposals(
    transaction: Transaction, home_id: UUID, project_id: UUID, proposer_id: UUID
) -> None:
    statement = select(col(DateProposal.id)).where(
        DateProposal.project_id == project_id,
        DateProposal.proposer_id == proposer_id,
        DateProposal.status == ProposalStatus.PENDING,
    )
    changes = [
        update_row(DATE_PROPOSAL, proposal_id, status=ProposalStatus.WITHDRAWN)
        for proposal_id in await transaction.session.exec(statement)
    ]
    await write_changes(transaction, home_id, changes, Actor(ActorSource.SERVER))


async def _load_proposal(
    transaction: Transaction, access: HomeAccess, proposal_id: UUID
) -> DateProposal:
    proposal = await transaction.session.get(DateProposal, proposal_id)
    if (
        proposal is None
        or proposal.home_id != access.home_id
        or not can_read_row(access, DATE_PROPOSAL, proposal.model_dump())
    ):
        raise NotFoundError("proposal_not_found", f"proposal {proposal_id} was not found")
    return proposal


async def _load_for_decision(
    transaction: Transaction, access: HomeAccess, proposal_id: UUID
) -> DateProposal:
    require_homeowner(access)
    proposal = await _load_proposal(transaction, access, proposal_id)
    require_editable_project(access, proposal.project_id)
    _check_pending(proposal)
    return proposal


def _check_pending(proposal: DateProposal) -> None:
    if proposal.status != ProposalStatus.PENDING:
        raise ConflictError(
            "proposal_not_pending", f"proposal {proposal.id} is already {proposal.status}"
        )


async def _check_schedule_unchanged(
    transaction: Transaction, proposal: DateProposal, base_revision: int
) -> None:
    project = await transaction.session.get_one(Project, proposal.project_id)
    phase = await transaction.session.get_one(Phase, proposal.phase_id)
    # Deleted phases count too, because deleting one moves the phases after it.
    statement = select(func.max(Phase.revision)).where(Phase.project_id == project.id)
    schedule_revision = max(project.revision, (await transaction.session.exec(statement)).one())
    if schedule_revision > base_revision or project.deleted_at or phase.deleted_at:
        raise ConflictError(
            "schedule_changed",
            f"the schedule of project {project.id} differs from revision {base_revision}",
        )


def _build_schedule_changes(proposal: DateProposal, approval: ProposalApproval) -> list[Change]:
    phase_values = approval.model_dump(include={"lag_days", "duration_days"}, exclude_none=True)
    changes = [update_row(PHASE, proposal.phase_id, **phase_values)]
    if start_date := approval.project_start_date:
        changes.append(update_row(PROJECT, proposal.project_id, start_date=start_date))
    return changes


async def _write_status(
    transaction: Transaction,
    access: HomeAccess,
    proposal: DateProposal,
    status: ProposalStatus,
    *schedule_changes: Change,
) -> MergeResult:
    changes = [*schedule_changes, update_row(DATE_PROPOSAL, proposal.id, status=status)]
    # The actor carries no access, because the sync policy lets no member write `status`.
    actor = Actor(ActorSource.APP, access.user_id)
    return await write_changes(transaction, access.home_id, changes, actor)
