"""Object storage in a directory, with signed URLs that `GET /dev/storage` serves."""

import shutil
from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from secrets import token_hex
from typing import IO
from urllib.parse import quote

import jwt
from fastapi.responses import FileResponse

from newel.errors import ForbiddenError, NotFoundError
from newel.ports import Clock


@dataclass(frozen=True)
class DiskStorage:
    directory: Path
    base_url: str
    clock: Clock
    signing_key: jwt.Key = field(default_factory=lambda: jwt.Key.load(token_hex(), "HS256"))

    async def put_object(self, key: str, content: IO[bytes], content_type: str) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        with self.get_path(key).open("wb") as file:
            shutil.copyfileobj(content, file)

    async def create_signed_url(
        self, key: str, *, content_type: str, content_disposition: str, lifetime: timedelta
    ) -> str:
        grant = {
            "key": key,
            "headers": {"Content-Type": content_type, "Content-Disposition": content_disposition},
            "expires_at": (self.clock.get_time() + lifetime).timestamp(),
        }
        return f"{self.base_url}/dev/storage?signature={jwt.encode(grant, self.signing_key)}"

    async def delete_objects(self, prefix: str) -> None:
        for path in self.directory.glob(f"{quote(prefix, safe='')}*"):
            path.unlink(missing_ok=True)

    def get_path(self, key: str) -> Path:
        return self.directory / quote(key, safe="")

    def serve_object(self, signature: str) -> FileResponse:
        try:
            grant = jwt.decode(signature, self.signing_key, ["HS256"])
        except jwt.InvalidTokenError:
            raise ForbiddenError("forbidden", "the signature is invalid") from None
        if grant["expires_at"] <= self.clock.get_time().timestamp():
            raise ForbiddenError("forbidden", "the signature has expired")
        path = self.get_path(grant["key"])
        if not path.is_file():
            raise NotFoundError("not_found", f"object {grant['key']} does not exist")
        return FileResponse(path, headers=grant["headers"])
