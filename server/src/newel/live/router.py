import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from newel.dependencies import get_context
from newel.errors import UnauthorizedError
from newel.live.connection import LiveConnection
from newel.live.hub import NoticeHub
from newel.live.subscriber import SubscriptionInterruptedError

HANDSHAKE_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class Handshake(BaseModel):
    token: str


@router.websocket("/live")
async def stream_notices(websocket: WebSocket) -> None:
    """Send change notices. The token is the first message, because URLs end up in logs."""
    hub: NoticeHub = websocket.app.state.notice_hub
    await websocket.accept()
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            token = await _receive_token(websocket)
            await hub.wait_until_subscribed()
        await LiveConnection(get_context(websocket), hub, websocket, token).run()
    except* WebSocketDisconnect:
        pass
    except* (UnauthorizedError, ValidationError):
        await _close_socket(websocket, UNAUTHORIZED_CLOSE_CODE)
    except* (SubscriptionInterruptedError, TimeoutError):
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def _receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return Handshake.model_validate_json(message.get("text") or "").token


async def _close_socket(websocket: WebSocket, code: int) -> None:
    # Either is raised if the device closed the socket first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(code)
