"""Tells the homeowners of a new proposal, and its proposer of the decision."""

from datetime import date

from newel.members.mail import enqueue_mail
from newel.ports import PushMessage
from newel.projects.models import Phase, Project
from newel.proposals.entities import DATE_PROPOSAL
from newel.proposals.models import ProposalStatus
from newel.push.models import NotificationCategory
from newel.push.service import list_homeowner_ids, push_to_users
from newel.sync.changes import MergeResult, Observer
from newel.sync.entity import Row
from newel.transaction import Transaction
from newel.users.models import User

_DECISIONS = (ProposalStatus.APPROVED, ProposalStatus.REJECTED)


async def announce_proposals(transaction: Transaction, result: MergeResult) -> None:
    for write in result.writes:
        if write.entity is not DATE_PROPOSAL:
            continue
        if write.old is None:
            await _notify_homeowners(transaction, write.new)
        elif "status" in write.changed_fields and write.new["status"] in _DECISIONS:
            await _notify_proposer(transaction, write.new)


async def _notify_homeowners(transaction: Transaction, proposal: Row) -> None:
    phase = await transaction.session.get_one(Phase, proposal["phase_id"])
    title = f"New dates proposed for {phase.name}"
    message = _build_push_message(proposal, title, f"proposals/{proposal['id']}")
    homeowner_ids = await list_homeowner_ids(transaction, proposal["home_id"])
    push_to_users(transaction, homeowner_ids, NotificationCategory.SCHEDULE, message)


async def _notify_proposer(transaction: Transaction, proposal: Row) -> None:
    session = transaction.session
    proposer = proposal["proposer_id"] and await session.get(User, proposal["proposer_id"])
    if not proposer or proposer.deleted_at:
        return
    phase = await session.get_one(Phase, proposal["phase_id"])
    project = await session.get_one(Project, proposal["project_id"])
    enqueue_mail(
        transaction,
        proposer.id,
        proposer.email,
        "proposal_decision",
        status=proposal["status"],
        phase_name=phase.name,
        project_name=project.name,
        dates=_format_date_range(proposal),
    )
    title = f"Your dates for {phase.name} were {proposal['status']}"
    message = _build_push_message(proposal, title, f"portal/{project.id}")
    push_to_users(transaction, [proposer.id], NotificationCategory.SCHEDULE, message)


def _build_push_message(proposal: Row, title: str, path: str) -> PushMessage:
    data = {
        "id": f"{proposal['id']}:{proposal['status']}",
        "link": f"newel://{path}?homeId={proposal['home_id']}",
    }
    return PushMessage(title, _format_date_range(proposal), data)


def _format_date_range(proposal: Row) -> str:
    days: list[date] = sorted({proposal["new_start"], proposal["new_end"]})
    return " to ".join(f"{day:%B} {day.day}, {day.year}" for day in days)


OBSERVERS: list[Observer] = [announce_proposals]
