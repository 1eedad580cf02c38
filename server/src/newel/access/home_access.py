"""One user's access to one home."""

import zlib
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from newel.access.capabilities import Capabilities
from newel.access.plans import FREE_OPEN_PROJECT_LIMIT, FREE_TEMPLATE_KEYS
from newel.members.models import Role
from newel.projects.models import TemplateKey
from newel.sync.head import HomeHead


@dataclass(frozen=True)
class HomeAccess:
    user_id: UUID
    owner_id: UUID
    role: Role
    head: HomeHead
    is_paid: bool
    closes_at: datetime | None
    # For a contractor, the projects that they were invited to.
    project_ids: frozenset[UUID]
    # These two are only computed on the free plan.
    read_only_project_ids: frozenset[UUID]
    other_open_project_count: int
    replica_generation: int

    @property
    def home_id(self) -> UUID:
        return self.head.home_id

    @property
    def is_contractor(self) -> bool:
        return self.role == Role.CONTRACTOR

    @property
    def version(self) -> int:
        """A number that changes whenever the set of readable rows does, and after a restore."""
        scope = sorted(map(str, self.project_ids)) if self.is_contractor else ["home"]
        return zlib.crc32(",".join(scope).encode(), self.replica_generation)

    @cached_property
    def capabilities(self) -> Capabilities:
        is_owner = self.role == Role.OWNER
        is_writable = self.closes_at is None and (is_owner or self.is_paid)
        can_edit = is_writable and not self.is_contractor
        has_paid_features = can_edit and self.is_paid
        template_keys = list(TemplateKey if self.is_paid else FREE_TEMPLATE_KEYS)
        free_project_count = max(0, FREE_OPEN_PROJECT_LIMIT - self.other_open_project_count)
        return Capabilities(
            can_edit=can_edit,
            can_delete_home=is_owner,
            can_manage_billing=is_owner,
            can_use_budget=has_paid_features,
            can_collaborate=has_paid_features,
            can_back_up_photos=has_paid_features,
            can_store_records=has_paid_features,
            can_receive_recalls=has_paid_features,
            can_contribute=is_writable and self.is_contractor,
            template_keys=template_keys if can_edit else [],
            max_open_projects=(None if self.is_paid else free_project_count) if can_edit else 0,
            read_only_project_ids=sorted(self.read_only_project_ids) if can_edit else [],
        )

    def can_edit_project(self, project_id: UUID) -> bool:
        return self.capabilities.can_edit and project_id not in self.read_only_project_ids
