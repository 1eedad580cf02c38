"""Decodes raw message bytes within fixed limits on size and nesting."""

import re
from datetime import UTC, datetime
from email import message_from_bytes
from email.errors import HeaderParseError
from email.header import decode_header
from email.message import Message
from email.parser import BytesHeaderParser
from email.policy import Compat32
from email.utils import parseaddr, parsedate_to_datetime
from itertools import islice

from newel.mailbox.parsing.html_text import convert_html
from newel.mailbox.parsing.plain_text import find_links, normalize_text
from newel.mailbox.parsing.types import Document, UnreadableMailError

# Text parts precede attachments, so only the head of a message is parsed.
MAX_HEAD_BYTES = 7_000_000
MAX_LINE_COUNT = 100_000
MAX_DEPTH = 20
MAX_PART_COUNT = 500
MAX_HEADER_LENGTH = 2_000
MAX_HEADER_SECTION_BYTES = 64_000
MAX_BODY_LENGTH = 1_000_000
PLAUSIBLE_YEARS = range(2000, 2200)

LINE_END = re.compile(rb"\r\n?|\n")
HTML_TAG = re.compile(r"<(?:!doctype html|html|body|table|td|div)\b", re.IGNORECASE)
SOFT_LINE_BREAK = re.compile(rb"=\r?\n")


class BoundedPolicy(Compat32):
    """Truncates headers, whose parameters the standard library parses in quadratic time."""

    def header_source_parse(self, sourcelines: list[str]) -> tuple[str, str]:
        name, value = super().header_source_parse(sourcelines)
        return name, value[:MAX_HEADER_LENGTH]

    def header_fetch_parse(self, name: str, value: str) -> str:
        return _encode_raw(value).decode("utf-8", "replace")


class BoundedMessage(Message):
    """Stops the parser as soon as the MIME tree exceeds MAX_DEPTH or MAX_PART_COUNT."""

    ancestors: tuple["BoundedMessage", ...] = ()
    descendant_count = 0

    def attach(self, payload: Message | str) -> None:
        if isinstance(payload, BoundedMessage):
            payload.ancestors = (*self.ancestors, self)
            root = payload.ancestors[0]
            root.descendant_count += 1
            if len(payload.ancestors) > MAX_DEPTH or root.descendant_count > MAX_PART_COUNT:
                raise UnreadableMailError(
                    f"MIME structure exceeds {MAX_DEPTH} levels or {MAX_PART_COUNT} parts"
                )
        super().attach(payload)


def read_message(raw: bytes) -> Message:
    head = raw[:MAX_HEAD_BYTES]
    last_line_end = next(islice(LINE_END.finditer(head), MAX_LINE_COUNT, None), None)
    head = head[: last_line_end.end()] if last_line_end else head
    head = head.removeprefix(b"\xef\xbb\xbf").lstrip()
    return message_from_bytes(head, BoundedMessage, policy=BoundedPolicy())


def read_headers(raw: bytes) -> Message:
    """Parses only the header section, which cannot exceed a limit."""
    return BytesHeaderParser(policy=BoundedPolicy()).parsebytes(raw[:MAX_HEADER_SECTION_BYTES])


def find_attached_message(message: Message) -> Message | None:
    """Returns the first message that was forwarded as an attachment of `message`."""
    for part in islice(message.walk(), 1, None):
        payload = part.get_payload()
        if part.get_content_type() == "message/rfc822" and isinstance(payload, list):
            return _decode_attached_message(part, payload)
        if part.get_content_maintype() != "multipart" and _has_eml_filename(part):
            return read_message(_get_payload_bytes(part))
    return None


