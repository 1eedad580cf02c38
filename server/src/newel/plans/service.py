from datetime import datetime

from sqlalchemy.dialects.postgresql import insert

from newel.errors import ConflictError, InvalidRequestError, UnavailableError
from newel.plans.models import Subscription
from newel.ports import VerifiedPurchase
from newel.transaction import Transaction
from newel.users.models import Plan, User
from newel.users.service import set_plan


async def change_plan(
    transaction: Transaction, user: User, plan: Plan, expires_at: datetime | None
) -> None:
    """Set the plan of `user`, and start the recall checks that a paid plan includes."""
    await set_plan(transaction, user, plan, expires_at)
    if plan == Plan.PAID:
        transaction.enqueue_job("enqueue_recall_checks")


async def redeem_purchase(transaction: Transaction, user: User, purchase_token: str) -> None:
    """Give `user` the paid plan until the purchase expires. A longer paid plan is kept."""
    purchase = await _verify_purchase(transaction, purchase_token)
    await _bind_subscription(transaction, user, purchase.subscription_id)
    await transaction.session.refresh(user, with_for_update={"key_share": True})
    if not _is_paid_until(user, purchase.expires_at):
        await change_plan(transaction, user, Plan.PAID, purchase.expires_at)


async def _verify_purchase(transaction: Transaction, purchase_token: str) -> VerifiedPurchase:
    verifier = transaction.context.ports.purchase_verifier
    if verifier is None:
        raise UnavailableError("purchases_unavailable", "this server has no purchase verifier")
    purchase = await verifier.verify_purchase(purchase_token)
    if purchase is None:
        raise InvalidRequestError("purchase_invalid", "the store rejected purchaseToken")
    if purchase.expires_at <= transaction.now:
        raise InvalidRequestError(
            "purchase_expired", f"the subscription expired at {purchase.expires_at.isoformat()}"
        )
    return purchase


async def _bind_subscription(transaction: Transaction, user: User, subscription_id: str) -> None:
    await transaction.execute(
        insert(Subscription).values(id=subscription_id, user_id=user.id).on_conflict_do_nothing()
    )
    subscription = await transaction.session.get_one(Subscription, subscription_id)
    if subscription.user_id != user.id:
        raise ConflictError("purchase_in_use", "the subscription belongs to another account")


def _is_paid_until(user: User, instant: datetime) -> bool:
    expires_at = user.plan_expires_at
    return user.plan == Plan.PAID and (expires_at is None or expires_at >= instant)
