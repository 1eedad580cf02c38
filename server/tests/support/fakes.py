from datetime import UTC, datetime, timedelta
from email.message import EmailMessage

from newel.ports import MailDeliveryError

START_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self) -> None:
        self.time = START_TIME

    def get_time(self) -> datetime:
        return self.time

    def get_time_ms(self) -> int:
        return int(self.time.timestamp() * 1000)

    def advance(self, **duration: float) -> None:
        self.time += timedelta(**duration)


class RecordingMailSender:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_available = True

    async def send_message(self, message: EmailMessage) -> None:
        if not self.is_available:
            raise MailDeliveryError("the mail server is unavailable")
        self.messages.append(message)
