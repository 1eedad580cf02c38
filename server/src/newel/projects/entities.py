from newel.files.quota import check_restored_content
from newel.projects.models import Phase, PhaseFields, Project, ProjectFields, ProjectServerFields
from newel.projects.rules import check_phases_done, set_creation_time
from newel.sync.entity import Entity

PROJECT = Entity(
    Project,
    ProjectFields,
    server_fields=ProjectServerFields,
    list_references={"room_ids": "room"},
    rules=[set_creation_time, check_phases_done, check_restored_content],
)
PHASE = Entity(Phase, PhaseFields)
