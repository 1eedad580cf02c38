"""Turns the changes that a member did not make themselves into push messages."""

from newel.budget.entities import BUDGET_ALERT
from newel.budget.models import BudgetAlertKind
from newel.checklist.entities import ITEM
from newel.checklist.models import ItemStatus
from newel.ports import PushMessage
from newel.projects.models import Project
from newel.push.models import NotificationCategory
from newel.push.service import list_homeowner_ids, push_to_users
from newel.sync.changes import ActorSource, MergeResult, Observer
from newel.transaction import Transaction

_ALERT_TITLES = {
    BudgetAlertKind.TOTAL: "{name} is over budget",
    BudgetAlertKind.CONTINGENCY: "{name} has used up its contingency",
}
_DELIVERY_TITLES = {
    ItemStatus.SHIPPED: "Shipped: {name}",
    ItemStatus.DELIVERED: "Delivered: {name}",
}


async def push_budget_alerts(transaction: Transaction, result: MergeResult) -> None:
    for write in result.writes:
        if write.entity is not BUDGET_ALERT or write.old is not None:
            continue
        project = await transaction.session.get_one(Project, write.new["project_id"])
        message = PushMessage(
            title=_ALERT_TITLES[write.new["kind"]].format(name=project.name),
            body="See where the money went.",
            data={
                "id": str(write.id),
                "link": f"newel://projects/{project.id}/budget?homeId={result.home_id}",
            },
        )
        homeowner_ids = await list_homeowner_ids(transaction, result.home_id)
        recipient_ids = [user_id for user_id in homeowner_ids if user_id != result.actor.user_id]
        push_to_users(transaction, recipient_ids, NotificationCategory.BUDGET, message)


async def push_delivery_updates(transaction: Transaction, result: MergeResult) -> None:
    if result.actor.source != ActorSource.MAILBOX:
        return
    for write in result.writes:
        if write.entity is not ITEM or "status" not in write.changed_fields:
            continue
        status = write.new["status"]
        if status not in _DELIVERY_TITLES:
            continue
        message = PushMessage(
            title=_DELIVERY_TITLES[status].format(name=write.new["name"]),
            body="Your checklist was updated from your mailbox.",
            data={
                "id": f"{write.id}:{status}",
                "link": f"newel://items/{write.id}?homeId={result.home_id}",
            },
        )
        homeowner_ids = await list_homeowner_ids(transaction, result.home_id)
        push_to_users(transaction, homeowner_ids, NotificationCategory.SCHEDULE, message)


OBSERVERS: list[Observer] = [push_budget_alerts, push_delivery_updates]
