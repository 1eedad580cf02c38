"""Configuration. Each field is read from the environment variable of the same name."""

from typing import TypeVar

from pydantic import SecretStr, ValidationError
from pydantic_settings import BaseSettings


class DatabaseSettings(BaseSettings):
    """All that `newel migrate` needs."""

    database_url: str
    database_pool_size: int = 10


class Settings(DatabaseSettings):
    redis_url: str
    # Prefixes the job queue and the notice channel, so that deployments can share a Redis.
    redis_namespace: str = "newel"

    # Signs session tokens and keys the hashes of sign-in codes.
    token_secret: SecretStr

    mail_from: str
    mailbox_domain: str

    passkey_rp_id: str
    # Origins besides `https://<passkey_rp_id>` and those of the Android certificates.
    passkey_extra_origins: list[str] = []
    # `<team id>.<bundle id>` of each iOS app.
    apple_app_ids: list[str] = []
    android_package_name: str = "app.newel.mobile"
    # SHA-256 fingerprints of the signing certificates, as colon-separated hexadecimal.
    android_certificate_fingerprints: list[str] = []


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a line for each invalid variable, without its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
