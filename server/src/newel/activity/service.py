from uuid import UUID

from sqlmodel import col, select

from newel.access.guards import require_homeowner
from newel.access.home_access import HomeAccess
from newel.activity.models import ActivityEntry
from newel.activity.schemas import ActivityListing, ActivityPage
from newel.projects.models import Project
from newel.transaction import Transaction

PAGE_ENTRY_COUNT = 50


async def list_activity(
    transaction: Transaction, access: HomeAccess, project_id: UUID, before_id: int | None
) -> ActivityPage:
    """List the entries older than `before_id`. A project that is not in the home has none."""
    require_homeowner(access)
    statement = (
        select(ActivityEntry)
        .join(Project)
        .where(Project.id == project_id, Project.home_id == access.home_id)
        .order_by(col(ActivityEntry.id).desc())
        .limit(PAGE_ENTRY_COUNT + 1)
    )
    if before_id is not None:
        statement = statement.where(col(ActivityEntry.id) < before_id)
    rows = (await transaction.session.exec(statement)).all()
    entries = [ActivityListing.model_validate(row) for row in rows[:PAGE_ENTRY_COUNT]]
    has_more = len(rows) > PAGE_ENTRY_COUNT
    return ActivityPage(entries=entries, next_cursor=entries[-1].id if has_more else None)
