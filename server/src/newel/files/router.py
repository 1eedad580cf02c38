from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from newel.auth.dependencies import CurrentUser, Token
from newel.dependencies import Context, RequestTransaction
from newel.files.downloads import create_download_url
from newel.files.models import MAX_UPLOAD_BYTES
from newel.files.schemas import SignedUrl, UploadResult, UploadTarget, Variant
from newel.files.uploads import store_upload

MULTIPART_OVERHEAD_BYTES = 16 * 1024

router = APIRouter(tags=["files"])


@router.post("/files", max_body_size=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES)
async def upload_file(
    context: Context, token: Token, target: Annotated[UploadTarget, Query()], file: UploadFile
) -> UploadResult:
    """Store the content of a synced row and set its `storageKey`. A repeat changes nothing."""
    return await store_upload(context, token, target, file.file)


@router.get("/files/{key}")
async def get_file_url(
    user: CurrentUser,
    transaction: RequestTransaction,
    key: UUID,
    variant: Variant = Variant.ORIGINAL,
) -> SignedUrl:
    return await create_download_url(transaction, user.id, str(key), variant)
