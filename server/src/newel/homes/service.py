from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select

from newel.access.home_access import HomeAccess
from newel.access.service import list_home_access, load_home_access
from newel.errors import ConflictError
from newel.homes.entities import HOME
from newel.homes.models import Home
from newel.homes.schemas import HomeCreate, HomeListing
from newel.live.notices import HomesNotice
from newel.members.models import Membership, MembershipStatus, Role
from newel.transaction import Transaction
from newel.users.models import User

FIRST_REVISION = 1


async def list_homes(transaction: Transaction, user: User) -> list[HomeListing]:
    all_access = await list_home_access(transaction, user.id)
    statement = select(Home).where(col(Home.id).in_([access.home_id for access in all_access]))
    homes = {home.id: home for home in await transaction.session.exec(statement)}
    return [
        _build_listing(homes[access.home_id], access)
        for access in all_access
        if access.home_id in homes
    ]


async def create_home(transaction: Transaction, user: User, new_home: HomeCreate) -> HomeListing:
    """Create a home owned by `user`. Repeating the call with the same id changes nothing."""
    statement = insert(Home).values(
        **new_home.model_dump(),
        home_id=new_home.id,
        owner_id=user.id,
        revision=FIRST_REVISION,
        timestamps={},
        head_revision=FIRST_REVISION,
        entity_revisions={HOME.name: FIRST_REVISION},
        created_at=transaction.now,
    )
    if (await transaction.execute(statement.on_conflict_do_nothing())).rowcount:
        transaction.session.add(
            Membership(
                home_id=new_home.id,
                user_id=user.id,
                invite_email=user.email,
                role=Role.OWNER,
                status=MembershipStatus.ACTIVE,
                created_at=transaction.now,
            )
        )
        transaction.publish(HomesNotice(user_id=user.id))

    home = await transaction.session.get_one(Home, new_home.id)
    if home.owner_id != user.id or home.closes_at is not None:
        raise ConflictError("id_conflict", f"home id {home.id} is already in use")
    return _build_listing(home, await load_home_access(transaction, user.id, home.id))


def _build_listing(home: Home, access: HomeAccess) -> HomeListing:
    return HomeListing(
        id=home.id,
        name=home.name,
        units=home.units,
        currency=home.currency,
        role=access.role,
        access_version=access.version,
        capabilities=access.capabilities,
        closes_at=home.closes_at,
    )
