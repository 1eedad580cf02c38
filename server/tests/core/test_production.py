import secrets

import pytest
from httpx import ASGITransport, AsyncClient

from dev.settings import DevSettings
from newel import asgi
from newel.production import ProductionSettings
from newel.settings import load_settings


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, settings):
    variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "MAIL_FROM": "Newel <hello@newel.example>",
        "MAILBOX_DOMAIN": "in.newel.example",
        "PASSKEY_RP_ID": "newel.example",
        "MAIL_RELAY_HOST": "smtp.newel.example",
        "S3_BUCKET": "newel",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
        "AWS_EC2_METADATA_DISABLED": "true",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "secret",
    [
        "short",
        "x" * 64,
        "CHANGE-ME-0123456789-0123456789-0123456789",
        DevSettings.model_fields["token_secret"].default.get_secret_value(),
    ],
)
def test_placeholder_secret_stops_startup(monkeypatch, secret):
    monkeypatch.setenv("TOKEN_SECRET", secret)

    with pytest.raises(SystemExit, match=r"TOKEN_SECRET: .* not a placeholder"):
        load_settings(ProductionSettings)


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("S3_BUCKET")

    with pytest.raises(SystemExit, match="S3_BUCKET: Field required"):
        load_settings(ProductionSettings)


async def test_production_app_has_no_dev_routes(monkeypatch):
    monkeypatch.setattr(asgi, "configure_logging", lambda: None)
    transport = ASGITransport(asgi.create_production_app())

    response = await AsyncClient(transport=transport).post("http://testserver/dev/sessions")

    assert response.status_code == 404
