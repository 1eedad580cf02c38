"""Decides which changes a member may make: by role (403), then by the owner's plan (402)."""

from newel.access import queries
from newel.access.home_access import HomeAccess
from newel.access.plans import FREE_OPEN_PROJECT_LIMIT
from newel.access.policies import POLICIES
from newel.access.reads import can_read_row, get_project_id
from newel.access.service import list_open_projects
from newel.errors import ForbiddenError, NotFoundError, PlanRequiredError
from newel.members.models import Role
from newel.projects.entities import PROJECT
from newel.projects.rules import is_project_open
from newel.sync.batch import Batch
from newel.sync.changes import Change, RowWrite
from newel.sync.entity import Row


def require_writable_home(access: HomeAccess) -> None:
    """Raise unless the home accepts writes from this member at all."""
    if access.closes_at is not None:
        raise ForbiddenError("home_closing", f"home {access.home_id} is closing and read-only")
    if access.role != Role.OWNER and not access.is_paid:
        raise PlanRequiredError(
            "collaboration_locked", "members are read-only while the owner has no paid plan"
        )


def authorize_change(access: HomeAccess, change: Change, old: Row | None) -> None:
    """Raise unless the role of `access` may submit `change`, whether or not it wins the merge."""
    if access.is_contractor:
        is_allowed = _can_contractor_submit(access, change, old)
    else:
        is_allowed = POLICIES[change.entity].can_homeowners_write
    if not is_allowed:
        raise ForbiddenError(
            "forbidden", f"role {access.role} may not make this change to a {change.entity.name}"
        )
    require_writable_home(access)


async def authorize_write(access: HomeAccess, batch: Batch, write: RowWrite) -> None:
    """Raise unless the owner's plan allows the effect of `write`."""
    if access.is_paid or _is_always_allowed(write):
        return
    for feature in POLICIES[write.entity].paid_features:
        if feature.is_used_by(write):
            raise PlanRequiredError(
                feature.error_code, f"this change to a {write.entity.name} needs a paid plan"
            )
    for row in (write.old, write.new):
        if (
            row
            and (project_id := get_project_id(write.entity, row)) in access.read_only_project_ids
        ):
            raise PlanRequiredError(
                "project_read_only", f"project {project_id} is read-only without a paid plan"
            )
    if write.entity is PROJECT and is_project_open(write.new) and not is_project_open(write.old):
        await _check_open_project_limit(access, batch)


def _can_contractor_submit(access: HomeAccess, change: Change, old: Row | None) -> bool:
    entity = change.entity
    grant = POLICIES[entity].contractor
    if grant is None:
        return False
    if change.is_create:
        supplied_fields = {
            name
            for name, value in change.values.items()
            if name not in entity.defaults or value != entity.defaults[name]
        }
        is_in_scope = change.values.get("project_id") in access.project_ids
        return is_in_scope and supplied_fields <= grant.creatable_fields
    if old is None or not can_read_row(access, entity, old):
        raise NotFoundError("row_not_found", f"{entity.name} {change.id} was not found")
    return change.values.keys() <= grant.updatable_fields and grant.can_update(access.user_id, old)


def _is_always_allowed(write: RowWrite) -> bool:
    """Return whether `write` only deletes a row, closes a project, or changes nothing."""
    if write.old is None:
        return False
    changed_fields = write.changed_fields
    if write.new["deleted_at"] is not None:
        changed_fields.discard("deleted_at")
    if write.entity is PROJECT and is_project_open(write.new):
        return not changed_fields
    return changed_fields <= POLICIES[write.entity].closing_fields


async def _check_open_project_limit(access: HomeAccess, batch: Batch) -> None:
    # The owner's lock orders this check against the same check in their other homes.
    await batch.transaction.execute(queries.LOCK_OWNER, {"owner_id": access.owner_id})
    open_ids = {row["id"] for row in await list_open_projects(batch.transaction, access.owner_id)}
    for write in batch.writes:
        if write.entity is PROJECT and is_project_open(write.new):
            open_ids.add(write.id)
        elif write.entity is PROJECT:
            open_ids.discard(write.id)
    if len(open_ids) >= FREE_OPEN_PROJECT_LIMIT:
        raise PlanRequiredError(
            "project_limit", f"the free plan allows {FREE_OPEN_PROJECT_LIMIT} open project"
        )
