import struct
import zlib
from email.message import EmailMessage
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.files.client import add_file, download_file, encode_image, post_file, request_url
from tests.support.device import get_error


def build_exif(orientation: int = 1) -> bytes:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: "Maple Street"}
    return exif.tobytes()


def build_png_header(width: int, height: int) -> bytes:
    """Build a PNG that declares `width` by `height` pixels."""
    png = bytearray(encode_image(format_name="PNG"))
    png[16:24] = struct.pack(">II", width, height)
    png[29:33] = struct.pack(">I", zlib.crc32(png[12:29]))
    return bytes(png)


@pytest.fixture
def round_trip(owner, storage):
    async def upload_and_download(content, variant="original", **fields):
        _, storage_key = await add_file(owner, content, **fields)
        return await download_file(owner, storage, storage_key, variant)

    return upload_and_download


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "GIF", "WEBP"])
async def test_image_without_metadata_keeps_its_bytes(round_trip, format_name):
    content = encode_image(format_name=format_name)

    assert (await round_trip(content)).content == content


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
async def test_exif_location_is_removed(round_trip, format_name, variant):
    content = encode_image(format_name=format_name, exif=build_exif())
    assert b"Maple Street" in content

    assert b"Maple Street" not in (await round_trip(content, variant)).content


async def test_xmp_location_is_removed(round_trip):
    content = encode_image(xmp=b"<exif:GPSLatitude>48,51N</exif:GPSLatitude>")

    assert b"GPSLatitude" not in (await round_trip(content)).content


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
@pytest.mark.parametrize("format_name", ["JPEG", "HEIF"])
async def test_rotated_photo_is_turned_upright(round_trip, format_name, variant):
    content = encode_image((400, 200), format_name, exif=build_exif(orientation=6))

    assert Image.open(BytesIO((await round_trip(content, variant)).content)).size == (200, 400)


async def test_heic_is_served_as_jpeg(round_trip):
    response = await round_trip(encode_image(format_name="HEIF"))

    assert response.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).format == "JPEG"


@pytest.mark.parametrize(
    ("format_name", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA"), ("GIF", "P")]
)
async def test_thumbnail_is_a_small_jpeg(round_trip, format_name, mode):
    response = await round_trip(encode_image((2000, 1000), format_name, mode), "thumbnail")

    thumbnail = Image.open(BytesIO(response.content))
    assert (thumbnail.format, thumbnail.size) == ("JPEG", (640, 320))


async def test_document_has_no_thumbnail(owner):
    _, storage_key = await add_file(owner)

    assert get_error(await request_url(owner, storage_key, "thumbnail")) == (404, "no_thumbnail")


@pytest.mark.parametrize("side", [8_001, 50_000])
async def test_image_with_too_many_pixels_is_refused(owner, side):
    row_id = await owner.create_row("fileDoc")

    response = await post_file(owner, row_id, build_png_header(side, side))

    assert get_error(response) == (422, "image_too_large")


@pytest.mark.parametrize("format_name", ["JPEG", "PNG", "WEBP", "HEIF", "AVIF"])
async def test_truncated_image_is_refused(owner, format_name):
    content = encode_image((800, 800), format_name)

    response = await post_file(
        owner, await owner.create_row("fileDoc"), content[: len(content) // 2]
    )

    assert get_error(response) == (422, "invalid_image")


@pytest.mark.parametrize(
    "content", [b"<html><script>alert(1)</script></html>", b"<svg onload='alert(1)'/>", b""]
)
async def test_markup_named_jpg_is_served_as_an_opaque_attachment(round_trip, content):
    response = await round_trip(content, name="photo.jpg", mime="image/jpeg")

    assert response.headers["content-type"] == "application/octet-stream"
    assert response.headers["content-disposition"].startswith("attachment;")


async def test_served_type_ignores_a_later_edit_of_the_row(owner, storage):
    row_id, storage_key = await add_file(owner, b"<html></html>")
    await owner.update_row("fileDoc", row_id, mime="text/html")

    response = await download_file(owner, storage, storage_key)

    assert response.headers["content-type"] == "application/octet-stream"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ('12" tile; "final".pdf', '12" tile; "final".pdf'),
        ("Reçu café 領収書.pdf", "Reçu café 領収書.pdf"),
        ("first\r\nSet-Cookie: second.pdf", "first Set-Cookie: second.pdf"),
        ("../../permit", ".. .. permit.pdf"),
    ],
)
async def test_file_name_survives_the_download(round_trip, name, expected_name):
    disposition = (await round_trip(b"%PDF-1.7", name=name)).headers["content-disposition"]

    message = EmailMessage()
    # A browser prefers `filename*`, whereas this parser takes the first name.
    message["Content-Disposition"] = f"inline; {disposition.rsplit('; ', 1)[1]}"
    assert message.get_filename() == expected_name
