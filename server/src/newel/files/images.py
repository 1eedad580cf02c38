"""Decodes uploaded images, removes their metadata and makes their thumbnails."""

from io import BytesIO
from typing import IO

import pillow_heif
from PIL import Image, ImageOps

from newel.errors import InvalidRequestError

MAX_PIXEL_COUNT = 64_000_000
THUMBNAIL_DIMENSION = 640
THUMBNAIL_MIME = "image/jpeg"
THUMBNAIL_QUALITY = 80
PHOTO_QUALITY = 90

# Pillow runs no other decoder on an upload.
_DECODED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "HEIF", "AVIF")
# The formats that both iOS and Android display.
_PORTABLE_FORMATS = {"JPEG", "PNG", "GIF", "WEBP"}
# The entries of `Image.info` that only describe the encoding. Any other may hold a location.
_ENCODING_INFO_KEYS = {
    *("adobe", "adobe_transform", "jfif", "jfif_density", "jfif_unit", "jfif_version"),
    *("aspect", "dpi", "interlace", "progression", "progressive"),
    *("background", "chromaticity", "gamma", "icc_profile", "srgb", "transparency"),
    *("duration", "extension", "loop", "timestamp", "version"),
}

pillow_heif.register_heif_opener()


def decode_image(source: IO[bytes]) -> Image.Image:
    """Decode `source` and turn it upright. Its size is checked before any pixel is decoded."""
    try:
        image = Image.open(source, formats=_DECODED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError:
        message = f"the image has more than {MAX_PIXEL_COUNT} pixels"
        raise InvalidRequestError("image_too_large", message) from None
    # Each decoder reports damaged data with its own choice of these.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise InvalidRequestError("invalid_image", "the image cannot be decoded") from error
    return image


def can_store_unchanged(image: Image.Image) -> bool:
    return image.format in _PORTABLE_FORMATS and image.info.keys() <= _ENCODING_INFO_KEYS


def encode_without_metadata(image: Image.Image) -> tuple[BytesIO, str]:
    """Return the pixels of `image` as a new file, and that file's media type."""
    if image.has_transparency_data:
        return _encode_image(image.convert("RGBA"), "PNG"), "image/png"
    if image.format == "PNG":
        return _encode_image(image.convert("RGB"), "PNG"), "image/png"
    return _encode_image(_convert_to_rgb(image), "JPEG", quality=PHOTO_QUALITY), "image/jpeg"


def create_thumbnail(image: Image.Image) -> BytesIO:
    thumbnail = _convert_to_rgb(image)
    thumbnail.thumbnail((THUMBNAIL_DIMENSION, THUMBNAIL_DIMENSION))
    return _encode_image(thumbnail, "JPEG", quality=THUMBNAIL_QUALITY)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy of `image` in which transparent areas are white."""
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    converted_image = image.convert("RGB")
    if image.mode != "RGB":
        # The profile describes the previous color space.
        converted_image.info.pop("icc_profile", None)
    return converted_image


def _encode_image(image: Image.Image, format_name: str, **options: int) -> BytesIO:
    icc_profile = image.info.get("icc_profile")
    image.info = {}
    output = BytesIO()
    image.save(output, format_name, icc_profile=icc_profile, **options)
    output.seek(0)
    return output
