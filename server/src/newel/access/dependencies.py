"""The caller's access to the home that a route's `homeId` path parameter names."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from newel.access.home_access import HomeAccess
from newel.access.service import load_home_access
from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction

HomeIdPath = Annotated[UUID, Path(alias="homeId")]


async def _provide_access(
    user: CurrentUser, transaction: RequestTransaction, home_id: HomeIdPath
) -> HomeAccess:
    return await load_home_access(transaction, user.id, home_id)


async def _provide_locked_access(
    user: CurrentUser, transaction: RequestTransaction, home_id: HomeIdPath
) -> HomeAccess:
    await load_home_access(transaction, user.id, home_id, should_lock=True)
    # The locking query returns the membership as it was before any wait for the lock.
    return await load_home_access(transaction, user.id, home_id)


CurrentAccess = Annotated[HomeAccess, Depends(_provide_access, scope="function")]
LockedAccess = Annotated[HomeAccess, Depends(_provide_locked_access, scope="function")]
