from newel.files.rules import check_storage_key
from newel.inspiration.models import Board, BoardFields, InspirationPin, InspirationPinFields
from newel.sync.entity import Entity

BOARD = Entity(Board, BoardFields)
INSPIRATION_PIN = Entity(
    InspirationPin,
    InspirationPinFields,
    list_references={"room_ids": "room", "item_ids": "item"},
    rules=[check_storage_key],
)
