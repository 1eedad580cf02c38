"""Lists and removes the members of a home, and transfers its ownership."""

from uuid import UUID

from sqlmodel import col, select, update

from newel.access.guards import require_homeowner
from newel.access.home_access import HomeAccess
from newel.access.writes import require_writable_home
from newel.errors import ConflictError, ForbiddenError
from newel.homes.models import Home
from newel.homes.notifications import notify_members
from newel.live.notices import HomesNotice
from newel.members.mail import enqueue_mail
from newel.members.models import Membership, MembershipStatus, Role
from newel.members.queries import list_memberships, load_membership
from newel.members.schemas import MemberListing
from newel.proposals.decisions import withdraw_all_proposals
from newel.transaction import Transaction
from newel.users.models import User
from newel.users.service import find_user, keep_editable_project


def build_listing(membership: Membership, display_name: str = "") -> MemberListing:
    return MemberListing(
        **membership.model_dump(), email=membership.invite_email, display_name=display_name
    )


async def list_members(transaction: Transaction, access: HomeAccess) -> list[MemberListing]:
    """List the members and pending invitations. A contractor gets only their own memberships."""
    memberships = await list_memberships(transaction, access.home_id)
    if access.is_contractor:
        memberships = [member for member in memberships if member.user_id == access.user_id]
    statement = select(User).where(col(User.id).in_([member.user_id for member in memberships]))
    names: dict[UUID | None, str] = {
        user.id: user.display_name for user in await transaction.session.exec(statement)
    }
    return [build_listing(member, names.get(member.user_id, "")) for member in memberships]


async def remove_member(transaction: Transaction, access: HomeAccess, member_id: UUID) -> None:
    """Revoke a member, cancel an invitation, or leave. No plan restricts this."""
    membership = await load_membership(transaction, access.home_id, member_id)
    if membership.user_id != access.user_id:
        require_homeowner(access)
    if membership.role == Role.OWNER:
        raise ForbiddenError("forbidden", "the owner's membership cannot be removed")
    await end_membership(transaction, membership)


async def end_membership(transaction: Transaction, membership: Membership) -> None:
    await announce_membership(transaction, membership)
    if membership.user_id is None:
        await transaction.session.delete(membership)
        return
    # The row stays, so that an offline edit that assigns this user a to-do is still valid.
    membership.status = MembershipStatus.REVOKED
    if membership.project_id is not None:
        await withdraw_all_proposals(
            transaction, membership.home_id, membership.project_id, membership.user_id
        )


async def announce_membership(transaction: Transaction, membership: Membership) -> None:
    """Tell the home's members, and the user whom `membership` names, to refresh their lists."""
    await notify_members(transaction, membership.home_id)
    if membership.user_id is None and (
        invitee := await find_user(transaction, membership.invite_email)
    ):
        transaction.publish(HomesNotice(user_id=invitee.id))


async def transfer_home(transaction: Transaction, access: HomeAccess, member_id: UUID) -> None:
    """Swap the roles of the owner and a co-homeowner, whose plan then governs the home."""
    if access.role != Role.OWNER:
        raise ForbiddenError("forbidden", f"role {access.role} may not transfer a home")
    require_writable_home(access)
    new_owner = await load_membership(transaction, access.home_id, member_id)
    if new_owner.role != Role.COHOMEOWNER or new_owner.user_id is None:
        raise ConflictError("not_a_cohomeowner", f"member {member_id} is no active co-homeowner")

    await keep_editable_project(transaction, new_owner.user_id)
    await transaction.execute(
        update(Membership)
        .where(col(Membership.home_id) == access.home_id, col(Membership.role) == Role.OWNER)
        .values(role=Role.COHOMEOWNER)
    )
    new_owner.role = Role.OWNER
    home = await transaction.session.get_one(Home, access.home_id)
    home.owner_id = new_owner.user_id
    enqueue_mail(
        transaction, home.owner_id, new_owner.invite_email, "home_transfer", home_name=home.name
    )
    await notify_members(transaction, access.home_id)
