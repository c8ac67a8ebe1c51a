import pytest
from sqlalchemy import delete

from downroute.airports.store_models import AtisReport, NotamList, StoredGroundMap, WeatherReport
from downroute.core.database import SessionFactory


@pytest.fixture
async def store(session_factory: SessionFactory) -> SessionFactory:
    """Sessions of a database without feed data."""
    async with session_factory.begin() as database:
        for model in (WeatherReport, NotamList, AtisReport, StoredGroundMap):
            await database.execute(delete(model))
    return session_factory
