import asyncio
from datetime import timedelta
from typing import IO

import boto3
from botocore.config import Config


class S3Storage:
    """Object storage in one bucket of an S3-compatible service."""

    def __init__(
        self,
        *,
        bucket: str,
        endpoint_url: str | None,
        region: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        self._bucket = bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=endpoint_url,
            region_name=region,
            aws_access_key_id=access_key_id,
            aws_secret_access_key=secret_access_key,
            # With a custom endpoint, boto3 would presign with the obsolete version 2.
            config=Config(signature_version="s3v4"),
        )

    async def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        await asyncio.to_thread(
            self._client.upload_fileobj, content, self._bucket, key, {"ContentType": content_type}
        )

    async def create_signed_url(
        self, key: str, *, content_type: str, content_disposition: str, lifetime: timedelta
    ) -> str:
        parameters = {
            "Bucket": self._bucket,
            "Key": key,
            "ResponseContentType": content_type,
            "ResponseContentDisposition": content_disposition,
        }
        return self._client.generate_presigned_url(
            "get_object", parameters, ExpiresIn=int(lifetime.total_seconds())
        )

    async def delete_objects(self, prefix: str) -> None:
        await asyncio.to_thread(self._delete_objects, prefix)

    def _delete_objects(self, prefix: str) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
            for stored_object in page.get("Contents", []):
                self._client.delete_object(Bucket=self._bucket, Key=stored_object["Key"])
