"""The memberships that count: invited or active, and not tied to a deleted project."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from newel.errors import NotFoundError
from newel.members.models import Membership, MembershipStatus
from newel.projects.models import Project
from newel.transaction import Transaction


def select_current_memberships() -> SelectOfScalar[Membership]:
    return (
        select(Membership)
        .outerjoin(Project, col(Project.id) == Membership.project_id)
        .where(Membership.status != MembershipStatus.REVOKED, col(Project.deleted_at).is_(None))
        .order_by(col(Membership.created_at), col(Membership.invite_email))
    )


async def list_memberships(transaction: Transaction, home_id: UUID) -> list[Membership]:
    statement = select_current_memberships().where(Membership.home_id == home_id)
    return list(await transaction.session.exec(statement))


async def load_membership(transaction: Transaction, home_id: UUID, member_id: UUID) -> Membership:
    for membership in await list_memberships(transaction, home_id):
        if membership.id == member_id:
            return membership
    raise NotFoundError("member_not_found", f"member {member_id} was not found")
