import pytest

from tests.support.changes import build_update

ORDER = {"status": "ordered", "quantity": 6, "unit": "box"}
RECALCULATION = {"quantity": 14, "unit": "m²", "isQuantityManual": False}
TYPED_QUANTITY = {"quantity": 7, "unit": "box", "isQuantityManual": True}


@pytest.fixture
async def merge_edits(owner):
    """A function that pushes (timestamp, fields) pairs in order, and returns the merged item."""
    project_id = await owner.create_row("project")
    item_id = await owner.create_row("item", projectId=project_id, calcKind="tile")

    async def merge(*edits):
        for timestamp, fields in edits:
            response = await owner.push(build_update("item", item_id, timestamp, **fields))
            response.raise_for_status()
        return await owner.get_row("item", item_id)

    return merge


@pytest.mark.parametrize(
    "edits",
    [[(1, ORDER), (2, RECALCULATION)], [(2, RECALCULATION), (1, ORDER)]],
    ids=["order_arrives_first", "recalculation_arrives_first"],
)
async def test_ordered_quantity_wins_over_a_later_recalculation(merge_edits, edits):
    item = await merge_edits(*edits)

    assert (item["quantity"], item["unit"]) == (6, "box")


async def test_other_fields_of_a_recalculation_apply(merge_edits):
    item = await merge_edits((1, ORDER), (2, RECALCULATION | {"overagePct": 20}))

    assert item["overagePct"] == 20


@pytest.mark.parametrize(
    "edits",
    [
        [(1, ORDER), (2, TYPED_QUANTITY)],
        [(2, TYPED_QUANTITY), (1, ORDER)],
        [(1, ORDER), (3, RECALCULATION), (2, TYPED_QUANTITY)],
    ],
    ids=["order_arrives_first", "typed_arrives_first", "after_a_discarded_recalculation"],
)
async def test_quantity_typed_after_the_order_wins(merge_edits, edits):
    assert (await merge_edits(*edits))["quantity"] == 7


async def test_recalculation_applies_after_the_order_is_undone(merge_edits):
    item = await merge_edits((1, ORDER), (2, ORDER | {"status": "to_order"}), (3, RECALCULATION))

    assert item["quantity"] == 14
