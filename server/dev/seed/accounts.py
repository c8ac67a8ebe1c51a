from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import Rank, User
from downroute.accounts.service import find_user
from downroute.services import Services

SEED_PASSWORD = "downroute-dev"


class SeedUsers(NamedTuple):
    pilot: User
    pro: User
    moderator: User


async def seed_accounts(database: AsyncSession, services: Services) -> SeedUsers | None:
    """Create the test logins; return None when they already exist."""
    users = SeedUsers(
        pilot=User(
            email="pilot@example.com",
            display_name="Alex Morgan",
            rank=Rank.FIRST_OFFICER,
            home_base="EGLL",
            airline="Albion Air",
        ),
        pro=User(
            email="pro@example.com",
            display_name="Katrin Vogel",
            rank=Rank.CAPTAIN,
            home_base="EDDF",
            airline="Rheinflug",
            pro_until=datetime.now(UTC) + timedelta(days=365),
        ),
        moderator=User(
            email="moderator@example.com",
            display_name="Sam Okafor",
            rank=Rank.CAPTAIN,
            home_base="EHAM",
            is_moderator=True,
        ),
    )
    # Any one of them may have been deleted through the app.
    for user in users:
        if await find_user(database, user.email):
            return None
        user.password_hash = services.password_context.hash(SEED_PASSWORD)
        user.is_email_verified = True
    database.add_all(users)
    await database.flush()
    return users
