from newel.files.models import FileDoc, FileDocFields, FileDocServerFields
from newel.files.quota import check_restored_content
from newel.files.rules import check_storage_key
from newel.sync.entity import Entity
from newel.sync.rules import build_author_rule

FILE_DOC = Entity(
    FileDoc,
    FileDocFields,
    server_fields=FileDocServerFields,
    rules=[build_author_rule("uploader_id"), check_storage_key, check_restored_content],
)
