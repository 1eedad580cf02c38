from newel.checklist.product_fields import ProductServerFields
from newel.records.models import RecordEntry, RecordEntryFields
from newel.sync.entity import Entity

RECORD_ENTRY = Entity(RecordEntry, RecordEntryFields, server_fields=ProductServerFields)
