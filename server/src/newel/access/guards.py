"""The checks of online requests: by role (403), then by the owner's plan (402)."""

from uuid import UUID

from newel.access.home_access import HomeAccess
from newel.access.writes import require_writable_home
from newel.errors import ForbiddenError, PlanRequiredError


def require_homeowner(access: HomeAccess) -> None:
    if access.is_contractor:
        raise ForbiddenError("forbidden", "this request is not open to role contractor")


def require_collaboration(access: HomeAccess) -> None:
    require_homeowner(access)
    require_writable_home(access)
    if not access.capabilities.can_collaborate:
        raise PlanRequiredError("collaboration_locked", "inviting needs a paid plan")


def require_editable_project(access: HomeAccess, project_id: UUID) -> None:
    require_homeowner(access)
    require_writable_home(access)
    if not access.can_edit_project(project_id):
        raise PlanRequiredError(
            "project_read_only", f"project {project_id} is read-only without a paid plan"
        )
