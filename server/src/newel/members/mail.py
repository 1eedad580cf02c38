"""E-mail between members. It is stored with the action that causes it, then sent by a job."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select

from newel.context import AppContext
from newel.mail.composition import compose_message
from newel.members.models import MemberMail
from newel.ports import MailDeliveryError
from newel.settings import Settings
from newel.transaction import Transaction, open_transaction

logger = structlog.get_logger()

RETENTION_PERIOD = timedelta(days=1)


def get_invitations_url(settings: Settings) -> str:
    """Return the link that opens the app's invitations, or without the app a page of the API."""
    base_url = str(settings.public_url or f"https://{settings.passkey_rp_id}")
    return f"{base_url.rstrip('/')}/invitations"


def enqueue_mail(
    transaction: Transaction, user_id: UUID, recipient: str, template_name: str, **values: str
) -> None:
    mail = MemberMail(
        user_id=user_id,
        recipient=recipient,
        template_name=template_name,
        template_values=values,
        created_at=transaction.now,
    )
    transaction.session.add(mail)
    transaction.enqueue_job("send_member_mail", mail.id)


async def send_mail(context: AppContext, mail_id: UUID) -> None:
    """Send `mail_id` unless it was sent, or another worker is sending it."""
    statement = (
        select(MemberMail)
        .where(MemberMail.id == mail_id, ~col(MemberMail.is_sent))
        .with_for_update(skip_locked=True)
    )
    async with open_transaction(context) as transaction:
        mail = (await transaction.session.exec(statement)).first()
        if mail is None:
            return
        message = compose_message(
            context, mail.template_name, mail.recipient, **mail.template_values
        )
        try:
            await context.ports.mail_sender.send_message(message)
        except MailDeliveryError:
            logger.warning("member_mail_not_sent", mail_id=str(mail_id))
        else:
            mail.is_sent = True


async def requeue_unsent_mail(transaction: Transaction) -> None:
    """Delete the mail that is older than `RETENTION_PERIOD`, and retry what is unsent."""
    oldest_time = transaction.now - RETENTION_PERIOD
    await transaction.execute(delete(MemberMail).where(col(MemberMail.created_at) < oldest_time))
    statement = select(col(MemberMail.id)).where(~col(MemberMail.is_sent))
    for mail_id in await transaction.session.exec(statement):
        transaction.enqueue_job("send_member_mail", mail_id)
