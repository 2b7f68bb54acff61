"""Creates and migrates databases for development, tests and the benchmark."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from scripts.support.paths import SERVER_DIRECTORY

LOCAL_POSTGRES_URL = "postgresql://127.0.0.1:5432"
CONNECT_TIMEOUT_SECONDS = 5


def connect_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_admin_url() -> str:
    """Return the database to connect to in order to create and drop temporary ones."""
    return os.environ.get("TEST_DATABASE_URL") or f"{LOCAL_POSTGRES_URL}/postgres"


def generate_database_name() -> str:
    return f"rangetally_temporary_{secrets.token_hex(6)}"


def create_database(admin_url: str, database_name: str) -> None:
    with connect_database(admin_url) as connection:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def drop_database(admin_url: str, database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_database(admin_url) as connection:
        connection.execute(statement.format(sql.Identifier(database_name)))


def create_database_if_missing(database_url: str) -> None:
    try:
        connect_database(database_url).close()
    except psycopg.OperationalError:
        database_name = make_url(database_url).database
        if not database_name:
            raise
        # A connection error has no SQLSTATE. Any cause but a missing database recurs here.
        with suppress(psycopg.errors.DuplicateDatabase):
            create_database(replace_database_name(database_url, "postgres"), database_name)


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    admin_url = get_admin_url()
    database_name = generate_database_name()
    create_database(admin_url, database_name)
    try:
        database_url = replace_database_name(admin_url, database_name)
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(admin_url, database_name)
