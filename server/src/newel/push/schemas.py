from pydantic import Field

from newel.push.models import NotificationCategory
from newel.schemas import ApiModel


class PushRegistration(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,1024}$", description="Printable ASCII.")
    muted_categories: set[NotificationCategory]
