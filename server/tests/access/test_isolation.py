"""One user can neither read nor write another's home."""

import pytest

from newel.entities import ENTITIES, ENTITIES_BY_TABLE_NAME
from newel.members.models import MembershipStatus, Role
from newel.proposals.entities import DATE_PROPOSAL
from tests.support.changes import build_create, build_update
from tests.support.device import get_error
from tests.support.homes import fill_home

ROW_REFERENCES = [
    pytest.param(entity, field_name, id=f"{entity.name}.{field_name}")
    for entity in ENTITIES
    for field_name, table_name in entity.references.items()
    if table_name in ENTITIES_BY_TABLE_NAME and entity is not DATE_PROPOSAL
]


@pytest.fixture(params=["non-member", MembershipStatus.INVITED, MembershipStatus.REVOKED])
async def outsider(request, owner, accounts):
    if request.param != "non-member":
        return await accounts.add_member(owner, Role.COHOMEOWNER, status=request.param)
    device = await accounts.sign_in()
    device.home_id = owner.home_id
    return device


@pytest.fixture
async def other_owner(accounts):
    return await accounts.create_owner()


async def test_outsider_cannot_pull(outsider):
    assert get_error(await outsider.pull()) == (404, "home_not_found")


async def test_outsider_cannot_push(outsider):
    assert get_error(await outsider.push(build_create("room"))) == (404, "home_not_found")


async def test_outsider_does_not_see_the_home_listed(outsider):
    assert await outsider.list_homes() == []


async def test_row_of_another_home_cannot_be_updated(owner, other_owner):
    room_id = await other_owner.create_row("room")

    response = await owner.push(build_update("room", room_id, name="Taken"))

    assert get_error(response) == (404, "row_not_found")


async def test_id_of_another_home_cannot_be_created(owner, other_owner):
    room_id = await other_owner.create_row("room")

    assert get_error(await owner.push(build_create("room", room_id))) == (409, "id_conflict")


@pytest.mark.parametrize(("entity", "field_name"), ROW_REFERENCES)
async def test_row_of_another_home_cannot_be_referenced(
    owner, other_owner, context, entity, field_name
):
    own_ids = await fill_home(context, owner.home_id)
    other_ids = await fill_home(context, other_owner.home_id)
    target_id = other_ids[ENTITIES_BY_TABLE_NAME[entity.references[field_name]].name]
    fields = {
        entity.wire_names[field_name]: [target_id] if field_name.endswith("_ids") else target_id
    }

    response = await owner.push(build_update(entity.name, own_ids[entity.name], **fields))

    assert get_error(response) == (422, "invalid_reference")


async def test_task_cannot_be_assigned_to_a_non_member(owner, other_owner):
    project_id = await owner.create_row("project")

    response = await owner.push(
        build_create("task", projectId=project_id, assigneeId=str(other_owner.user_id))
    )

    assert get_error(response) == (422, "invalid_reference")


def test_every_list_of_ids_is_a_checked_reference():
    unchecked_fields = [
        (entity.name, name)
        for entity in ENTITIES
        for name in entity.client_fields
        if name.endswith("_ids") and name not in entity.references
    ]

    assert unchecked_fields == []
