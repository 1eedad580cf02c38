import pytest

from newel.notes.rules import hash_body
from tests.support.changes import build_create, build_deletion, build_mutation, build_update


@pytest.fixture
async def note_id(owner):
    project_id = await owner.create_row("project")
    change = build_create("note", projectId=project_id, body="base") | {"timestamps": {"body": 1}}
    (await owner.push(change)).raise_for_status()
    return change["id"]


@pytest.fixture
def push_edit(owner, note_id):
    async def push(base_body, body, timestamp):
        change = build_update("note", note_id, timestamp, body=body, baseHash=hash_body(base_body))
        return (await owner.push(change)).raise_for_status()

    return push


@pytest.fixture
def read_bodies(owner, note_id):
    async def read():
        """Return the body of the note, and the sorted bodies of its undeleted conflict copies."""
        notes = [note for note in await owner.list_rows("note") if not note["deletedAt"]]
        [body] = [note["body"] for note in notes if note["id"] == note_id]
        return body, sorted(note["body"] for note in notes if note["conflictOfNoteId"] == note_id)

    return read


def test_hash_matches_the_value_that_the_app_computes():
    assert (
        hash_body("Café 🔨") == "2ac950a89786b5bea135831d8a7972f392b47c597557df5501e754c2dae434b0"
    )


async def test_consecutive_edits_in_one_request_create_no_copy(owner, note_id, read_bodies):
    first = build_update("note", note_id, 10, body="a1", baseHash=hash_body("base"))
    second = build_update("note", note_id, 20, body="a2", baseHash=hash_body("a1"))

    await owner.push_mutations([build_mutation(first), build_mutation(second)])

    assert await read_bodies() == ("a2", [])


async def test_resent_mutation_creates_no_copy(owner, note_id, push_edit, read_bodies):
    edit = build_update("note", note_id, 10, body="a1", baseHash=hash_body("base"))
    mutation = build_mutation(edit)
    await owner.push_mutations([mutation])
    await push_edit("a1", "a2", 20)

    await owner.push_mutations([mutation])

    assert await read_bodies() == ("a2", [])


async def test_newer_conflicting_edit_moves_the_stored_body_to_a_copy(push_edit, read_bodies):
    await push_edit("base", "b", 10)

    await push_edit("base", "a", 20)

    assert await read_bodies() == ("a", ["b"])


async def test_older_conflicting_edit_becomes_a_copy(push_edit, read_bodies):
    await push_edit("base", "b", 20)

    await push_edit("base", "a", 10)

    assert await read_bodies() == ("b", ["a"])


async def test_push_response_includes_the_copy(push_edit):
    await push_edit("base", "b", 20)

    response = await push_edit("base", "a", 10)

    assert {note["body"] for note in response.json()["rows"]["note"]} == {"a", "b"}


@pytest.mark.parametrize(
    ("remote_timestamp", "expected"),
    [(5, ("a3", ["b"])), (15, ("a3", ["b"])), (25, ("a3", ["b"])), (35, ("b", ["a3"]))],
)
async def test_series_of_offline_edits_creates_one_copy(
    owner, note_id, push_edit, read_bodies, remote_timestamp, expected
):
    await push_edit("base", "b", remote_timestamp)
    edits = [
        build_update("note", note_id, timestamp, body=body, baseHash=hash_body(base_body))
        for base_body, body, timestamp in [("base", "a1", 10), ("a1", "a2", 20), ("a2", "a3", 30)]
    ]

    await owner.push_mutations([build_mutation(edit) for edit in edits])

    assert await read_bodies() == expected


async def test_two_devices_typing_at_once_share_one_copy(push_edit, read_bodies):
    await push_edit("base", "a1", 10)
    await push_edit("base", "b1", 20)
    await push_edit("a1", "a2", 30)
    await push_edit("b1", "b2", 40)

    assert await read_bodies() == ("b2", ["a2"])


async def test_three_conflicting_bodies_are_all_kept(push_edit, read_bodies):
    await push_edit("base", "a", 10)
    await push_edit("base", "b", 20)
    await push_edit("base", "c", 30)

    assert await read_bodies() == ("c", ["a", "b"])


async def test_identical_edits_create_no_copy(push_edit, read_bodies):
    await push_edit("base", "same", 10)

    await push_edit("base", "same", 20)

    assert await read_bodies() == ("same", [])


async def test_blank_losing_body_creates_no_copy(push_edit, read_bodies):
    await push_edit("base", " \n", 10)

    await push_edit("base", "a", 20)

    assert await read_bodies() == ("a", [])


async def test_older_edit_applies_when_its_base_is_the_stored_body(push_edit, read_bodies):
    await push_edit("base", "b", 20)
    await push_edit("b", "base", 30)

    await push_edit("base", "a", 10)

    assert await read_bodies() == ("a", [])


async def test_edit_without_a_base_hash_keeps_the_stored_body(owner, note_id, read_bodies):
    await owner.update_row("note", note_id, body="a")

    assert await read_bodies() == ("a", ["base"])


async def test_edit_restores_a_deleted_note(owner, note_id, push_edit, read_bodies):
    await owner.push(build_deletion("note", note_id))

    await push_edit("base", "a", 10)

    assert await read_bodies() == ("a", [])
