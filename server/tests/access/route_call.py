from dataclasses import dataclass

from newel.context import AppContext
from newel.mailbox.intake import store_message
from newel.mailbox.processing import process_message
from newel.members.models import Role
from newel.transaction import open_transaction
from tests.access.matrix import MatrixHome, get_status
from tests.mailbox.messages import build_message
from tests.support.accounts import Accounts
from tests.support.changes import Json, build_create, build_mutation
from tests.support.members import get_head_revision, list_members


@dataclass
class RouteCall:
    """Creates what a route needs on the paid plan, then calls it on the plan under test."""

    home: MatrixHome
    context: AppContext
    accounts: Accounts
    caller_name: str

    async def send(self, route: str, plan: str) -> int:
        method, path = route.split()
        await self.accounts.set_plan(self.home.owner, "paid")
        url = await self._build_url(path)
        options = await self._build_options(route)
        await self.accounts.set_plan(self.home.owner, plan)
        return get_status(await self.home.caller.client.request(method, url, **options))

    async def _build_url(self, path: str) -> str:
        home = self.home
        values = {
            "homeId": home.owner.home_id,
            "projectId": home.row_ids["project"],
            "memberId": home.invitation_id,
            "invitationId": home.invitation_id,
        }
        factories = {
            "proposalId": self._create_proposal,
            "key": self._upload_file,
            "message_id": self._create_message,
        }
        values |= {name: await create() for name, create in factories.items() if name in path}
        return path.format_map(values)

    async def _build_options(self, route: str) -> Json:
        home_id = str(self.home.owner.home_id)
        if route == "GET /sync":
            return {"params": {"homeId": home_id}}
        if route == "PATCH /sync":
            mutation = build_mutation(build_create("room"))
            return {"json": {"homeId": home_id, "mutations": [mutation]}}
        if route == "POST /files":
            return self._build_upload_options()
        if route == "POST /homes/{homeId}/members":
            return {"json": {"email": "partner@example.com", "role": "cohomeowner"}}
        if route.endswith("/transfer"):
            return {"json": {"memberId": await self._create_cohomeowner()}}
        if route.endswith("/approve"):
            return {"json": {"baseRevision": await get_head_revision(self.home.owner)}}
        if route.endswith(("/assign", "/confirm-cancellation")):
            return {"json": {"itemIds": [self.home.row_ids["item"]]}}
        return {}

    def _build_upload_options(self) -> Json:
        home_id, row_id = str(self.home.owner.home_id), self.home.row_ids["fileDoc"]
        parameters = {"homeId": home_id, "entity": "fileDoc", "rowId": row_id}
        return {"params": parameters, "files": {"file": b"%PDF-1.7 receipt"}}

    async def _upload_file(self) -> str:
        response = await self.home.owner.client.post("/files", **self._build_upload_options())
        return response.raise_for_status().json()["storageKey"]

    async def _create_proposal(self) -> str:
        """A contractor gets their own proposal, and any other caller somebody else's."""
        row_ids = self.home.row_ids
        if self.caller_name != "contractor":
            return row_ids["dateProposal"]
        return await self.home.caller.create_row(
            "dateProposal", projectId=row_ids["project"], phaseId=row_ids["phase"]
        )

    async def _create_cohomeowner(self) -> str:
        member = await self.accounts.add_member(self.home.owner, Role.COHOMEOWNER)
        members = await list_members(self.home.owner)
        return next(listing["id"] for listing in members if listing["email"] == member.email)

    async def _create_message(self) -> str:
        owner = self.home.owner
        content = bytes(build_message("Hello", "See you on Monday", sender=owner.email))
        async with open_transaction(self.context) as transaction:
            message = await store_message(transaction, owner.user_id, owner.email, content)
        await process_message(self.context, message.id)
        return str(message.id)
