"""Creates and drops the development and test databases."""

import psycopg
from psycopg import sql

from downroute.core.database import CONNECT_TIMEOUT_SECONDS, parse_database_url


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement` from the maintenance database, with {} replaced by the database's name."""
    url = parse_database_url(database_url)
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        server_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        connection.execute(statement.format(sql.Identifier(url.database or "")))


def create_database_if_missing(database_url: str) -> None:
    try:
        execute_on_server(database_url, sql.SQL("CREATE DATABASE {}"))
    except (psycopg.errors.DuplicateDatabase, psycopg.errors.InsufficientPrivilege):
        # A role without CREATEDB can still use a database that was created for it.
        return


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
