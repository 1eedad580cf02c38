"""The `set-plan` command."""

import asyncio
from datetime import UTC, datetime
from typing import Annotated

import typer

from newel.operator_context import open_operator_context
from newel.plans.service import change_plan
from newel.transaction import open_transaction
from newel.users.models import Plan
from newel.users.service import find_user

commands = typer.Typer()


@commands.command("set-plan")
def set_plan(
    email: str,
    plan: Plan,
    until: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="The day on which a paid plan lapses, 00:00 UTC."),
    ] = None,
) -> None:
    """Set the plan of the account with the address EMAIL."""
    if until and plan == Plan.FREE:
        raise typer.BadParameter("only a paid plan has an end", param_hint="--until")
    asyncio.run(_store_plan(email, plan, until.replace(tzinfo=UTC) if until else None))
    period = f" until {until:%Y-%m-%d}" if until else ""
    typer.echo(f"{email} is on the {plan} plan{period}.")


async def _store_plan(email: str, plan: Plan, expires_at: datetime | None) -> None:
    async with open_operator_context() as context, open_transaction(context) as transaction:
        user = await find_user(transaction, email)
        if user is None:
            raise typer.BadParameter(f"no account has the address {email}", param_hint="EMAIL")
        await change_plan(transaction, user, plan, expires_at)
