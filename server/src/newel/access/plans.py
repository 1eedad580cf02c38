"""What each plan includes."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from newel.projects.models import TemplateKey
from newel.users.models import Plan

FREE_OPEN_PROJECT_LIMIT = 1
FREE_TEMPLATE_KEYS = (TemplateKey.KITCHEN, TemplateKey.BATHROOM)


def get_current_plan(plan: Plan, expires_at: datetime | None, now: datetime) -> Plan:
    """Return the plan in force: a paid plan that has expired is the free plan."""
    return Plan.FREE if expires_at is not None and expires_at <= now else plan


def choose_editable_project(open_ids: Sequence[UUID], chosen_id: UUID | None) -> UUID | None:
    """Return the one project that a free owner may edit, given their open ones, oldest first."""
    return chosen_id if chosen_id in open_ids else next(iter(open_ids), None)
