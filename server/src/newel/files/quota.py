"""The free plan's storage limit, which spans all homes of an owner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, or_, select

from newel.access.home_access import HomeAccess
from newel.access.queries import LOCK_OWNER
from newel.errors import PlanRequiredError
from newel.files.models import FileDoc, Upload
from newel.homes.models import Home
from newel.projects.models import Project
from newel.sync.batch import Batch
from newel.sync.changes import RowWrite
from newel.transaction import Transaction

FREE_STORAGE_BYTES = 200 * 1024 * 1024


async def check_quota(transaction: Transaction, access: HomeAccess, added_bytes: int) -> None:
    """Raise if `added_bytes` more would exceed the owner's limit."""
    if access.is_paid:
        return
    await transaction.execute(LOCK_OWNER, {"owner_id": access.owner_id})
    used_bytes = await _sum_bytes(transaction, access.owner_id, _build_visibility_filter())
    if used_bytes + added_bytes > FREE_STORAGE_BYTES:
        raise _build_limit_error(used_bytes)


async def check_restored_content(batch: Batch, write: RowWrite) -> None:
    """Refuse to restore a file or project whose space later uploads have taken.

    Content from a paid plan does not count here, so that Undo works for a lapsed owner who is
    already over the limit.
    """
    transaction, access = batch.transaction, batch.actor.access
    if access is None or access.is_paid or not _can_restore_content(write):
        return
    await transaction.execute(LOCK_OWNER, {"owner_id": access.owner_id})
    is_unpaid = ~col(Upload.was_plan_paid)
    is_restored = _build_visibility_filter([*filter(_can_restore_content, batch.writes), write])
    restored_bytes = await _sum_bytes(transaction, access.owner_id, is_unpaid & is_restored)
    if restored_bytes <= FREE_STORAGE_BYTES:
        return
    is_visible = _build_visibility_filter()
    used_bytes = await _sum_bytes(transaction, access.owner_id, is_unpaid & is_visible)
    if restored_bytes > used_bytes:
        raise _build_limit_error(used_bytes)


def _can_restore_content(write: RowWrite) -> bool:
    if write.new["deleted_at"] is not None:
        return False
    if write.entity.model is FileDoc:
        has_content = write.new["storage_key"] is not None
        return has_content and bool(
            write.changed_fields & {"deleted_at", "storage_key", "project_id"}
        )
    return write.entity.model is Project and "deleted_at" in write.changed_fields


def _build_visibility_filter(restorations: Sequence[RowWrite] = ()) -> ColumnElement[bool]:
    """Match the uploads that the owner can see after `restorations`, which are not stored yet."""
    project_ids = [write.id for write in restorations if write.entity.model is Project]
    storage_keys = [
        write.new["storage_key"] for write in restorations if write.entity.model is FileDoc
    ]
    has_visible_file = (
        select(FileDoc.id)
        .outerjoin(Project, col(Project.id) == FileDoc.project_id)
        .where(
            FileDoc.storage_key == Upload.storage_key,
            col(FileDoc.deleted_at).is_(None),
            or_(col(Project.deleted_at).is_(None), col(Project.id).in_(project_ids)),
        )
        .exists()
    )
    return or_(has_visible_file, col(Upload.storage_key).in_(storage_keys))


async def _sum_bytes(
    transaction: Transaction, owner_id: UUID, upload_filter: ColumnElement[bool]
) -> int:
    statement = (
        select(func.coalesce(func.sum(Upload.size_bytes), 0))
        .join(Home, col(Home.id) == Upload.home_id)
        .where(Home.owner_id == owner_id, col(Home.closes_at).is_(None), upload_filter)
    )
    return (await transaction.session.exec(statement)).one()


def _build_limit_error(used_bytes: int) -> PlanRequiredError:
    message = f"the free plan stores {FREE_STORAGE_BYTES} bytes, and {used_bytes} are in use"
    return PlanRequiredError("storage_limit", message)
