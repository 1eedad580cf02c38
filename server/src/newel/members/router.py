from importlib.resources import files
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status
from fastapi.responses import HTMLResponse

from newel.access.dependencies import CurrentAccess, LockedAccess
from newel.auth.dependencies import CurrentUser
from newel.dependencies import RequestTransaction
from newel.members import invitations, received_invitations, service
from newel.members.schemas import (
    InvitationCreate,
    MemberListing,
    OwnershipTransfer,
    ReceivedInvitation,
)

router = APIRouter(tags=["members"])

MemberIdPath = Annotated[UUID, Path(alias="memberId")]
InvitationIdPath = Annotated[UUID, Path(alias="invitationId")]

_INVITATION_PAGE = (files("newel.members") / "invitation_page.html").read_text(encoding="utf-8")


@router.get("/homes/{homeId}/members")
async def list_members(
    access: CurrentAccess, transaction: RequestTransaction
) -> list[MemberListing]:
    """List the members and pending invitations. A contractor gets only their own memberships."""
    return await service.list_members(transaction, access)


@router.post("/homes/{homeId}/members")
async def invite_member(
    access: LockedAccess, transaction: RequestTransaction, body: InvitationCreate
) -> MemberListing:
    """Send an invitation by e-mail. Repeating a pending one sends it again."""
    return service.build_listing(await invitations.invite_member(transaction, access, body))


@router.post("/homes/{homeId}/members/{memberId}/resend")
async def resend_invitation(
    access: LockedAccess, transaction: RequestTransaction, member_id: MemberIdPath
) -> MemberListing:
    """Send a pending invitation again, and restart its lifetime."""
    invitation = await invitations.resend_invitation(transaction, access, member_id)
    return service.build_listing(invitation)


@router.delete("/homes/{homeId}/members/{memberId}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_member(
    access: LockedAccess, transaction: RequestTransaction, member_id: MemberIdPath
) -> None:
    """Revoke a member, cancel an invitation or, with the caller's own membership, leave."""
    await service.remove_member(transaction, access, member_id)


@router.post("/homes/{homeId}/transfer", status_code=status.HTTP_204_NO_CONTENT)
async def transfer_home(
    access: LockedAccess, transaction: RequestTransaction, body: OwnershipTransfer
) -> None:
    """Make a co-homeowner the owner. The caller becomes a co-homeowner."""
    await service.transfer_home(transaction, access, body.member_id)


@router.get("/me/invitations")
async def list_invitations(
    user: CurrentUser, transaction: RequestTransaction
) -> list[ReceivedInvitation]:
    return await received_invitations.list_invitations(transaction, user)


@router.post("/me/invitations/{invitationId}/accept", status_code=status.HTTP_204_NO_CONTENT)
async def accept_invitation(
    user: CurrentUser, transaction: RequestTransaction, invitation_id: InvitationIdPath
) -> None:
    await received_invitations.accept_invitation(transaction, user, invitation_id)


@router.post("/me/invitations/{invitationId}/decline", status_code=status.HTTP_204_NO_CONTENT)
async def decline_invitation(
    user: CurrentUser, transaction: RequestTransaction, invitation_id: InvitationIdPath
) -> None:
    await received_invitations.decline_invitation(transaction, user, invitation_id)


@router.get("/invitations", include_in_schema=False)
async def get_invitation_page() -> HTMLResponse:
    """Serve the page that an invitation's link opens on a device without the app."""
    return HTMLResponse(_INVITATION_PAGE)
