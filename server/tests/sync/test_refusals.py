import json
from uuid import uuid4

import pytest

from newel.entities import ENTITIES
from newel.sync.schemas import MAX_REQUEST_BYTES
from tests.support.changes import build_create, build_mutation, build_update
from tests.support.device import get_error
from tests.support.homes import fill_home

INVALID_CHANGES = {
    "invalid value": build_create("room", lengthFt=201),
    "unknown entity": {**build_create("room"), "entity": "garage"},
    "unknown field": build_create("room", color="red"),
    "missing reference": build_create("phase", projectId=str(uuid4())),
    "missing row": build_update("room", uuid4(), name="Hall"),
    "missing timestamp": {**build_update("room", uuid4(), name="Hall"), "timestamps": {}},
}
EXTREME_VALUES = [
    "a\x00b",
    "\ud800",
    10**30,
    2**31,
    float("nan"),
    5e-324,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
    ["a\x00b"],
    None,
]


def build_mutations_around(change):
    mutations = [build_mutation(build_create("room")) for _ in range(499)]
    mutations.insert(250, build_mutation(change))
    return mutations


@pytest.mark.parametrize("change", INVALID_CHANGES.values(), ids=INVALID_CHANGES)
async def test_refusal_names_the_one_invalid_mutation_among_500(owner, change):
    mutations = build_mutations_around(change)

    response = await owner.push_mutations(mutations)

    assert response.is_client_error
    assert response.json()["mutationId"] == mutations[250]["id"]


async def test_refused_request_applies_nothing(owner):
    await owner.push_mutations(build_mutations_around(INVALID_CHANGES["missing row"]))

    assert await owner.list_rows("room") == []


async def test_other_499_mutations_apply_when_resent(owner):
    mutations = build_mutations_around(INVALID_CHANGES["missing row"])
    refused_id = (await owner.push_mutations(mutations)).json()["mutationId"]

    await owner.push_mutations([mutation for mutation in mutations if mutation["id"] != refused_id])

    assert len(await owner.list_rows("room")) == 499


async def test_refused_project_and_its_30_edits_apply_on_retry(free_owner, accounts):
    project = build_create("project", templateKey="basement")
    edits = [build_update("project", project["id"], name=f"Edit {index}") for index in range(30)]
    mutations = [build_mutation(change) for change in (project, *edits)]
    assert (await free_owner.push_mutations(mutations)).json()["mutationId"] == mutations[0]["id"]
    await accounts.set_plan(free_owner, "paid")

    await free_owner.push_mutations(mutations)

    assert (await free_owner.get_row("project", project["id"]))["name"] == "Edit 29"


async def test_server_field_cannot_be_written(owner):
    project_id = await owner.create_row("project")

    response = await owner.push(build_create("item", projectId=project_id, recallNumbers=["1"]))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("entity", "field_name", "limit"), [("room", "name", 200), ("note", "body", 100_000)]
)
async def test_text_over_its_limit_is_refused_with_the_limit(
    owner, context, entity, field_name, limit
):
    row_id = (await fill_home(context, owner.home_id))[entity]
    await owner.update_row(entity, row_id, **{field_name: "é" * limit})

    response = await owner.push(build_update(entity, row_id, **{field_name: "é" * (limit + 1)}))

    assert f"at most {limit} characters" in response.json()["message"]


async def test_mutation_over_500_changes_is_refused_with_the_limit(owner):
    response = await owner.push(*(build_create("room") for _ in range(501)))

    assert "at most 500 items" in response.json()["message"]


async def test_request_over_5000_changes_is_refused_with_the_limit(owner):
    changes = [build_create("room")] * 500

    response = await owner.push_mutations([build_mutation(*changes) for _ in range(11)])

    assert "at most 5000 changes" in response.json()["message"]


async def test_request_over_the_default_body_limit_is_accepted(owner):
    project_id = await owner.create_row("project")
    notes = [build_create("note", projectId=project_id, body="a" * 100_000) for _ in range(20)]

    assert (await owner.push(*notes)).status_code == 200


async def test_request_over_10_megabytes_is_refused_with_the_limit(owner):
    response = await owner.push(build_create("room", name="a" * MAX_REQUEST_BYTES))

    assert get_error(response) == (413, "too_large")
    assert str(MAX_REQUEST_BYTES) in response.json()["message"]


@pytest.mark.parametrize("entity", ENTITIES, ids=lambda entity: entity.name)
async def test_extreme_value_in_any_field_causes_no_server_error(owner, context, entity):
    row_id = (await fill_home(context, owner.home_id))[entity.name]
    failures = []

    for field_name in (*entity.client_fields, "deleted_at"):
        for value in EXTREME_VALUES:
            change = build_update(entity.name, row_id, **{entity.wire_names[field_name]: value})
            body = {"homeId": str(owner.home_id), "mutations": [build_mutation(change)]}
            response = await owner.client.patch(
                "/sync", content=json.dumps(body), headers={"Content-Type": "application/json"}
            )
            if response.is_server_error:
                failures.append((field_name, value))

    assert failures == []
