"""The boto3 adapter against moto's S3 server on loopback, which checks no signature or expiry."""

from datetime import timedelta
from io import BytesIO
from urllib.parse import parse_qs, urlparse
from uuid import uuid4

import pytest
from httpx import AsyncClient
from moto.server import ThreadedMotoServer

from newel.adapters.s3_storage import S3Storage
from newel.files.models import MAX_UPLOAD_BYTES
from tests.files.client import PDF, add_file, request_url

pytestmark = pytest.mark.xdist_group("s3")


@pytest.fixture(scope="module")
def endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    yield f"http://127.0.0.1:{server.get_host_and_port()[1]}"
    server.stop()


@pytest.fixture
async def http():
    async with AsyncClient(trust_env=False) as client:
        yield client


@pytest.fixture
async def storage(endpoint_url, http, monkeypatch):
    """Replaces the disk storage, for the app as well."""
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    bucket = f"newel-{uuid4().hex}"
    (await http.put(f"{endpoint_url}/{bucket}")).raise_for_status()
    return S3Storage(
        bucket=bucket,
        endpoint_url=endpoint_url,
        region="us-east-1",
        access_key_id="test",
        secret_access_key="test",
    )


async def sign_url(storage, key):
    return await storage.create_signed_url(
        key, content_type="text/plain", content_disposition="inline", lifetime=timedelta(minutes=5)
    )


async def test_uploaded_file_downloads_with_its_type_and_name(owner, http):
    _, storage_key = await add_file(owner, name='Reçu "final"\n1')

    response = await http.get((await request_url(owner, storage_key)).json()["url"])

    assert response.content == PDF
    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["content-disposition"] == (
        "inline; filename=\"Re_u _final_ 1.pdf\"; filename*=UTF-8''Re%C3%A7u%20%22final%22%201.pdf"
    )


async def test_largest_upload_is_stored_whole(storage, http):
    content = bytes(range(256)) * (MAX_UPLOAD_BYTES // 256)

    await storage.put_object("home/large", BytesIO(content), "application/octet-stream")

    assert (await http.get(await sign_url(storage, "home/large"))).content == content


async def test_url_has_a_version_4_signature_and_the_lifetime(storage):
    query = parse_qs(urlparse(await sign_url(storage, "home/file")).query)

    assert (query["X-Amz-Algorithm"], query["X-Amz-Expires"]) == (["AWS4-HMAC-SHA256"], ["300"])


async def test_deletion_removes_only_the_keys_with_the_prefix(storage, http):
    keys = ["home/a/original", "home/a/thumbnail", "home/ab/original"]
    for key in keys:
        await storage.put_object(key, BytesIO(PDF), "application/pdf")

    await storage.delete_objects("home/a/")

    served_keys = [key for key in keys if (await http.get(await sign_url(storage, key))).is_success]
    assert served_keys == ["home/ab/original"]
