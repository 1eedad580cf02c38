from newel.checklist.models import Item, ItemFields, ItemServerFields
from newel.sync.entity import Entity

ITEM = Entity(Item, ItemFields, server_fields=ItemServerFields)
