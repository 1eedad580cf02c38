from datetime import timedelta

import pytest

from tests.support.changes import build_update

YEAR_MS = int(timedelta(days=365).total_seconds() * 1000)


@pytest.fixture
async def room_id(owner):
    return await owner.create_row("room")


@pytest.fixture
def rename_room(owner, room_id):
    """A function that sends a rename with a timestamp, and returns the merged row."""

    async def rename(name: str, timestamp: int):
        response = await owner.push(build_update("room", room_id, timestamp, name=name))
        return response.json()["rows"]["room"][0]

    return rename


async def test_older_edit_that_arrives_later_loses(rename_room):
    await rename_room("Newer", 2000)

    assert (await rename_room("Older", 1000))["name"] == "Newer"


async def test_tie_goes_to_the_later_arrival(rename_room):
    await rename_room("First", 1000)

    assert (await rename_room("Second", 1000))["name"] == "Second"


async def test_each_field_is_merged_on_its_own(owner, room_id, rename_room):
    await rename_room("Newer", 2000)

    await owner.push(build_update("room", room_id, 1000, name="Older", widthFt=9))

    room = await owner.get_row("room", room_id)
    assert (room["name"], room["widthFt"]) == ("Newer", 9)


async def test_losing_edit_creates_no_revision(rename_room):
    winner = await rename_room("Newer", 2000)

    assert (await rename_room("Older", 1000))["revision"] == winner["revision"]


async def test_future_timestamp_is_clamped_to_server_time(clock, rename_room):
    room = await rename_room("Ahead", clock.get_time_ms() + YEAR_MS)

    assert room["timestamps"]["name"] == clock.get_time_ms()


async def test_device_a_year_ahead_does_not_block_later_edits(clock, rename_room):
    await rename_room("Ahead", clock.get_time_ms() + YEAR_MS)
    clock.advance(seconds=1)

    assert (await rename_room("Later", clock.get_time_ms()))["name"] == "Later"


async def test_edit_beats_a_seen_value_after_the_server_clock_moves_back(clock, rename_room):
    seen = await rename_room("Seen", clock.get_time_ms())
    clock.advance(seconds=-30)

    assert (await rename_room("Edited", seen["timestamps"]["name"] + 1))["name"] == "Edited"


async def test_offline_edits_to_different_phases_both_survive(owner, accounts):
    project_id = await owner.create_row("project")
    first_id = await owner.create_row("phase", projectId=project_id, order=0)
    second_id = await owner.create_row("phase", projectId=project_id, order=1)
    other_device = await accounts.sign_in(owner.email)
    other_device.home_id = owner.home_id

    await owner.push(build_update("phase", first_id, 2000, durationDays=8))
    await other_device.push(build_update("phase", second_id, 1000, durationDays=5))

    durations = {phase["id"]: phase["durationDays"] for phase in await owner.list_rows("phase")}
    assert durations == {first_id: 8, second_id: 5}
