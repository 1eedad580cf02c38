"""Routes under /dev, for the preview's dev panel and the end-to-end tests."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from dev.accounts import PlanState, set_plan_state, sign_in_test_user
from dev.disk_storage import DiskStorage
from dev.mail_sink import MailSink, SinkMessage
from newel.auth.schemas import SessionGrant
from newel.dependencies import RequestTransaction
from newel.errors import NotFoundError
from newel.fields import EmailAddress
from newel.schemas import ApiModel
from newel.users.schemas import Profile
from newel.users.service import find_user


class SessionRequest(ApiModel):
    email: EmailAddress
    display_name: str | None = None
    plan: PlanState | None = None


class PlanRequest(ApiModel):
    email: EmailAddress
    plan: PlanState


def create_dev_router(mail_sink: MailSink, storage: DiskStorage) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/sessions")
    async def create_session(transaction: RequestTransaction, body: SessionRequest) -> SessionGrant:
        return await sign_in_test_user(transaction, body.email, body.display_name, body.plan)

    @router.put("/plan")
    async def change_plan(transaction: RequestTransaction, body: PlanRequest) -> Profile:
        user = await find_user(transaction, body.email)
        if user is None:
            raise NotFoundError("user_not_found", f"no user has the address {body.email}")
        await set_plan_state(transaction, user, body.plan)
        return Profile.from_user(user, transaction.now)

    @router.get("/mail")
    async def list_mail(to: str | None = None) -> list[SinkMessage]:
        return mail_sink.list_messages(to)

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        code = mail_sink.find_sign_in_code(email)
        if code is None:
            raise NotFoundError("code_not_found", f"no code was sent to {email}")
        return {"code": code}

    @router.get("/storage")
    async def get_object(signature: str) -> FileResponse:
        return storage.serve_object(signature)

    return router
