"""The invitations that are addressed to a user. Signing in with the address proves the claim."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.sql.expression import SelectOfScalar

from newel.errors import NotFoundError
from newel.homes.models import Home
from newel.members.models import Membership, MembershipStatus, Role
from newel.members.queries import list_memberships, select_current_memberships
from newel.members.schemas import ReceivedInvitation
from newel.members.service import announce_membership, end_membership
from newel.projects.models import Project
from newel.sync.head import lock_head
from newel.transaction import Transaction
from newel.users.models import User


async def list_invitations(transaction: Transaction, user: User) -> list[ReceivedInvitation]:
    invitations = (await transaction.session.exec(_select_invitations(transaction, user))).all()
    return [await _describe_invitation(transaction, invitation) for invitation in invitations]


async def accept_invitation(transaction: Transaction, user: User, invitation_id: UUID) -> None:
    invitation = await _lock_invitation(transaction, user, invitation_id)
    if invitation.role == Role.COHOMEOWNER:
        # Otherwise revoking the co-homeowner would leave them a contractor's access.
        for membership in await list_memberships(transaction, invitation.home_id):
            if membership.invite_email == user.email and membership.role == Role.CONTRACTOR:
                await end_membership(transaction, membership)
    invitation.user_id = user.id
    invitation.status = MembershipStatus.ACTIVE
    invitation.expires_at = None
    await announce_membership(transaction, invitation)


async def decline_invitation(transaction: Transaction, user: User, invitation_id: UUID) -> None:
    await end_membership(transaction, await _lock_invitation(transaction, user, invitation_id))


def _select_invitations(transaction: Transaction, user: User) -> SelectOfScalar[Membership]:
    return (
        select_current_memberships()
        .join(Home, col(Home.id) == Membership.home_id)
        .where(
            Membership.invite_email == user.email,
            Membership.status == MembershipStatus.INVITED,
            col(Membership.expires_at) > transaction.now,
            col(Home.closes_at).is_(None),
        )
    )


async def _lock_invitation(transaction: Transaction, user: User, invitation_id: UUID) -> Membership:
    statement = _select_invitations(transaction, user).where(Membership.id == invitation_id)
    if invitation := (await transaction.session.exec(statement)).first():
        await lock_head(transaction, invitation.home_id)
        # It may have been cancelled or answered while this request waited for the lock.
        invitation = (await transaction.session.exec(statement)).first()
    if invitation is None:
        raise NotFoundError(
            "invitation_not_found", f"invitation {invitation_id} was not found or has expired"
        )
    return invitation


async def _describe_invitation(
    transaction: Transaction, invitation: Membership
) -> ReceivedInvitation:
    session = transaction.session
    home = await session.get_one(Home, invitation.home_id)
    project = await session.get(Project, invitation.project_id) if invitation.project_id else None
    inviter = await session.get(User, invitation.inviter_id) if invitation.inviter_id else None
    return ReceivedInvitation(
        id=invitation.id,
        home_id=home.id,
        home_name=home.name,
        role=invitation.role,
        project_name=project.name if project else None,
        inviter_name=inviter.display_name if inviter else "",
        expires_at=invitation.expires_at,
    )
