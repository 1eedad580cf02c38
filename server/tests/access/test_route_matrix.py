"""Every route. One that can reach a home's data is called by every kind of caller on every plan."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from tests.access.matrix import CELLS, OK, Expected, create_matrix_home
from tests.access.route_call import RouteCall

PUBLIC_ROUTES = {
    "GET /openapi.json",
    "GET /health",
    "GET /health/ready",
    "GET /invitations",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/passkey/sign-in/options",
    "POST /auth/passkey/sign-in/verify",
}

# These act on the caller's own account, so neither a role nor a plan applies.
ACCOUNT_ROUTES = {
    "GET /homes",
    "POST /homes",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /auth/passkey/register/options",
    "POST /auth/passkey/register/verify",
    "GET /auth/passkeys",
    "DELETE /auth/passkeys/{passkeyId}",
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /me/invitations",
    "GET /mailbox",
    "POST /mailbox/replace-address",
    "GET /mailbox/messages",
    "GET /recalls",
    "POST /purchases",
    "PUT /push-token",
}

# Its handshake and its notices are tested in tests/live and with the sentinels.
SOCKET_ROUTES = {"WEBSOCKET /live"}

HOMEOWNERS = Expected((OK, OK, 403))
EDITORS = Expected((OK, OK, 403), unpaid=(OK, 402, 403))
PAID_HOMEOWNERS = Expected((OK, OK, 403), unpaid=(402, 402, 403))
OWNER = Expected((OK, 403, 403))
INVITEE = Expected((404, 404, 404), invited=OK)
MAILBOX_OWNER = Expected((OK, 404, 404))
# The owner's message is not about an order, so these decisions do not apply to it.
MAILBOX_OWNER_CONFLICT = Expected((409, 404, 404))

HOME_ROUTES = {
    "GET /sync": Expected((OK, OK, OK)),
    "PATCH /sync": EDITORS,
    "GET /files/{key}": Expected((OK, OK, 404)),
    "POST /files": Expected((OK, OK, 404), unpaid=(OK, 402, 404)),
    "GET /homes/{homeId}/projects/{projectId}/activity": HOMEOWNERS,
    "POST /homes/{homeId}/proposals/{proposalId}/approve": EDITORS,
    "POST /homes/{homeId}/proposals/{proposalId}/reject": EDITORS,
    "POST /homes/{homeId}/proposals/{proposalId}/withdraw": Expected(
        (403, 403, OK), unpaid=(403, 403, 402)
    ),
    "GET /mailbox/messages/{message_id}": MAILBOX_OWNER,
    "POST /mailbox/messages/{message_id}/assign": MAILBOX_OWNER_CONFLICT,
    "POST /mailbox/messages/{message_id}/confirm-cancellation": MAILBOX_OWNER_CONFLICT,
    "POST /mailbox/messages/{message_id}/undo": MAILBOX_OWNER_CONFLICT,
    "POST /mailbox/messages/{message_id}/dismiss": MAILBOX_OWNER,
    "DELETE /mailbox/messages/{message_id}": MAILBOX_OWNER,
    "GET /homes/{homeId}/members": Expected((OK, OK, OK)),
    "POST /homes/{homeId}/members": PAID_HOMEOWNERS,
    "POST /homes/{homeId}/members/{memberId}/resend": PAID_HOMEOWNERS,
    "DELETE /homes/{homeId}/members/{memberId}": HOMEOWNERS,
    "POST /homes/{homeId}/transfer": OWNER,
    "POST /me/invitations/{invitationId}/accept": INVITEE,
    "POST /me/invitations/{invitationId}/decline": INVITEE,
    "DELETE /homes/{homeId}": OWNER,
}


def list_routes(app) -> set[str]:
    return {
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }


async def call_anonymously(client, route: str) -> int:
    method, path = route.split()
    response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
    return response.status_code


def test_every_route_has_an_expectation(app):
    assert list_routes(app) == PUBLIC_ROUTES | ACCOUNT_ROUTES | SOCKET_ROUTES | HOME_ROUTES.keys()


async def test_only_public_routes_answer_without_a_session(app, client):
    open_routes = {
        route
        for route in list_routes(app) - SOCKET_ROUTES
        if await call_anonymously(client, route) != 401
    }

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize(("caller", "plan"), CELLS)
async def test_home_routes(context, accounts, caller, plan):
    statuses = {}
    home = await create_matrix_home(context, accounts, caller)
    for route in HOME_ROUTES:
        statuses[route] = await RouteCall(home, context, accounts, caller).send(route, plan)
        if statuses[route] == OK and not route.startswith("GET"):
            # The call changed the home, so the next route gets a new one.
            home = await create_matrix_home(context, accounts, caller)

    assert statuses == {
        route: expected.get_status(caller, plan) for route, expected in HOME_ROUTES.items()
    }
