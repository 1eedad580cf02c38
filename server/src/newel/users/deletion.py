"""Account deletion: access ends in the request, and a job removes the data."""

from datetime import timedelta

from sqlmodel import col, delete, or_, select, update

from newel.auth.models import SignInCode
from newel.auth.sessions import revoke_all_sessions
from newel.homes.deletion import close_home
from newel.homes.models import Home
from newel.members.models import Membership, MembershipStatus, Role
from newel.passkeys.models import Passkey
from newel.transaction import Transaction
from newel.users.models import User

SHARED_HOME_EXPORT_PERIOD = timedelta(days=14)


async def delete_account(transaction: Transaction, user: User) -> None:
    await _close_owned_homes(transaction, user)
    await revoke_all_sessions(transaction, user)
    await transaction.execute(delete(Passkey).where(col(Passkey.user_id) == user.id))
    await transaction.execute(delete(SignInCode).where(col(SignInCode.email) == user.email))
    await transaction.execute(
        delete(Membership).where(
            or_(Membership.user_id == user.id, Membership.invite_email == user.email)
        )
    )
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
    statement = (
        select(Home.id, is_shared)
        .where(Home.owner_id == user.id, col(Home.closes_at).is_(None))
        .order_by(col(Home.id))
    )
    for home_id, has_cohomeowner in (await transaction.session.exec(statement)).all():
        delay = SHARED_HOME_EXPORT_PERIOD if has_cohomeowner else timedelta()
        await close_home(transaction, home_id, transaction.now + delay)
