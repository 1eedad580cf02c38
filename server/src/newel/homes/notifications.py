from uuid import UUID

from sqlmodel import col, select

from newel.live.notices import HomesNotice
from newel.members.models import Membership, MembershipStatus
from newel.transaction import Transaction


async def notify_members(transaction: Transaction, home_id: UUID) -> None:
    """Tell every active member of `home_id` that their list of homes changed."""
    statement = (
        select(col(Membership.user_id))
        .where(Membership.home_id == home_id, Membership.status == MembershipStatus.ACTIVE)
        .distinct()
    )
    for user_id in (await transaction.session.exec(statement)).all():
        if user_id is not None:
            transaction.publish(HomesNotice(user_id=user_id))
