from pathlib import Path

from pydantic import SecretStr

from newel.settings import LocalConnectionSettings, Settings


class DevSettings(LocalConnectionSettings, Settings):
    """Defaults that work with a local PostgreSQL and Redis. The environment overrides each."""

    token_secret: SecretStr = SecretStr("insecure-placeholder-for-development-only")
    mail_from: str = "Newel <hello@newel.example>"
    mailbox_domain: str = "in.newel.example"
    passkey_rp_id: str = "localhost"

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    smtp_port: int = 2525
    mail_sink_port: int = 1025
    preview_port: int = 8080
    storage_directory: Path = Path(__file__).parents[2] / "build" / "storage"

    @property
    def preview_origins(self) -> list[str]:
        return [f"http://{host}:{self.preview_port}" for host in ("localhost", "127.0.0.1")]

    @property
    def api_url(self) -> str:
        return f"http://{self.api_host}:{self.api_port}"
