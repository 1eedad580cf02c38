"""The free plan's storage limit."""

from uuid import UUID

from sqlmodel import col, func, select

from newel.access.home_access import HomeAccess
from newel.access.queries import LOCK_OWNER
from newel.errors import PlanRequiredError
from newel.files.models import FileDoc, Upload
from newel.homes.models import Home
from newel.projects.models import Project
from newel.transaction import Transaction

FREE_STORAGE_BYTES = 200 * 1024 * 1024


async def check_quota(transaction: Transaction, access: HomeAccess, added_bytes: int) -> None:
    """Raise if `added_bytes` more would exceed the owner's limit, which spans all their homes."""
    if access.is_paid:
        return
    await transaction.execute(LOCK_OWNER, {"owner_id": access.owner_id})
    used_bytes = await _sum_used_bytes(transaction, access.owner_id)
    if used_bytes + added_bytes > FREE_STORAGE_BYTES:
        raise PlanRequiredError(
            "storage_limit",
            f"the free plan stores {FREE_STORAGE_BYTES} bytes, and {used_bytes} are in use",
        )


async def _sum_used_bytes(transaction: Transaction, owner_id: UUID) -> int:
    """Count only the documents that the owner can see, so that a deletion frees space at once."""
    has_visible_file = (
        select(FileDoc.id)
        .outerjoin(Project, col(Project.id) == FileDoc.project_id)
        .where(
            FileDoc.storage_key == Upload.storage_key,
            col(FileDoc.deleted_at).is_(None),
            col(Project.deleted_at).is_(None),
        )
        .exists()
    )
    statement = (
        select(func.coalesce(func.sum(Upload.size_bytes), 0))
        .join(Home, col(Home.id) == Upload.home_id)
        .where(Home.owner_id == owner_id, col(Home.closes_at).is_(None), has_visible_file)
    )
    return (await transaction.session.exec(statement)).one()
