import asyncio
from typing import Annotated

import typer

from downroute.accounts.service import find_user
from downroute.core.database import begin_transaction
from downroute.settings import DatabaseSettings, load_settings

commands = typer.Typer()


@commands.command()
def grant_moderator(
    email: str,
    revoke: Annotated[bool, typer.Option("--revoke", help="Remove the flag instead.")] = False,
) -> None:
    """Make the account with EMAIL a moderator, in the database at DATABASE_URL."""

    async def set_flag() -> None:
        async with begin_transaction(load_settings(DatabaseSettings)) as database:
            user = await find_user(database, email.strip().lower())
            if user is None:
                raise typer.BadParameter(f"No account has the email {email}.", param_hint="EMAIL")
            user.is_moderator = not revoke

    asyncio.run(set_flag())
    typer.echo(f"{email} is {'not ' if revoke else ''}a moderator.")
