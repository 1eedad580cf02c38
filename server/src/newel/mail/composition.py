"""Builds a message from `<name>.html` and `<name>.txt`, whose line 1 is the subject."""

from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from newel.context import AppContext


def _collapse_whitespace(value: object) -> str:
    """Keep a user's text on its line, which may be the subject's."""
    return " ".join(str(value).split())


_templates = Environment(
    loader=PackageLoader("newel.mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    finalize=_collapse_whitespace,
)


def compose_message(
    context: AppContext, template_name: str, recipient: str, **values: object
) -> EmailMessage:
    subject, _, text = (
        _templates.get_template(f"{template_name}.txt").render(values).partition("\n")
    )
    sender = context.settings.mail_from
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    # `EmailMessage` would decode an encoded word (RFC 2047), which can hold a line break.
    message["Subject"] = subject.replace("=?", "= ?")
    message["Date"] = format_datetime(context.ports.clock.get_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(text.lstrip())
    html = _templates.get_template(f"{template_name}.html").render(values)
    message.add_alternative(html, subtype="html")
    return message
