"""Builds the e-mails that the mailbox tests send."""

import tomllib
from dataclasses import dataclass
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path

from newel.mailbox.parsing.parser import parse_mail
from newel.mailbox.parsing.types import Extraction

SENT_AT = datetime(2027, 1, 11, 9, 30, tzinfo=UTC)
STORE = "Harbor Plumbing <orders@harborplumbing.example>"


def build_message(subject, text=None, *, html=None, sender=STORE, sent_at=SENT_AT):
    message = EmailMessage()
    message["From"] = sender
    message["Subject"] = subject
    if sent_at:
        message["Date"] = sent_at
    message.set_content(html or text or "", subtype="html" if html else "plain")
    return message


def build_forward(original, *, sender="sam@example.com", sent_at=SENT_AT):
    """Returns `original` forwarded inline, in Gmail's format."""
    body = original.get_content()
    headers = [
        "---------- Forwarded message ---------",
        f"From: {original['From']}",
        f"Date: {original['Date'].datetime:%a, %b %d, %Y at %I:%M %p}",
        f"Subject: {original['Subject']}",
        f"To: <{sender}>",
    ]
    subject = f"Fwd: {original['Subject']}"
    if original.get_content_subtype() == "html":
        quoted = "<br>".join(line.replace("<", "&lt;") for line in headers)
        html = f"<div>{quoted}</div><br>{body}"
        return build_message(subject, html=html, sender=sender, sent_at=sent_at)
    return build_message(subject, "\n".join([*headers, "", body]), sender=sender, sent_at=sent_at)


def extract(message):
    return parse_mail(bytes(message), SENT_AT).extraction


@dataclass(frozen=True)
class CorpusEntry:
    name: str
    message: EmailMessage
    expected: Extraction


def load_corpus():
    entries = []
    for path in sorted((Path(__file__).parent / "corpus").glob("*.toml")):
        for name, fields in tomllib.loads(path.read_text(encoding="utf-8")).items():
            expected = Extraction(**fields.pop("expected"))
            entries.append(CorpusEntry(f"{path.stem}-{name}", build_message(**fields), expected))
    return entries


def mutate_message(raw, generator):
    content = bytearray(raw)
    for _ in range(generator.randint(1, 12)):
        start = generator.randrange(len(content) + 1)
        source = generator.randrange(len(raw))
        content[start : start + generator.randint(0, 12)] = generator.choice(
            [generator.randbytes(3), raw[source : source + 40], b"\x00", b"9" * 12, b"=?", b""]
        )
    return bytes(content)
