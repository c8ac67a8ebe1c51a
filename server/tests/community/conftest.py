import pytest
from fastapi import FastAPI

from tests.community.support import create_member
from tests.support import Pilot


@pytest.fixture
async def author(app: FastAPI) -> Pilot:
    return await create_member(app, "Avery Stone")


@pytest.fixture
async def reader(app: FastAPI) -> Pilot:
    return await create_member(app)


@pytest.fixture
async def moderator(app: FastAPI) -> Pilot:
    return await create_member(app, is_moderator=True)
