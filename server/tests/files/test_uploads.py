import asyncio
from uuid import uuid4

from newel.files.models import MAX_UPLOAD_BYTES
from tests.files.client import (
    PDF,
    add_file,
    count_objects,
    create_pin,
    download_file,
    encode_image,
    post_file,
)
from tests.support.device import get_error


async def test_upload_sets_the_key_type_and_size_of_its_row(owner):
    row_id, storage_key = await add_file(owner, mime="text/plain")

    row = await owner.get_row("fileDoc", row_id)
    assert (row["storageKey"], row["mime"]) == (storage_key, "application/pdf")
    assert row["sizeBytes"] == len(PDF)


async def test_download_has_the_uploaded_bytes(owner, storage):
    _, storage_key = await add_file(owner)

    assert (await download_file(owner, storage, storage_key)).content == PDF


async def test_retry_returns_the_same_key_and_stores_one_copy(owner, storage):
    row_id, storage_key = await add_file(owner)

    response = await post_file(owner, row_id)

    assert response.json()["storageKey"] == storage_key
    assert count_objects(storage) == 1


async def test_concurrent_attempts_store_one_copy(owner, storage):
    row_id = await owner.create_row("fileDoc")

    responses = await asyncio.gather(*(post_file(owner, row_id) for _ in range(3)))

    assert len({response.json()["storageKey"] for response in responses}) == 1
    assert count_objects(storage) == 1


async def test_row_has_no_key_after_a_storage_failure(owner, storage):
    row_id = await owner.create_row("fileDoc")
    storage.directory.touch()  # A file where the storage needs its directory.

    response = await post_file(owner, row_id)

    assert get_error(response) == (503, "unavailable")
    assert (await owner.get_row("fileDoc", row_id))["storageKey"] is None


async def test_upload_without_a_row_is_refused(owner):
    assert get_error(await post_file(owner, str(uuid4()))) == (404, "row_not_found")


async def test_file_at_the_size_limit_is_accepted(owner):
    response = await post_file(owner, await owner.create_row("fileDoc"), bytes(MAX_UPLOAD_BYTES))

    assert response.status_code == 200


async def test_file_one_byte_over_the_limit_is_refused(owner):
    row_id = await owner.create_row("fileDoc")

    response = await post_file(owner, row_id, bytes(MAX_UPLOAD_BYTES + 1))

    assert get_error(response) == (413, "too_large")


async def test_oversize_request_is_refused_before_its_body_is_read(owner):
    chunks = [b"first", b"second"]

    async def stream_body():
        while chunks:
            yield chunks.pop()

    headers = {
        "Content-Length": str(2 * MAX_UPLOAD_BYTES),
        "Content-Type": "multipart/form-data; boundary=x",
    }
    response = await owner.client.post("/files", content=stream_body(), headers=headers)

    assert get_error(response) == (413, "too_large")
    assert len(chunks) == 2


async def test_pin_photo_needs_the_paid_plan(owner, accounts):
    pin_id = await create_pin(owner)
    await accounts.set_plan(owner, "lapsed")

    response = await post_file(owner, pin_id, encode_image(), "inspirationPin")

    assert get_error(response) == (402, "photos_locked")


async def test_pin_refuses_content_that_is_not_an_image(owner):
    response = await post_file(owner, await create_pin(owner), PDF, "inspirationPin")

    assert get_error(response) == (422, "invalid_image")
