from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedUsers
from downroute.favorites.models import Favorite


async def seed_airports(database: AsyncSession, users: SeedUsers) -> None:
    favorites = [
        (users.pilot, ["EGLL", "EDDF", "KJFK", "ENGM"]),
        (users.pro, ["EDDF", "EDDM", "LSZH", "LOWI", "KORD", "OMDB", "WSSS"]),
        (users.moderator, ["EHAM", "KATL"]),
    ]
    start = datetime.now(UTC) - timedelta(days=30)
    database.add_all(
        Favorite(user_id=user.id, icao=icao, created_at=start + timedelta(days=index))
        for user, icaos in favorites
        for index, icao in enumerate(icaos)
    )
