"""The production composition root: settings from the environment, and the real adapters."""

from contextlib import AbstractAsyncContextManager

from pydantic import SecretStr, field_validator

from newel.adapters.s3_storage import S3Storage
from newel.adapters.smtp_mail_sender import SmtpMailSender
from newel.adapters.system_clock import SystemClock
from newel.bootstrap import open_context
from newel.context import AppContext
from newel.logs import configure_logging
from newel.ports import Ports
from newel.settings import Settings

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_WORDS = ("changeme", "changethis", "example", "insecure", "placeholder", "secret")


class ProductionSettings(Settings):
    mail_relay_host: str
    mail_relay_port: int = 587
    mail_relay_username: str | None = None
    mail_relay_password: SecretStr | None = None
    mail_relay_requires_tls: bool = True

    s3_bucket: str
    s3_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    @field_validator("token_secret")
    @classmethod
    def refuse_placeholder(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        letters = "".join(filter(str.isalpha, value.lower()))
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(word in letters for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_LENGTH} random characters, not a placeholder; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


def create_ports(settings: ProductionSettings) -> Ports:
    password = settings.mail_relay_password
    return Ports(
        clock=SystemClock(),
        mail_sender=SmtpMailSender(
            host=settings.mail_relay_host,
            port=settings.mail_relay_port,
            username=settings.mail_relay_username,
            password=password.get_secret_value() if password else None,
            is_tls_required=settings.mail_relay_requires_tls,
        ),
        storage=S3Storage(
            bucket=settings.s3_bucket,
            endpoint_url=settings.s3_endpoint_url,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
    )


def open_production_context(
    settings: ProductionSettings,
) -> AbstractAsyncContextManager[AppContext]:
    configure_logging()
    return open_context(settings, create_ports(settings))
