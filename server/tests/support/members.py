"""The requests about members and proposals."""

from httpx import Response

from tests.support.changes import Json
from tests.support.device import Device


async def invite(device: Device, email: str, project_id: str | None = None) -> Response:
    """Invite a contractor to `project_id` or, without it, a co-homeowner."""
    role = "contractor" if project_id else "cohomeowner"
    body = {"email": email, "role": role, "projectId": project_id}
    return await device.client.post(f"/homes/{device.home_id}/members", json=body)


async def list_invitations(device: Device) -> list[Json]:
    return (await device.client.get("/me/invitations")).raise_for_status().json()


async def answer_invitation(device: Device, invitation_id: str, answer: str) -> Response:
    return await device.client.post(f"/me/invitations/{invitation_id}/{answer}")


async def join_home(owner: Device, member: Device, project_id: str | None = None) -> str:
    """Invite `member`, accept as them, and return the id of the membership."""
    invitation = (await invite(owner, member.email, project_id)).raise_for_status().json()
    (await answer_invitation(member, invitation["id"], "accept")).raise_for_status()
    member.home_id = owner.home_id
    return invitation["id"]


async def list_members(device: Device) -> list[Json]:
    return (await device.client.get(f"/homes/{device.home_id}/members")).raise_for_status().json()


async def remove_member(device: Device, member_id: str) -> Response:
    return await device.client.delete(f"/homes/{device.home_id}/members/{member_id}")


async def resend_invitation(device: Device, member_id: str) -> Response:
    return await device.client.post(f"/homes/{device.home_id}/members/{member_id}/resend")


async def transfer_home(device: Device, member_id: str) -> Response:
    body = {"memberId": member_id}
    return await device.client.post(f"/homes/{device.home_id}/transfer", json=body)


async def get_head_revision(device: Device) -> int:
    return (await device.pull()).raise_for_status().json()["revision"]


async def decide_proposal(
    device: Device, proposal_id: str, action: str, **body: object
) -> Response:
    url = f"/homes/{device.home_id}/proposals/{proposal_id}/{action}"
    return await device.client.post(url, json=body or None)


async def approve_proposal(device: Device, proposal_id: str, **inputs: object) -> Response:
    """Approve with schedule `inputs` that were computed from the current revision."""
    revision = await get_head_revision(device)
    return await decide_proposal(device, proposal_id, "approve", baseRevision=revision, **inputs)
