from fastapi import APIRouter, status

from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction
from newel.users.deletion import delete_account
from newel.users.schemas import Profile, ProfileUpdate
from newel.users.service import set_editable_project

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_profile(user: CurrentUser, transaction: RequestTransaction) -> Profile:
    return Profile.from_user(user, transaction.now)


@router.patch("/me")
async def update_profile(
    user: CurrentUser, transaction: RequestTransaction, body: ProfileUpdate
) -> Profile:
    if body.display_name is not None:
        user.display_name = body.display_name.strip()
    if body.editable_project_id is not None:
        await set_editable_project(transaction, user, body.editable_project_id)
    return Profile.from_user(user, transaction.now)


@router.delete("/me", status_code=status.HTTP_204_NO_CONTENT)
async def delete_own_account(user: CurrentUser, transaction: RequestTransaction) -> None:
    """End all access at once. A home with a co-homeowner stays readable to members for 14 days."""
    await delete_account(transaction, user)
