import pytest
from fastapi import FastAPI

from tests.release.owner import Owner, create_owner


@pytest.fixture
async def owner(app: FastAPI) -> Owner:
    return await create_owner(app)
