"""Sends invitations. The caller's `access` holds the lock of its home."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select

from newel.access.guards import require_collaboration
from newel.access.home_access import HomeAccess
from newel.errors import ConflictError, NotFoundError, RateLimitError
from newel.homes.models import Home
from newel.members.mail import enqueue_mail, get_invitations_url
from newel.members.models import MemberMail, Membership, MembershipStatus, Role
from newel.members.queries import list_memberships, load_membership
from newel.members.schemas import InvitationCreate
from newel.members.service import announce_membership
from newel.projects.models import Project
from newel.transaction import Transaction
from newel.users.models import User

INVITATION_LIFETIME = timedelta(days=14)
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_INVITATIONS_PER_SENDER = 20
MAX_INVITATIONS_PER_RECIPIENT = 5

_TEMPLATE_NAME = "invitation"


async def invite_member(
    transaction: Transaction, access: HomeAccess, request: InvitationCreate
) -> Membership:
    """Invite `request.email`. Repeating a pending invitation sends it again."""
    require_collaboration(access)
    if request.project_id is not None:
        await _check_project(transaction, access.home_id, request.project_id)
    invitation = await _find_pending_invitation(transaction, access.home_id, request)
    if invitation is None:
        invitation = Membership(
            home_id=access.home_id,
            invite_email=request.email,
            role=request.role,
            project_id=request.project_id,
            status=MembershipStatus.INVITED,
            created_at=transaction.now,
        )
        transaction.session.add(invitation)
    await _send_invitation(transaction, access.user_id, invitation)
    return invitation


async def resend_invitation(
    transaction: Transaction, access: HomeAccess, member_id: UUID
) -> Membership:
    require_collaboration(access)
    invitation = await load_membership(transaction, access.home_id, member_id)
    if invitation.status != MembershipStatus.INVITED:
        raise ConflictError("already_member", f"member {member_id} has already joined")
    await _send_invitation(transaction, access.user_id, invitation)
    return invitation


async def _check_project(transaction: Transaction, home_id: UUID, project_id: UUID) -> None:
    project = await transaction.session.get(Project, project_id)
    if project is None or project.home_id != home_id or project.deleted_at is not None:
        raise NotFoundError("project_not_found", f"project {project_id} was not found")


async def _find_pending_invitation(
    transaction: Transaction, home_id: UUID, request: InvitationCreate
) -> Membership | None:
    """Raise `ConflictError` if the address already has the requested access."""
    pending_invitation = None
    for membership in await list_memberships(transaction, home_id):
        if membership.invite_email != request.email:
            continue
        is_same_scope = membership.project_id == request.project_id
        if membership.status == MembershipStatus.ACTIVE:
            if is_same_scope or membership.role != Role.CONTRACTOR:
                raise ConflictError("already_member", "the address already has this access")
        elif is_same_scope:
            pending_invitation = membership
    return pending_invitation


async def _send_invitation(
    transaction: Transaction, inviter_id: UUID, invitation: Membership
) -> None:
    await _check_rate_limit(transaction, inviter_id, invitation.invite_email)
    invitation.inviter_id = inviter_id
    invitation.expires_at = transaction.now + INVITATION_LIFETIME

    session = transaction.session
    inviter = await session.get_one(User, inviter_id)
    home = await session.get_one(Home, invitation.home_id)
    project = await session.get(Project, invitation.project_id) if invitation.project_id else None
    enqueue_mail(
        transaction,
        inviter_id,
        invitation.invite_email,
        _TEMPLATE_NAME,
        # The inviter's address is never included, because a contractor must not receive it.
        inviter_name=inviter.display_name,
        home_name=home.name,
        project_name=project.name if project else "",
        email=invitation.invite_email,
        url=get_invitations_url(transaction.context.settings),
        lifetime_days=str(INVITATION_LIFETIME.days),
    )
    await announce_membership(transaction, invitation)


async def _check_rate_limit(transaction: Transaction, inviter_id: UUID, recipient: str) -> None:
    # The home's lock does not order the invitations that one user sends from several homes.
    await transaction.execute(select(func.pg_advisory_xact_lock(func.hashtext(str(inviter_id)))))
    statement = select(col(MemberMail.recipient)).where(
        MemberMail.user_id == inviter_id,
        MemberMail.template_name == _TEMPLATE_NAME,
        MemberMail.created_at > transaction.now - RATE_LIMIT_WINDOW,
    )
    recipients = (await transaction.session.exec(statement)).all()
    if (
        len(recipients) >= MAX_INVITATIONS_PER_SENDER
        or recipients.count(recipient) >= MAX_INVITATIONS_PER_RECIPIENT
    ):
        raise RateLimitError(
            "too_many_invitations",
            f"a user sends at most {MAX_INVITATIONS_PER_SENDER} invitations an hour, "
            f"and at most {MAX_INVITATIONS_PER_RECIPIENT} to one address",
        )
