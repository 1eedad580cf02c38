"""A signed-in user of the API, in one home."""

from dataclasses import dataclass, field
from uuid import UUID, uuid4

from httpx import AsyncClient, Response

from tests.support.changes import Json, build_create, build_mutation, build_update


def get_error(response: Response) -> tuple[int, str | None]:
    """Return the status and the error code of `response`."""
    return response.status_code, response.json().get("code")


@dataclass
class Device:
    user_id: UUID
    email: str
    token: str
    client: AsyncClient
    home_id: UUID = field(default_factory=uuid4)

    async def create_home(self, **fields: str) -> UUID:
        """Create a home and make it this device's home."""
        self.home_id = uuid4()
        body = {"id": str(self.home_id), "name": "Home", "units": "imperial", "currency": "USD"}
        (await self.client.post("/homes", json=body | fields)).raise_for_status()
        return self.home_id

    async def list_homes(self) -> list[Json]:
        return (await self.client.get("/homes")).raise_for_status().json()

    async def get_capabilities(self) -> Json:
        homes = await self.list_homes()
        return next(home["capabilities"] for home in homes if home["id"] == str(self.home_id))

    async def push_mutations(self, mutations: list[Json]) -> Response:
        body = {"homeId": str(self.home_id), "mutations": mutations}
        return await self.client.patch("/sync", json=body)

    async def push(self, *changes: Json) -> Response:
        """Send `changes` as one mutation."""
        return await self.push_mutations([build_mutation(*changes)])

    async def pull(self, since: int = 0) -> Response:
        return await self.client.get("/sync", params={"homeId": str(self.home_id), "since": since})

    async def create_row(self, entity: str, /, **fields: object) -> str:
        """Create a row from its minimal fields and `fields` (wire names), and return its id."""
        change = build_create(entity, **fields)
        response = await self.push(change)
        assert response.is_success, response.text
        return change["id"]

    async def update_row(self, entity: str, row_id: object, /, **fields: object) -> None:
        response = await self.push(build_update(entity, row_id, **fields))
        assert response.is_success, response.text

    async def list_rows(self, entity: str) -> list[Json]:
        rows: dict[str, Json] = {}
        page: Json = {"revision": 0, "hasMore": True}
        while page["hasMore"]:
            page = (await self.pull(page["revision"])).raise_for_status().json()
            rows |= {row["id"]: row for row in page["rows"].get(entity, [])}
        return list(rows.values())

    async def get_row(self, entity: str, row_id: object) -> Json:
        return next(row for row in await self.list_rows(entity) if row["id"] == str(row_id))
