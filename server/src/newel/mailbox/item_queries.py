"""Loads the checklist items that a user's mail may see or change."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from newel.access.service import list_home_access, load_home_access
from newel.checklist.models import Item
from newel.mailbox.models import MessageMatch
from newel.projects.models import OPEN_PROJECT_STATUSES, Project
from newel.transaction import Transaction

_IS_LIVE = (col(Item.deleted_at).is_(None), col(Project.deleted_at).is_(None))


async def list_editable_items(
    transaction: Transaction, user_id: UUID, *, should_lock: bool = False
) -> dict[UUID, tuple[Item, str]]:
    """Map ids to the items of the open projects that `user_id` may edit, with the project's name.

    With `should_lock`, their homes stay locked, so that no edit comes between reading and writing.
    """
    accesses = await list_home_access(transaction, user_id)
    accesses = [access for access in accesses if access.capabilities.can_edit]
    if should_lock:
        accesses = [
            await load_home_access(transaction, user_id, home_id, should_lock=True)
            for home_id in sorted(access.home_id for access in accesses)
        ]
    access_by_home = {access.home_id: access for access in accesses}
    statement = (
        select(Item, Project.name)
        .join(Project, col(Project.id) == Item.project_id)
        .where(col(Item.home_id).in_(access_by_home), *_IS_LIVE)
        .where(col(Project.status).in_(OPEN_PROJECT_STATUSES))
    )
    return {
        item.id: (item, project_name)
        for item, project_name in await transaction.session.exec(statement)
        if access_by_home[item.home_id].can_edit_project(item.project_id)
    }


async def list_matches(
    transaction: Transaction, user_id: UUID, message_ids: Sequence[UUID]
) -> Sequence[tuple[MessageMatch, str, str]]:
    """List the matches whose item `user_id` can still read, with its name and its project's."""
    accesses = await list_home_access(transaction, user_id)
    home_ids = [access.home_id for access in accesses if not access.is_contractor]
    statement = (
        select(MessageMatch, Item.name, Project.name)
        .join(Item, col(Item.id) == MessageMatch.item_id)
        .join(Project, col(Project.id) == Item.project_id)
        .where(col(MessageMatch.message_id).in_(message_ids))
        .where(col(Item.home_id).in_(home_ids), *_IS_LIVE)
        .order_by(Item.name)
    )
    return (await transaction.session.exec(statement)).all()
