from newel.recalls.dataset import load_bundled_data_set


async def test_lists_the_facts_of_known_numbers(owner):
    response = await owner.client.get("/recalls", params={"numbers": "19057,00000"})

    [recall] = response.json()["recalls"]
    assert (recall["number"], recall["hazard"]) == ("19057", "carbon_monoxide")


async def test_gives_the_coverage_on_the_free_plan(free_owner):
    coverage = (await free_owner.client.get("/recalls")).json()["coverage"]

    latest_date = max(recall.date for recall in load_bundled_data_set().recalls)
    assert (coverage["region"], coverage["latestDate"]) == ("US", latest_date.isoformat())


async def test_requires_a_session(client):
    assert (await client.get("/recalls")).status_code == 401
