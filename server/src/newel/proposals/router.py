from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from newel.access.dependencies import LockedAccess
from newel.access.home_access import HomeAccess
from newel.dependencies import RequestTransaction
from newel.proposals import decisions
from newel.proposals.schemas import ProposalApproval, ProposalOutcome
from newel.sync.changes import MergeResult
from newel.sync.serialization import build_json_response, serialize_rows

router = APIRouter(prefix="/homes/{homeId}/proposals/{proposalId}", tags=["proposals"])

ProposalIdPath = Annotated[UUID, Path(alias="proposalId")]


@router.post("/approve", response_model=ProposalOutcome)
async def approve_proposal(
    access: LockedAccess,
    transaction: RequestTransaction,
    proposal_id: ProposalIdPath,
    body: ProposalApproval,
) -> Response:
    """Apply the dates. Answers 409 unless it is pending and the schedule is at `baseRevision`."""
    result = await decisions.approve_proposal(transaction, access, proposal_id, body)
    return _build_outcome(access, result)


@router.post("/reject", response_model=ProposalOutcome)
async def reject_proposal(
    access: LockedAccess, transaction: RequestTransaction, proposal_id: ProposalIdPath
) -> Response:
    return _build_outcome(access, await decisions.reject_proposal(transaction, access, proposal_id))


@router.post("/withdraw", response_model=ProposalOutcome)
async def withdraw_proposal(
    access: LockedAccess, transaction: RequestTransaction, proposal_id: ProposalIdPath
) -> Response:
    result = await decisions.withdraw_proposal(transaction, access, proposal_id)
    return _build_outcome(access, result)


def _build_outcome(access: HomeAccess, result: MergeResult) -> Response:
    return build_json_response({"rows": serialize_rows(access, result.rows)})
