"""A mail relay that, like a hosted one, accepts mail only over TLS and with a password."""

import asyncio

from aiosmtpd.smtp import SMTP, AuthResult

from dev.mail_sink import MailSink
from tests.deployment.certificates import Certificate
from tests.deployment.programs import HOST

USERNAME = "newel"
PASSWORD = "relay-password"


def _check_login(server, session, envelope, mechanism, login) -> AuthResult:
    is_valid = (login.login.decode(), login.password.decode()) == (USERNAME, PASSWORD)
    return AuthResult(success=is_valid, handled=False)


async def start_relay(
    sink: MailSink, certificate: Certificate, port: int, *, has_implicit_tls: bool = False
) -> asyncio.Server:
    tls_context = certificate.create_server_context()

    def create_protocol() -> SMTP:
        return SMTP(
            sink,
            hostname="localhost",
            tls_context=None if has_implicit_tls else tls_context,
            require_starttls=not has_implicit_tls,
            authenticator=_check_login,
            auth_required=not has_implicit_tls,
            auth_require_tls=not has_implicit_tls,
        )

    return await asyncio.get_running_loop().create_server(
        create_protocol, HOST, port, ssl=tls_context if has_implicit_tls else None
    )
