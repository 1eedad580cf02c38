from uuid import UUID

from pydantic import Field

from newel.projects.models import TemplateKey
from newel.schemas import ApiModel


class Capabilities(ApiModel):
    """What the caller may do in one home, given their role and the plan of its owner."""

    can_edit: bool
    can_delete_home: bool
    can_manage_billing: bool
    can_use_budget: bool
    can_collaborate: bool
    can_back_up_photos: bool
    can_store_records: bool
    can_receive_recalls: bool
    can_contribute: bool = Field(
        description="Whether a contractor may propose dates, complete to-dos and upload files."
    )
    template_keys: list[TemplateKey]
    max_open_projects: int | None = Field(
        description="How many open projects this home may have; null for no limit."
    )
    read_only_project_ids: list[UUID] = Field(
        description="The open projects of this home that a lapsed plan made read-only."
    )
