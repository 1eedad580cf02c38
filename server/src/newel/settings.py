"""Configuration. Each field is read from the environment variable of the same name."""

from typing import TypeVar

from pydantic import HttpUrl, NonNegativeInt, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError


class DatabaseSettings(BaseSettings):
    """All that `newel migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    database_pool_size: PositiveInt = 10


class ConnectionSettings(DatabaseSettings):
    redis_url: str
    # Prefixes the job queue and the notice channel, which Redis shares between its databases.
    redis_namespace: str = "newel"


class LocalConnectionSettings(ConnectionSettings):
    """For development and operator commands. No production process has a default address."""

    database_url: str = "postgresql://localhost/newel_dev"
    redis_url: str = "redis://localhost:6379/0"


class Settings(ConnectionSettings):
    # Part of every access version. Raising it after a restore makes devices download again.
    replica_generation: NonNegativeInt = 0

    # Signs session tokens and keys the hashes of sign-in codes.
    token_secret: SecretStr

    mail_from: str
    mailbox_domain: str

    # The API's address in e-mailed links. None means `https://<passkey_rp_id>`.
    public_url: HttpUrl | None = None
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
    except SettingsError as error:
        lines = [f'{error}: expected a JSON array, such as ["a", "b"]']
    raise SystemExit("\n".join(["Invalid environment variables:", *lines]))
