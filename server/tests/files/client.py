"""Uploads and downloads, as the app makes them."""

from io import BytesIO
from urllib.parse import parse_qs, urlparse

from httpx import Response
from PIL import Image

from dev.disk_storage import DiskStorage
from tests.support.device import Device

PDF = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"


def encode_image(size=(40, 20), format_name="JPEG", mode="RGB", **options) -> bytes:
    output = BytesIO()
    Image.new(mode, size, "teal").save(output, format_name, **options)
    return output.getvalue()


async def post_file(
    device: Device, row_id: str, content: bytes = PDF, entity: str = "fileDoc"
) -> Response:
    """Send `content` labelled as a JPEG, whatever it is."""
    parameters = {"homeId": str(device.home_id), "entity": entity, "rowId": row_id}
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await device.client.post("/files", params=parameters, files=files)


async def add_file(device: Device, content: bytes = PDF, **fields: object) -> tuple[str, str]:
    """Create a file with `content`, and return its row id and storage key."""
    row_id = await device.create_row("fileDoc", **fields)
    response = (await post_file(device, row_id, content)).raise_for_status()
    return row_id, response.json()["storageKey"]


async def create_pin(device: Device) -> str:
    board_id = await device.create_row("board")
    return await device.create_row("inspirationPin", boardId=board_id, kind="photo")


async def request_url(device: Device, storage_key: str, variant: str = "original") -> Response:
    return await device.client.get(f"/files/{storage_key}", params={"variant": variant})


async def download_file(
    device: Device, storage: DiskStorage, storage_key: str, variant: str = "original"
) -> Response:
    url = (await request_url(device, storage_key, variant)).raise_for_status().json()["url"]
    served = storage.serve_object(parse_qs(urlparse(url).query)["signature"][0])
    with open(served.path, "rb") as file:  # noqa: ASYNC230
        return Response(served.status_code, headers=served.raw_headers, content=file.read())


def count_objects(storage: DiskStorage) -> int:
    return len(list(storage.directory.glob("*")))
