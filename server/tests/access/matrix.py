"""The axes of the access matrix, and a home in which one cell of it is exercised."""

from dataclasses import dataclass
from itertools import product
from uuid import UUID

from httpx import Response

from newel.context import AppContext
from newel.members.models import MembershipStatus, Role
from tests.support.accounts import Accounts
from tests.support.device import Device
from tests.support.homes import RowIds, fill_home
from tests.support.members import invite

MEMBERS = ("owner", "cohomeowner", "contractor")
OUTSIDERS = ("invited", "revoked", "non-member")
PLANS = ("paid", "free", "lapsed")
CELLS = list(product((*MEMBERS, *OUTSIDERS), PLANS))

OK = 200


@dataclass(frozen=True)
class Expected:
    """The status for the owner, a co-homeowner and a contractor, by the owner's plan."""

    paid: tuple[int, int, int]
    # For the free and lapsed plans. The default is the same as `paid`.
    unpaid: tuple[int, int, int] | None = None
    invited: int = 404

    def get_status(self, caller: str, plan: str) -> int:
        if caller in OUTSIDERS:
            return self.invited if caller == "invited" else 404
        statuses = self.paid if plan == "paid" else (self.unpaid or self.paid)
        return statuses[MEMBERS.index(caller)]


def get_status(response: Response) -> int:
    return OK if response.is_success else response.status_code


@dataclass
class MatrixHome:
    owner: Device
    caller: Device
    row_ids: RowIds
    # Addressed to the caller when they are the invited user.
    invitation_id: str


async def create_matrix_home(
    context: AppContext, accounts: Accounts, caller_name: str
) -> MatrixHome:
    """Create a paid home with a row of every entity, and a caller of the kind `caller_name`."""
    owner = await accounts.create_owner()
    row_ids = await fill_home(context, owner.home_id)
    caller = await _create_caller(accounts, owner, caller_name, UUID(row_ids["project"]))
    invitee_email = caller.email if caller_name == "invited" else "invitee@example.com"
    invitation = (await invite(owner, invitee_email)).raise_for_status().json()
    return MatrixHome(owner, caller, row_ids, invitation["id"])


async def _create_caller(accounts: Accounts, owner: Device, name: str, project_id: UUID) -> Device:
    match name:
        case "owner":
            return owner
        case "cohomeowner":
            return await accounts.add_member(owner, Role.COHOMEOWNER)
        case "contractor":
            return await accounts.add_member(owner, Role.CONTRACTOR, project_id)
        case "revoked":
            revoked = MembershipStatus.REVOKED
            return await accounts.add_member(owner, Role.COHOMEOWNER, status=revoked)
    outsider = await accounts.sign_in()
    outsider.home_id = owner.home_id
    return outsider
