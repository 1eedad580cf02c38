from fastapi import APIRouter

from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction
from newel.plans.schemas import PurchaseClaim
from newel.plans.service import redeem_purchase
from newel.users.schemas import Profile

router = APIRouter(tags=["plans"])


@router.post("/purchases")
async def submit_purchase(
    user: CurrentUser, transaction: RequestTransaction, body: PurchaseClaim
) -> Profile:
    """Verify a purchase, renewal or restore with the store, and grant the paid plan. Idempotent."""
    await redeem_purchase(transaction, user, body.purchase_token)
    return Profile.from_user(user, transaction.now)
