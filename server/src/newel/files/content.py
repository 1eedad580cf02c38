"""Turns an uploaded file into what is stored. The client's file name and type play no part."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import SEEK_END
from typing import IO

import filetype  # type: ignore[import-untyped]

from newel.files import images

UNKNOWN_MIME = "application/octet-stream"
IMAGE_MIMES = {
    "image/apng",
    "image/avif",
    "image/gif",
    "image/heic",
    "image/jpeg",
    "image/png",
    "image/webp",
}

# A decoded image takes up to 256 MB, so few are processed at a time.
_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="upload")


@dataclass(frozen=True)
class Content:
    original: IO[bytes]
    mime: str
    size_bytes: int
    # None unless the content is an image.
    thumbnail: IO[bytes] | None


async def prepare_content(source: IO[bytes]) -> Content:
    return await asyncio.get_running_loop().run_in_executor(_EXECUTOR, _prepare_content, source)


def measure_size(stream: IO[bytes]) -> int:
    """Return the size of `stream` in bytes, and rewind it."""
    size_bytes = stream.seek(0, SEEK_END)
    stream.seek(0)
    return size_bytes


def _prepare_content(source: IO[bytes]) -> Content:
    original, mime = source, filetype.guess_mime(source) or UNKNOWN_MIME
    thumbnail = None
    if mime in IMAGE_MIMES:
        image = images.decode_image(source)
        thumbnail = images.create_thumbnail(image)
        if not images.can_store_unchanged(image):
            original, mime = images.encode_without_metadata(image)
    return Content(original, mime, measure_size(original), thumbnail)
