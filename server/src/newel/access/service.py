"""Loads a user's access to homes."""

from collections import defaultdict
from uuid import UUID

from newel.access import queries
from newel.access.home_access import HomeAccess
from newel.access.plans import choose_editable_project, get_current_plan
from newel.auth.sessions import load_session_user
from newel.auth.tokens import TokenClaims
from newel.errors import HomeNotFoundError
from newel.members.models import Role
from newel.sync.entity import Row
from newel.sync.head import HomeHead
from newel.transaction import Transaction
from newel.users.models import Plan

_ROLES_BY_PRIVILEGE = (Role.OWNER, Role.COHOMEOWNER, Role.CONTRACTOR)


async def list_home_access(transaction: Transaction, user_id: UUID) -> list[HomeAccess]:
    """List the access of `user_id` to each of their homes, oldest home first."""
    parameters = {"user_id": user_id, "now": transaction.now}
    rows_by_home: defaultdict[UUID, list[Row]] = defaultdict(list)
    for row in await transaction.fetch_rows(queries.SELECT_ALL_ACCESS, parameters):
        rows_by_home[row["home_id"]].append(row)
    return [_build_access(user_id, rows, transaction) for rows in rows_by_home.values()]


async def load_home_access(
    transaction: Transaction, user_id: UUID, home_id: UUID, *, should_lock: bool = False
) -> HomeAccess:
    """Load the access of `user_id` to `home_id`, or raise `HomeNotFoundError` if they have none.

    With `should_lock`, the home stays locked until `transaction` ends.
    """
    statement = queries.LOCK_HOME_ACCESS if should_lock else queries.SELECT_HOME_ACCESS
    parameters = {"user_id": user_id, "home_id": home_id, "now": transaction.now}
    rows = await transaction.fetch_rows(statement, parameters)
    if not rows:
        raise HomeNotFoundError(home_id)
    return _build_access(user_id, rows, transaction)


async def load_session_access(
    transaction: Transaction, token: TokenClaims, home_id: UUID, *, should_lock: bool = False
) -> HomeAccess:
    """Do what `load_home_access` does, and check in the same query that `token` is not revoked."""
    statement = queries.LOCK_SESSION_ACCESS if should_lock else queries.SELECT_SESSION_ACCESS
    parameters = {
        "user_id": token.user_id,
        "session_id": token.session_id,
        "home_id": home_id,
        "now": transaction.now,
    }
    rows = await transaction.fetch_rows(statement, parameters)
    if not rows:
        await load_session_user(transaction, token)  # A revoked token is a 401, not a 404.
        raise HomeNotFoundError(home_id)
    return _build_access(token.user_id, rows, transaction)


async def has_joined_home(transaction: Transaction, user_id: UUID, home_id: UUID) -> bool:
    """Return whether `user_id` is or was a member of `home_id`."""
    parameters = {"user_id": user_id, "home_id": home_id}
    return bool(await transaction.fetch_rows(queries.SELECT_ANY_MEMBERSHIP, parameters))


async def list_open_projects(transaction: Transaction, owner_id: UUID) -> list[Row]:
    """List the `id`, `home_id` and `name` of the open projects of `owner_id`, oldest first."""
    return await transaction.fetch_rows(queries.SELECT_OPEN_PROJECTS, {"owner_id": owner_id})


def _build_access(user_id: UUID, memberships: list[Row], transaction: Transaction) -> HomeAccess:
    row = min(memberships, key=lambda membership: _ROLES_BY_PRIVILEGE.index(membership["role"]))
    is_paid = get_current_plan(row["plan"], row["plan_expires_at"], transaction.now) == Plan.PAID
    open_ids = row["open_project_ids"] or []
    open_ids_in_home = {
        project_id
        for project_id, home_id in zip(open_ids, row["open_project_home_ids"] or [], strict=True)
        if home_id == row["home_id"]
    }
    editable_id = choose_editable_project(open_ids, row["editable_project_id"])
    return HomeAccess(
        user_id=user_id,
        owner_id=row["owner_id"],
        role=Role(row["role"]),
        head=HomeHead(row["home_id"], row["head_revision"], row["entity_revisions"]),
        is_paid=is_paid,
        closes_at=row["closes_at"],
        project_ids=frozenset(m["project_id"] for m in memberships if m["project_id"]),
        read_only_project_ids=frozenset(open_ids_in_home - {editable_id}),
        other_open_project_count=len(open_ids) - len(open_ids_in_home),
        replica_generation=transaction.context.settings.replica_generation,
    )
