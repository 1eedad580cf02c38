import asyncio

from newel.entities import ENTITIES
from newel.sync import pull
from newel.sync.schemas import PullResponse
from tests.support.changes import build_create
from tests.support.homes import fill_home


async def test_first_pull_returns_every_entity(owner, context):
    await fill_home(context, owner.home_id)

    page = (await owner.pull()).json()

    assert page["rows"].keys() == {entity.name for entity in ENTITIES}


async def test_response_matches_its_declared_schema(owner, context):
    await fill_home(context, owner.home_id)

    page = (await owner.pull()).json()

    assert PullResponse.model_validate(page).model_dump(mode="json", by_alias=True) == page


async def test_pull_returns_only_rows_after_the_cursor(owner):
    await owner.create_row("room")
    cursor = (await owner.pull()).json()["revision"]
    board_id = await owner.create_row("board")

    rows = (await owner.pull(cursor)).json()["rows"]

    assert [row["id"] for entity_rows in rows.values() for row in entity_rows] == [board_id]


async def test_pull_at_the_head_is_empty(owner):
    cursor = (await owner.pull()).json()["revision"]

    page = (await owner.pull(cursor)).json()

    assert (page["rows"], page["revision"], page["hasMore"]) == ({}, cursor, False)


async def test_page_ends_on_a_whole_revision(owner, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 3)
    await owner.push(*(build_create("room") for _ in range(5)))
    await owner.create_row("room")

    page = (await owner.pull()).json()

    assert (len(page["rows"]["room"]), page["hasMore"]) == (5, True)


async def test_cursor_past_the_head_gets_a_snapshot(owner):
    await owner.create_row("room")

    page = (await owner.pull(since=1000)).json()

    assert (page["isSnapshot"], page["revision"], len(page["rows"]["room"])) == (True, 2, 1)


async def test_eight_writers_and_a_paging_reader_lose_no_row(owner, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 7)
    written_ids, read_ids = set(), set()

    async def write_rows():
        for _ in range(50):
            changes = [build_create(entity) for entity in ("room", "board", "reminder") * 2]
            (await owner.push(*changes)).raise_for_status()
            written_ids.update(change["id"] for change in changes)

    writers = asyncio.gather(*(write_rows() for _ in range(8)))
    cursor, is_complete = 1, False
    while not is_complete:
        were_writers_done = writers.done()
        page = (await owner.pull(cursor)).json()
        read_ids.update(row["id"] for rows in page["rows"].values() for row in rows)
        cursor, is_complete = page["revision"], were_writers_done and not page["hasMore"]
    await writers

    assert len(written_ids) == 2400
    assert read_ids == written_ids