def read_documents(message: Message, default_sent_at: datetime) -> list[Document]:
    """Returns the renderings of `message` that have text, HTML first."""
    html_bodies: list[str] = []
    plain_bodies: list[str] = []
    for part in message.walk():
        if _is_body(part):
            body = _decode_body(part)
            is_html = part.get_content_subtype() == "html" or HTML_TAG.search(body)
            (html_bodies if is_html else plain_bodies).append(body)
    if not html_bodies and not plain_bodies and HTML_TAG.search(message.preamble or ""):
        # Some senders omit the first boundary, which leaves the body in the preamble.
        html_bodies.append(_decode_bytes(_encode_raw(message.preamble or ""), None))

    html = convert_html("\n".join(html_bodies)[:MAX_BODY_LENGTH])
    plain_text = "\n".join(plain_bodies)[:MAX_BODY_LENGTH]
    sender_name, sender_address = read_sender(message)
    sent_at = read_sent_at(message)
    documents = [
        Document(
            subject=read_header(message, "Subject"),
            sender_name=sender_name,
            sender_address=sender_address,
            sent_at=sent_at or default_sent_at,
            is_dated=sent_at is not None,
            text=normalize_text(text),
            links=(*links, *find_links(text)),
            markup=html.markup,
        )
        for text, links in ((html.text, html.links), (plain_text, ()))
    ]
    return [document for document in documents if document.text] or documents[:1]


def read_header(message: Message, name: str) -> str:
    return _decode_words(message.get(name, ""))


def read_sender(message: Message) -> tuple[str, str]:
    """Returns the display name and the lowercase address of the From header."""
    # Nested comments make `parseaddr` recurse, so only a plausible length reaches it.
    name, address = parseaddr(message.get("From", "")[:300])
    return _decode_words(name), _decode_words(address).lower()


def read_sent_at(message: Message) -> datetime | None:
    """Returns the Date header, or the date of the latest Received header."""
    for value in (message.get("Date", ""), message.get("Received", "").rpartition(";")[2]):
        try:
            sent_at = parsedate_to_datetime(value.strip())
        except (ValueError, OverflowError):
            continue
        if sent_at.year in PLAUSIBLE_YEARS:
            return sent_at if sent_at.tzinfo else sent_at.replace(tzinfo=UTC)
    return None


def _decode_attached_message(part: Message, payload: list[Message | str]) -> Message | None:
    attached = payload[0] if payload else None
    if not isinstance(attached, Message):
        return None
    if part.get("Content-Transfer-Encoding", "").strip().lower() != "base64":
        return attached
    # RFC 2046 forbids base64 here, so the parser leaves it encoded; some clients send it anyway.
    attached["Content-Transfer-Encoding"] = "base64"
    return read_message(_get_payload_bytes(attached))


def _has_eml_filename(part: Message) -> bool:
    return ".eml" in f"{part.get('Content-Disposition')} {part.get('Content-Type')}".lower()


def _is_body(part: Message) -> bool:
    if part.is_multipart() or part.get_content_disposition() == "attachment":
        return False
    # A multipart whose boundary never appears has its body as one undivided payload.
    is_broken_multipart = part.get_content_maintype() == "multipart"
    return is_broken_multipart or part.get_content_type() in ("text/plain", "text/html")


def _encode_raw(text: str) -> bytes:
    """Recovers the bytes of text that the standard library has not decoded."""
    return text.encode("utf-8", "surrogateescape")


def _get_payload_bytes(part: Message) -> bytes:
    payload = part.get_payload(decode=True)
    return payload if isinstance(payload, bytes) else b""


def _decode_body(part: Message) -> str:
    is_encoding_undeclared = "Content-Transfer-Encoding" not in part
    if is_encoding_undeclared and _is_quoted_printable(_get_payload_bytes(part)):
        part["Content-Transfer-Encoding"] = "quoted-printable"
    return _decode_bytes(_get_payload_bytes(part)[:MAX_BODY_LENGTH], part.get_content_charset())


def _is_quoted_printable(payload: bytes) -> bool:
    return b"=3D" in payload and SOFT_LINE_BREAK.search(payload) is not None


def _decode_words(value: str) -> str:
    """Decodes the RFC 2047 encoded words in a header value."""
    try:
        chunks = decode_header(value) if value.isascii() else [(value, None)]
    except HeaderParseError:
        chunks = [(value, None)]
    text = "".join(
        chunk if isinstance(chunk, str) else _decode_bytes(chunk, charset)
        for chunk, charset in chunks
    )
    return " ".join(normalize_text(text).split())


def _decode_bytes(content: bytes, charset: str | None) -> str:
    try:
        text = content.decode(charset or "utf-8")
    except (LookupError, ValueError):
        text = content.decode("utf-8", "replace")
    # UTF-7 and the escape codecs can produce lone surrogates, which nothing downstream encodes.
    return text.encode("utf-8", "replace").decode("utf-8")
