from newel.checklist.models import Item, ItemFields, ItemServerFields
from newel.checklist.rules import keep_ordered_quantity
from newel.sync.entity import Entity

ITEM = Entity(Item, ItemFields, server_fields=ItemServerFields, rules=[keep_ordered_quantity])
