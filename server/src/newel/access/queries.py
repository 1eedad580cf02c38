"""The statements that load access, built once because every request runs one of them."""

from sqlalchemy import bindparam, func, or_, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from newel.auth.models import AuthSession
from newel.compiled_query import CompiledQuery
from newel.homes.models import Home
from newel.members.models import Membership, MembershipStatus
from newel.projects.models import OPEN_PROJECT_STATUSES, Project
from newel.tables import get_table
from newel.users.models import Plan, User

_home = get_table(Home)
_membership = get_table(Membership)
_owner = get_table(User)
_project = get_table(Project)
_session = get_table(AuthSession)
_owned_home = _home.alias("owned_home")
_owned_project = _project.alias("owned_project")

_is_open = (
    or_(*(_owned_project.c.status == status for status in OPEN_PROJECT_STATUSES))
    & _owned_project.c.deleted_at.is_(None)
    & _owned_home.c.closes_at.is_(None)
)
_owned_projects = _owned_project.join(_owned_home, _owned_home.c.id == _owned_project.c.home_id)
_oldest_first = (_owned_project.c.created_at, _owned_project.c.id)

_is_unpaid = (_owner.c.plan == Plan.FREE) | (_owner.c.plan_expires_at <= bindparam("now"))

# The open projects in all homes of an owner without a paid plan, as two parallel arrays.
_open_projects = (
    select(
        func.array_agg(aggregate_order_by(_owned_project.c.id, *_oldest_first)).label("ids"),
        func.array_agg(aggregate_order_by(_owned_home.c.id, *_oldest_first)).label("home_ids"),
    )
    .select_from(_owned_projects)
    .where(_owned_home.c.owner_id == _home.c.owner_id, _is_open, _is_unpaid)
    .lateral("open_projects")
)

# One row for each active membership of the user.
_select_access = (
    select(
        _membership.c.home_id,
        _membership.c.role,
        _membership.c.project_id,
        _home.c.owner_id,
        _home.c.head_revision,
        _home.c.entity_revisions,
        _home.c.closes_at,
        _owner.c.plan,
        _owner.c.plan_expires_at,
        _owner.c.editable_project_id,
        _open_projects.c.ids.label("open_project_ids"),
        _open_projects.c.home_ids.label("open_project_home_ids"),
    )
    .select_from(
        _membership.join(_home, _home.c.id == _membership.c.home_id)
        .join(_owner, _owner.c.id == _home.c.owner_id)
        .outerjoin(_project, _project.c.id == _membership.c.project_id)
        .join(_open_projects, true())
    )
    .where(
        _membership.c.user_id == bindparam("user_id"),
        _membership.c.status == MembershipStatus.ACTIVE,
        _project.c.deleted_at.is_(None),
        or_(_home.c.closes_at.is_(None), _home.c.closes_at > bindparam("now")),
    )
)
_select_home_access = _select_access.where(_membership.c.home_id == bindparam("home_id"))
_lock_home_access = _select_home_access.with_for_update(of=_home, key_share=True)
_has_session = select(_session.c.id).where(_session.c.id == bindparam("session_id")).exists()

SELECT_ALL_ACCESS = CompiledQuery(_select_access.order_by(_home.c.created_at, _home.c.id))
SELECT_HOME_ACCESS = CompiledQuery(_select_home_access)
LOCK_HOME_ACCESS = CompiledQuery(_lock_home_access)
SELECT_SESSION_ACCESS = CompiledQuery(_select_home_access.where(_has_session))
LOCK_SESSION_ACCESS = CompiledQuery(_lock_home_access.where(_has_session))

SELECT_OPEN_PROJECTS = (
    select(_owned_project.c.id, _owned_project.c.home_id, _owned_project.c.name)
    .select_from(_owned_projects)
    .where(_owned_home.c.owner_id == bindparam("owner_id"), _is_open)
    .order_by(*_oldest_first)
)
LOCK_OWNER = (
    select(_owner.c.id).where(_owner.c.id == bindparam("owner_id")).with_for_update(key_share=True)
)
SELECT_ANY_MEMBERSHIP = select(_membership.c.id).where(
    _membership.c.user_id == bindparam("user_id"), _membership.c.home_id == bindparam("home_id")
)
