from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import SeedUsers


async def seed_community(database: AsyncSession, users: SeedUsers) -> None:
    """Add the sample community data."""
