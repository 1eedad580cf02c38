"""Account deletion: access ends in the request, and a job removes the data."""

from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, or_, select, update

from newel.auth.models import SignInCode
from newel.auth.sessions import revoke_all_sessions
from newel.homes.deletion import close_home
from newel.homes.models import Home
from newel.mailbox.models import InboundMessage, Mailbox
from newel.members.models import MemberMail, Membership, MembershipStatus, Role
from newel.members.service import end_membership
from newel.passkeys.models import Passkey
from newel.plans.models import Subscription
from newel.transaction import Transaction
from newel.users.anonymization import clear_user_references
from newel.users.models import User

SHARED_HOME_EXPORT_PERIOD = timedelta(days=14)


async def delete_account(transaction: Transaction, user: User) -> None:
    await _lock_homes(transaction, user)
    await _close_owned_homes(transaction, user)
    await _leave_homes(transaction, user)
    await clear_user_references(transaction, user.id)
    await revoke_all_sessions(transaction, user)
    await _delete_private_rows(transaction, user)
    # The address is released at once, so that it can start a new account.
    user.email = f"{user.id}@deleted.invalid"
    user.display_name = ""
    user.deleted_at = transaction.now
    transaction.enqueue_job("purge_deleted_data")


async def purge_deleted_accounts(transaction: Transaction) -> None:
    """Remove the deleted users whose homes are gone. Foreign keys remove the rest of their data."""
    # A home that was being created during the deletion was not closed by it.
    deleted_user_ids = select(User.id).where(col(User.deleted_at).is_not(None))
    await transaction.execute(
        update(Home)
        .where(col(Home.owner_id).in_(deleted_user_ids), col(Home.closes_at).is_(None))
        .values(closes_at=transaction.now)
    )
    has_home = select(Home.id).where(Home.owner_id == User.id).exists()
    await transaction.execute(delete(User).where(col(User.deleted_at).is_not(None), ~has_home))


def _build_membership_filter(user: User) -> ColumnElement[bool]:
    return or_(Membership.user_id == user.id, Membership.invite_email == user.email)


async def _lock_homes(transaction: Transaction, user: User) -> None:
    """Lock each home of `user` in id order, so that none is transferred during the deletion."""
    home_ids = select(Membership.home_id).where(_build_membership_filter(user))
    await transaction.execute(
        select(Home.id)
        .where(col(Home.id).in_(home_ids))
        .order_by(col(Home.id))
        .with_for_update(key_share=True)
    )


async def _close_owned_homes(transaction: Transaction, user: User) -> None:
    is_shared = (
        select(Membership.id)
        .where(
            Membership.home_id == Home.id,
            Membership.role == Role.COHOMEOWNER,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .exists()
    )
    statement = select(Home.id, is_shared).where(
        Home.owner_id == user.id, col(Home.closes_at).is_(None)
    )
    for home_id, has_cohomeowner in (await transaction.session.exec(statement)).all():
        delay = SHARED_HOME_EXPORT_PERIOD if has_cohomeowner else timedelta()
        await close_home(transaction, home_id, transaction.now + delay)


async def _leave_homes(transaction: Transaction, user: User) -> None:
    statement = select(Membership).where(_build_membership_filter(user))
    for membership in (await transaction.session.exec(statement)).all():
        await end_membership(transaction, membership)
    # A revoked membership still holds the address.
    await transaction.execute(delete(Membership).where(_build_membership_filter(user)))


async def _delete_private_rows(transaction: Transaction, user: User) -> None:
    """Delete what no member needs, since a shared home keeps the user's row until it closes."""
    for model in (Passkey, Subscription, Mailbox, InboundMessage, MemberMail):
        await transaction.execute(delete(model).where(col(model.user_id) == user.id))
    await transaction.execute(delete(MemberMail).where(col(MemberMail.recipient) == user.email))
    await transaction.execute(delete(SignInCode).where(col(SignInCode.email) == user.email))
