"""Test logins: sessions and plans without a code or a purchase."""

from datetime import timedelta
from typing import Literal

from newel.auth.schemas import SessionGrant
from newel.auth.sessions import start_session
from newel.transaction import Transaction
from newel.users.models import Plan, User
from newel.users.service import find_or_create_user, set_plan

PlanState = Literal["free", "paid", "lapsed"]


async def set_plan_state(transaction: Transaction, user: User, state: PlanState) -> None:
    expires_at = transaction.now - timedelta(days=1) if state == "lapsed" else None
    await set_plan(transaction, user, Plan.FREE if state == "free" else Plan.PAID, expires_at)


async def sign_in_test_user(
    transaction: Transaction,
    email: str,
    display_name: str | None = None,
    plan: PlanState | None = None,
) -> SessionGrant:
    user, is_new_user = await find_or_create_user(transaction, email)
    if display_name is not None:
        user.display_name = display_name
    if plan is not None:
        await set_plan_state(transaction, user, plan)
    return await start_session(transaction, user, is_new_user=is_new_user)
