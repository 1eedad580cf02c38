async def test_edits_merge_even_if_the_openings_then_exceed_the_wall_area(owner):
    """The app checks that rule in its form. Here it would refuse the second of two valid edits."""
    room_id = await owner.create_row("room", lengthFt=12, widthFt=10, heightFt=8)

    await owner.update_row("room", room_id, openingsSqFt=300)
    await owner.update_row("room", room_id, lengthFt=4)

    room = await owner.get_row("room", room_id)
    assert (room["lengthFt"], room["openingsSqFt"]) == (4, 300)
