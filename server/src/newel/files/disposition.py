"""The Content-Disposition header of a download (RFC 6266)."""

import mimetypes
import re
from urllib.parse import quote

from newel.files.content import IMAGE_MIMES

# A browser runs no script of these types in the storage service's origin.
_INLINE_MIMES = IMAGE_MIMES | {"application/pdf"}
_CONTROL_OR_SEPARATOR = re.compile(r"[\x00-\x1f\x7f/\\]+")
_NOT_PLAIN_ASCII = re.compile(r"[^A-Za-z0-9 ._()-]")


def build_content_disposition(name: str, mime: str) -> str:
    file_name = _CONTROL_OR_SEPARATOR.sub(" ", name).strip()
    is_inline = mime in _INLINE_MIMES
    if is_inline and mimetypes.guess_type(file_name)[0] != mime:
        file_name += mimetypes.guess_extension(mime) or ""
    return (
        f"{'inline' if is_inline else 'attachment'}; "
        f'filename="{_NOT_PLAIN_ASCII.sub("_", file_name)}"; '
        f"filename*=UTF-8''{quote(file_name, safe='')}"
    )
