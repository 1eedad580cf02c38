import datetime

import pytest

from newel.recalls import dataset
from newel.recalls.facts import HazardCategory, Recall, RecallDataSet
from newel.recalls.jobs import enqueue_recall_checks

RECALLED = {"brand": "Acme", "modelNumber": "OV100"}


@pytest.fixture(autouse=True)
def use_recalls(monkeypatch):
    """Replace the bundled data with fictional Acme recalls, given as {number: model pattern}."""

    def use(patterns_by_number):
        recalls = [
            Recall(
                number=number,
                date=datetime.date(2026, 3, 5),
                brands=["Acme"],
                product_type="Oven",
                model_patterns=[pattern],
                hazard=HazardCategory.FIRE,
                url="https://recalls.example",
            )
            for number, pattern in patterns_by_number.items()
        ]
        monkeypatch.setattr(
            dataset, "load_bundled_data_set", lambda: RecallDataSet(recalls=recalls)
        )
        monkeypatch.setattr(dataset, "get_bundled_version", lambda: str(patterns_by_number))

    use({"99001": "OV10?", "99002": "OV200"})
    return use


@pytest.fixture
def run_periodic_check(context, run_jobs):
    async def run():
        await enqueue_recall_checks({"app": context})
        await run_jobs()

    return run


@pytest.fixture
async def item_id(owner, run_jobs):
    """A checked item of `owner` that matches recall 99001."""
    item_id = await create_item(owner, **RECALLED)
    await run_jobs()
    return item_id


@pytest.fixture
def edit_item(owner, item_id, clock, run_jobs):
    async def edit(**fields):
        clock.advance(seconds=1)
        await owner.update_row("item", item_id, **fields)
        await run_jobs()

    return edit


async def create_item(device, **fields):
    return await device.create_row("item", projectId=await device.create_row("project"), **fields)


async def get_result(device, row_id, entity="item"):
    row = await device.get_row(entity, row_id)
    return row["recallStatus"], row["recallNumbers"]


async def test_a_new_item_is_checked(owner, item_id):
    assert await get_result(owner, item_id) == ("possible", ["99001"])


async def test_a_new_record_entry_is_checked(owner, run_jobs):
    entry_id = await owner.create_row("recordEntry", **RECALLED)
    await run_jobs()

    assert await get_result(owner, entry_id, "recordEntry") == ("possible", ["99001"])


@pytest.mark.parametrize(
    "fields", [{"brand": "Zenko"}, {"modelNumber": "OV900"}, {"modelNumber": None}]
)
async def test_another_brand_or_model_clears_the_match(owner, item_id, edit_item, fields):
    await edit_item(**fields)

    assert await get_result(owner, item_id) == ("none", [])


async def test_a_check_without_a_match_records_what_it_checked(owner, item_id, edit_item):
    await edit_item(modelNumber="OV900")

    item = await owner.get_row("item", item_id)
    assert (item["recallCheckedBrand"], item["recallCheckedModel"]) == ("Acme", "OV900")


async def test_a_dismissed_recall_is_listed_but_not_possible(owner, item_id, edit_item):
    await edit_item(dismissedRecallNumbers=["99001"])

    assert await get_result(owner, item_id) == ("none", ["99001"])


async def test_a_dismissal_does_not_hide_a_later_recall(
    owner, item_id, edit_item, use_recalls, run_periodic_check
):
    await edit_item(dismissedRecallNumbers=["99001"])
    use_recalls({"99001": "OV100", "99003": "OV100"})
    await run_periodic_check()

    assert await get_result(owner, item_id) == ("possible", ["99001", "99003"])


async def test_new_data_never_withdraws_a_confirmed_recall(
    owner, item_id, edit_item, use_recalls, run_periodic_check
):
    await edit_item(recallStatus="confirmed")
    use_recalls({})
    await run_periodic_check()

    assert await get_result(owner, item_id) == ("confirmed", ["99001"])


@pytest.mark.parametrize(
    ("model_number", "expected"),
    [("OV101", ("confirmed", ["99001"])), ("OV200", ("possible", ["99002"]))],
)
async def test_a_confirmation_lasts_while_the_model_shares_its_recall(
    owner, item_id, edit_item, model_number, expected
):
    await edit_item(recallStatus="confirmed")
    await edit_item(modelNumber=model_number)

    assert await get_result(owner, item_id) == expected


async def test_a_record_entry_keeps_the_confirmation_it_was_copied_with(owner, run_jobs):
    entry_id = await owner.create_row("recordEntry", recallStatus="confirmed", **RECALLED)
    await run_jobs()

    assert await get_result(owner, entry_id, "recordEntry") == ("confirmed", ["99001"])


async def test_a_free_home_is_not_checked(free_owner, run_periodic_check):
    item_id = await create_item(free_owner, **RECALLED)
    await run_periodic_check()

    assert await get_result(free_owner, item_id) == ("none", [])


async def test_an_upgrade_checks_existing_items(free_owner, accounts, run_jobs, run_periodic_check):
    item_id = await create_item(free_owner, **RECALLED)
    await run_jobs()
    await accounts.set_plan(free_owner, "paid")
    await run_periodic_check()

    assert await get_result(free_owner, item_id) == ("possible", ["99001"])


async def test_a_lost_job_is_made_up_for(owner, item_id, context, run_periodic_check):
    await owner.update_row("item", item_id, modelNumber="OV200")
    await context.redis.delete(context.job_queue_name)
    await run_periodic_check()

    assert await get_result(owner, item_id) == ("possible", ["99002"])


async def test_an_unchanged_result_is_not_written_again(
    owner, item_id, use_recalls, run_periodic_check
):
    expected = await owner.get_row("item", item_id)
    use_recalls({"99001": "OV100"})
    await run_periodic_check()

    assert await owner.get_row("item", item_id) == expected


async def test_the_job_of_a_deleted_home_succeeds(owner, run_jobs, context):
    await create_item(owner, **RECALLED)
    (await owner.client.delete(f"/homes/{owner.home_id}")).raise_for_status()
    await run_jobs()

    assert await context.redis.zcard(context.job_queue_name) == 0
