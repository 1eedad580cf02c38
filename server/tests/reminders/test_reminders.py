import pytest

from tests.support.changes import build_create
from tests.support.device import get_error


@pytest.mark.parametrize("interval_days", [0, 36_501])
async def test_interval_out_of_range_is_refused(owner, interval_days):
    response = await owner.push(build_create("reminder", intervalDays=interval_days))

    assert response.status_code == 422


async def test_free_plan_stores_a_completion(free_owner):
    reminder_id = await free_owner.create_row("reminder")

    await free_owner.create_row("reminderCompletion", reminderId=reminder_id, date="2026-11-01")

    [completion] = await free_owner.list_rows("reminderCompletion")
    assert completion["date"] == "2026-11-01"


async def test_completion_of_another_homes_reminder_is_refused(owner, free_owner):
    reminder_id = await free_owner.create_row("reminder")

    response = await owner.push(build_create("reminderCompletion", reminderId=reminder_id))

    assert get_error(response) == (422, "invalid_reference")
