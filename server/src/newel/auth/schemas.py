from datetime import datetime

from pydantic import Field

from newel.fields import EmailAddress
from newel.schemas import ApiModel
from newel.users.schemas import Profile


class CodeRequest(ApiModel):
    email: EmailAddress


class CodeVerification(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionGrant(ApiModel):
    token: str
    expires_at: datetime
    user: Profile
    is_new_user: bool
