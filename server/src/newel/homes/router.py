from fastapi import APIRouter, status

from newel.access.dependencies import HomeIdPath
from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction
from newel.homes import deletion, service
from newel.homes.schemas import HomeCreate, HomeListing

router = APIRouter(tags=["homes"])


@router.get("/homes")
async def list_homes(user: CurrentUser, transaction: RequestTransaction) -> list[HomeListing]:
    return await service.list_homes(transaction, user)


@router.post("/homes")
async def create_home(
    user: CurrentUser, transaction: RequestTransaction, body: HomeCreate
) -> HomeListing:
    """Create a home. Repeating the request with the same `id` changes nothing."""
    return await service.create_home(transaction, user, body)


@router.delete("/homes/{homeId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_home(
    user: CurrentUser, transaction: RequestTransaction, home_id: HomeIdPath
) -> None:
    await deletion.delete_home(transaction, user.id, home_id)
