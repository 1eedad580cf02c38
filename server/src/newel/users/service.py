from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from newel.access.plans import choose_editable_project
from newel.access.service import list_open_projects
from newel.errors import NotFoundError
from newel.homes.models import Home
from newel.homes.notifications import notify_members
from newel.live.notices import HomesNotice
from newel.transaction import Transaction
from newel.users.models import Plan, User


async def find_user(transaction: Transaction, email: str) -> User | None:
    return (await transaction.session.exec(select(User).where(User.email == email.lower()))).first()


async def find_or_create_user(transaction: Transaction, email: str) -> tuple[User, bool]:
    """Return the user with the lower-case address `email`, and whether they were created."""
    new_id = uuid4()
    await transaction.execute(
        insert(User)
        .values(id=new_id, email=email, created_at=transaction.now)
        .on_conflict_do_nothing()
    )
    user = (await transaction.session.exec(select(User).where(User.email == email))).one()
    return user, user.id == new_id


async def set_plan(
    transaction: Transaction, user: User, plan: Plan, expires_at: datetime | None = None
) -> None:
    """Set the plan of `user`. A paid plan without `expires_at` never lapses."""
    user.plan = plan
    user.plan_expires_at = expires_at
    await _announce_capabilities(transaction, user)


async def set_editable_project(transaction: Transaction, user: User, project_id: UUID) -> None:
    open_projects = await list_open_projects(transaction, user.id)
    if all(project["id"] != project_id for project in open_projects):
        raise NotFoundError(
            "project_not_found", f"project {project_id} is not an open project of the caller"
        )
    user.editable_project_id = project_id
    await _announce_capabilities(transaction, user)


async def keep_editable_project(transaction: Transaction, user_id: UUID) -> None:
    """Store the current default choice, so that an older project from a transfer does not win."""
    user = await transaction.session.get_one(User, user_id)
    open_ids = [project["id"] for project in await list_open_projects(transaction, user_id)]
    user.editable_project_id = choose_editable_project(open_ids, user.editable_project_id)


async def _announce_capabilities(transaction: Transaction, owner: User) -> None:
    transaction.publish(HomesNotice(user_id=owner.id))
    statement = select(col(Home.id)).where(Home.owner_id == owner.id)
    for home_id in (await transaction.session.exec(statement)).all():
        await notify_members(transaction, home_id)
