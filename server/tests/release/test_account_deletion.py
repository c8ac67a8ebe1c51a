from uuid import UUID

from sqlalchemy import Text, cast, func, literal_column, select

from downroute.core.database import Base, SessionFactory
from downroute.media.service import get_media_path
from downroute.settings import Settings
from tests.release.owner import Owner, read_user_rows
from tests.support import PASSWORD, Pilot, expect_json


async def delete_account(pilot: Pilot, password: str = PASSWORD) -> int:
    return (await pilot.client.request("DELETE", "/me", json={"password": password})).status_code


async def list_tables_containing(session_factory: SessionFactory, pattern: str) -> list[str]:
    async with session_factory() as database:
        return [
            name
            for name, table in Base.metadata.tables.items()
            if await database.scalar(
                select(func.count())
                .select_from(table)
                .where(cast(literal_column(name), Text).regexp_match(pattern))
            )
        ]


async def test_owner_has_a_row_for_every_user_reference(
    owner: Owner, session_factory: SessionFactory
) -> None:
    rows = await read_user_rows(session_factory, owner.pilot.id)

    assert [column for column, column_rows in rows.items() if not column_rows] == []


async def test_no_table_keeps_the_id_email_or_private_text(
    owner: Owner, session_factory: SessionFactory
) -> None:
    assert await delete_account(owner.pilot) == 204

    # A mention is part of another pilot's text, and shows as a deleted user.
    pattern = f"(?<!<@){owner.pilot.id}|{owner.pilot.email}|{owner.secret}"
    assert await list_tables_containing(session_factory, pattern) == []


async def test_media_files_are_removed(owner: Owner, settings: Settings) -> None:
    photo_path = get_media_path(settings, UUID(owner.ids["photo"]))
    assert photo_path.exists()

    await delete_account(owner.pilot)

    assert not photo_path.exists()


async def test_posts_remain_without_an_author(owner: Owner, other_pilot: Pilot) -> None:
    await delete_account(owner.pilot)

    topic = expect_json(await other_pilot.client.get(f"/topics/{owner.ids['topic']}"))
    assert topic["author"] is None


async def test_sessions_are_revoked(pilot: Pilot) -> None:
    await delete_account(pilot)

    assert (await pilot.client.get("/me")).status_code == 401


async def test_wrong_password_keeps_the_account(pilot: Pilot) -> None:
    assert await delete_account(pilot, "wrong password") == 422
    assert (await pilot.client.get("/me")).status_code == 200
