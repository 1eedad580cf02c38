async def test_display_name_is_saved(owner):
    await owner.client.patch("/me", json={"displayName": " Site manager "})

    assert (await owner.client.get("/me")).json()["displayName"] == "Site manager"
