"""Upgrades a database that has the schema of the first release."""

from collections.abc import Iterator
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import Engine, NullPool, create_engine, text

from dev.database import create_database_if_missing, drop_database
from downroute.core.database import parse_database_url
from downroute.migrations import create_alembic_config, upgrade_database
from tests.support import create_random_database_url

FIRST_RELEASE_REVISION = "eb6b23603662"


@pytest.fixture
def old_database() -> Iterator[Engine]:
    url = create_random_database_url()
    create_database_if_missing(url)
    try:
        command.upgrade(create_alembic_config(url), FIRST_RELEASE_REVISION)
        yield create_engine(parse_database_url(url), poolclass=NullPool)
    finally:
        drop_database(url)


def test_existing_posts_get_their_totals(old_database: Engine) -> None:
    ids = {"topic": uuid4(), "reply": uuid4()}
    statements = [
        "INSERT INTO users (id, email, is_moderator) "
        "SELECT gen_random_uuid(), n || '@example.com', false FROM generate_series(1, 3) n",
        "INSERT INTO posts (id, type, title, body, topic_category) "
        "VALUES (:topic, 'topic', 'A question', '', 'ops')",
        "INSERT INTO posts (id, type, body, parent_id, is_hidden) VALUES "
        "(:reply, 'reply', 'x', :topic, false), (gen_random_uuid(), 'reply', 'x', :topic, true)",
        "INSERT INTO votes (post_id, user_id, value) "
        "SELECT :topic, id, 1 FROM users UNION ALL SELECT :reply, id, -1 FROM users",
    ]
    with old_database.begin() as connection:
        for statement in statements:
            connection.execute(text(statement), ids)

    upgrade_database(old_database.url.render_as_string(hide_password=False))

    with old_database.connect() as connection:
        rows = connection.execute(text("SELECT post_id, score, reply_count FROM post_totals"))
        assert set(map(tuple, rows)) == {(ids["topic"], 3, 1), (ids["reply"], -3, 0)}


def test_existing_accounts_are_unverified(old_database: Engine) -> None:
    with old_database.begin() as connection:
        connection.execute(
            text("INSERT INTO users (id, email, is_moderator) VALUES (:id, 'a@b.example', false)"),
            {"id": uuid4()},
        )

    upgrade_database(old_database.url.render_as_string(hide_password=False))

    with old_database.connect() as connection:
        assert connection.scalar(text("SELECT is_email_verified FROM users")) is False


def test_existing_topics_can_be_searched_unless_hidden(old_database: Engine) -> None:
    with old_database.begin() as connection:
        connection.execute(
            text(
                "INSERT INTO posts (id, type, title, body, topic_category, is_hidden) "
                "SELECT gen_random_uuid(), 'topic', 'Zürich', 'Hotels', 'layovers', is_hidden "
                "FROM unnest(ARRAY[false, true]) is_hidden"
            )
        )

    upgrade_database(old_database.url.render_as_string(hide_password=False))

    with old_database.connect() as connection:
        entries = connection.scalars(text("SELECT words::text FROM search_entries"))
        assert list(entries) == ["'hotel' 'zurich'"]


def test_downgrade_restores_the_first_schema(old_database: Engine) -> None:
    def read_index_definitions() -> set[str]:
        with old_database.connect() as connection:
            query = text("SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'")
            return set(connection.scalars(query))

    url = old_database.url.render_as_string(hide_password=False)
    expected_definitions = read_index_definitions()
    upgrade_database(url)

    command.downgrade(create_alembic_config(url), FIRST_RELEASE_REVISION)

    assert read_index_definitions() == expected_definitions
