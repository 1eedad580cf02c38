from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from newel.access.service import load_session_access
from newel.auth.dependencies import Token
from newel.dependencies import get_context
from newel.sync.pull import pull_page
from newel.sync.push import push_mutations
from newel.sync.schemas import (
    MAX_REQUEST_BYTES,
    MAX_SAFE_INTEGER,
    PullResponse,
    PushRequest,
    PushResponse,
)
from newel.sync.serialization import build_json_response, serialize_rows
from newel.transaction import open_reader, open_transaction

router = APIRouter(tags=["sync"])


@router.patch("/sync", response_model=PushResponse, max_body_size=MAX_REQUEST_BYTES)
async def push_changes(request: Request, token: Token, body: PushRequest) -> Response:
    """Apply all of the mutations, or none: a refusal names the one that caused it."""
    async with open_transaction(get_context(request)) as transaction:
        access = await load_session_access(transaction, token, body.home_id, should_lock=True)
        result = await push_mutations(transaction, access, body.mutations)
    return build_json_response(
        {
            "revision": result.revision,
            "serverTime": transaction.now_ms,
            "rows": serialize_rows(access, result.rows),
        }
    )


@router.get("/sync", response_model=PullResponse)
async def pull_changes(
    request: Request,
    token: Token,
    home_id: Annotated[UUID, Query(alias="homeId")],
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Return the rows that changed after revision `since`, a page at a time."""
    async with open_reader(get_context(request)) as reader:
        access = await load_session_access(reader, token, home_id)
        page = await pull_page(reader, access, since)
    return build_json_response(
        {
            "revision": page.revision,
            "hasMore": page.has_more,
            "isSnapshot": page.is_snapshot,
            "accessVersion": access.version,
            "serverTime": reader.now_ms,
            "rows": page.rows,
        }
    )
