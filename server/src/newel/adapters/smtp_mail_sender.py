from dataclasses import dataclass, field
from email.message import EmailMessage

import aiosmtplib

from newel.ports import MailDeliveryError

# Below the 10 seconds after which the app gives up on a sign-in request.
TIMEOUT_SECONDS = 8
IMPLICIT_TLS_PORT = 465


@dataclass(frozen=True)
class SmtpMailSender:
    host: str
    port: int
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    is_tls_required: bool = True

    async def send_message(self, message: EmailMessage) -> None:
        has_implicit_tls = self.port == IMPLICIT_TLS_PORT
        try:
            await aiosmtplib.send(
                message,
                hostname=self.host,
                port=self.port,
                username=self.username,
                password=self.password,
                use_tls=has_implicit_tls,
                start_tls=self.is_tls_required and not has_implicit_tls,
                timeout=TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of an SMTP error may contain the recipient's address.
            raise MailDeliveryError(f"{type(error).__name__} from {self.host}") from None
