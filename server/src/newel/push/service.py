from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from newel.auth.models import AuthSession
from newel.members.models import Membership, MembershipStatus, Role
from newel.ports import PushMessage
from newel.push.models import NotificationCategory, PushToken
from newel.push.schemas import PushRegistration
from newel.transaction import Transaction


async def register_token(
    transaction: Transaction, session_id: UUID, registration: PushRegistration
) -> None:
    """Make the token the only one of `session_id`, taking it from any earlier session."""
    await transaction.execute(delete(PushToken).where(col(PushToken.session_id) == session_id))
    values = {"session_id": session_id, "muted_categories": sorted(registration.muted_categories)}
    await transaction.execute(
        insert(PushToken)
        .values(token=registration.token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )


def push_to_users(
    transaction: Transaction,
    user_ids: Collection[UUID],
    category: NotificationCategory,
    message: PushMessage,
) -> None:
    """Send `message` after the commit, to each device of `user_ids` that allows `category`.

    `message.data` holds `link`, the `newel://` link to open, and `id`, by which the app shows
    one notification for an event that it also learns of through sync.
    """
    if user_ids and transaction.context.ports.push_sender is not None:
        transaction.enqueue_job("send_push", list(user_ids), category, message)


async def list_homeowner_ids(transaction: Transaction, home_id: UUID) -> set[UUID]:
    statement = select(col(Membership.user_id)).where(
        Membership.home_id == home_id,
        Membership.status == MembershipStatus.ACTIVE,
        Membership.role != Role.CONTRACTOR,
    )
    return {user_id for user_id in await transaction.session.exec(statement) if user_id}


async def list_device_tokens(
    transaction: Transaction, user_ids: Collection[UUID], category: NotificationCategory
) -> list[str]:
    statement = (
        select(PushToken)
        .join(AuthSession)
        .where(col(AuthSession.user_id).in_(user_ids), AuthSession.expires_at > transaction.now)
    )
    rows = await transaction.session.exec(statement)
    return [row.token for row in rows if category not in row.muted_categories]
