from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedUsers


async def seed_airports(database: AsyncSession, users: SeedUsers) -> None:
    """Add the sample airports data."""
