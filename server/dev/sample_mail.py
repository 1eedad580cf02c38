"""Sends mail to the SMTP receiver on behalf of a browser, which cannot speak SMTP."""

from datetime import UTC, datetime
from email.message import EmailMessage

import aiosmtplib
from fastapi import APIRouter, status

from newel.errors import BadRequestError
from newel.schemas import ApiModel


class SampleMail(ApiModel):
    sender: str
    recipient: str
    subject: str
    text: str


def create_sample_mail_router(smtp_port: int) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.post("/inbound-mail", status_code=status.HTTP_204_NO_CONTENT)
    async def send_sample_mail(body: SampleMail) -> None:
        message = EmailMessage()
        message["From"] = body.sender
        message["To"] = body.recipient
        message["Subject"] = body.subject
        message["Date"] = datetime.now(UTC).astimezone()
        message.set_content(body.text)
        try:
            await aiosmtplib.send(
                message, hostname="127.0.0.1", port=smtp_port, local_hostname="localhost"
            )
        except aiosmtplib.SMTPException as error:
            raise BadRequestError("mail_refused", str(error)) from error

    return router
