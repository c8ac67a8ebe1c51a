from fastapi import APIRouter

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import Database
from downroute.sync.changes import SyncPage, read_changes
from downroute.sync.schemas import Version

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_changes(user: CurrentUser, database: Database, cursor: Version = 0) -> SyncPage:
    """Return the changes after `cursor`. Repeat with the returned cursor while `hasMore`."""
    return await read_changes(database, user.id, cursor)
