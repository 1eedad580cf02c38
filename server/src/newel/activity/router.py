from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from newel.access.dependencies import CurrentAccess
from newel.activity import service
from newel.activity.schemas import ActivityPage
from newel.dependencies import RequestTransaction
from newel.sync.schemas import MAX_SAFE_INTEGER

router = APIRouter(tags=["activity"])


@router.get("/homes/{homeId}/projects/{projectId}/activity")
async def list_activity(
    access: CurrentAccess,
    transaction: RequestTransaction,
    project_id: Annotated[UUID, Path(alias="projectId")],
    before: Annotated[int | None, Query(ge=0, le=MAX_SAFE_INTEGER)] = None,
) -> ActivityPage:
    """List who changed the project's dates, order statuses and money. For homeowners only."""
    return await service.list_activity(transaction, access, project_id, before)
