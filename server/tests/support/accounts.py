"""Creates users, owners and members."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID, uuid4

from httpx import AsyncClient
from sqlmodel import col, update

from dev.accounts import PlanState, set_plan_state, sign_in_test_user
from newel.context import AppContext
from newel.live.notices import HomesNotice
from newel.members.models import Membership, MembershipStatus, Role
from newel.transaction import open_transaction
from newel.users.models import User
from tests.support.device import Device


def create_email() -> str:
    return f"user-{uuid4().hex}@example.com"


@dataclass
class Accounts:
    context: AppContext
    create_client: Callable[[], AsyncClient]

    async def sign_in(self, email: str | None = None, plan: PlanState | None = None) -> Device:
        """Start a session for `email`, by default that of a new user without a home."""
        async with open_transaction(self.context) as transaction:
            grant = await sign_in_test_user(transaction, email or create_email(), plan=plan)
        client = self.create_client()
        client.headers["Authorization"] = f"Bearer {grant.token}"
        return Device(grant.user.id, grant.user.email, grant.token, client)

    async def create_owner(self, plan: PlanState = "paid") -> Device:
        owner = await self.sign_in(plan=plan)
        await owner.create_home()
        return owner

    async def add_member(
        self,
        owner: Device,
        role: Role,
        project_id: object = None,
        *,
        status: MembershipStatus = MembershipStatus.ACTIVE,
        member: Device | None = None,
    ) -> Device:
        """Give `member`, by default a new user, a role in the home of `owner`."""
        member = member or await self.sign_in()
        member.home_id = owner.home_id
        async with open_transaction(self.context) as transaction:
            membership = Membership(
                home_id=owner.home_id,
                user_id=member.user_id,
                invite_email=member.email,
                role=role,
                project_id=UUID(str(project_id)) if project_id else None,
                status=status,
                created_at=transaction.now,
            )
            transaction.session.add(membership)
            transaction.publish(HomesNotice(user_id=member.user_id))
        return member

    async def revoke_member(self, member: Device, project_id: object = None) -> None:
        statement = update(Membership).where(
            col(Membership.user_id) == member.user_id, col(Membership.home_id) == member.home_id
        )
        if project_id:
            statement = statement.where(col(Membership.project_id) == UUID(str(project_id)))
        async with open_transaction(self.context) as transaction:
            await transaction.execute(statement.values(status=MembershipStatus.REVOKED))
            transaction.publish(HomesNotice(user_id=member.user_id))

    async def set_plan(self, device: Device, plan: PlanState) -> None:
        async with open_transaction(self.context) as transaction:
            user = await transaction.session.get_one(User, device.user_id)
            await set_plan_state(transaction, user, plan)
