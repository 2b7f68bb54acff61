"""Starts the server for development, on a database that it creates and migrates."""

import os
import sys
from contextlib import suppress

import psycopg
import sqlalchemy.exc
import uvicorn
from pydantic import Field

from app.settings import Settings, load_settings
from scripts.support.databases import (
    LOCAL_POSTGRES_URL,
    create_database_if_missing,
    migrate_database,
)

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": f"{LOCAL_POSTGRES_URL}/rangetally_dev",
    # The host and port of the browser preview vary. No call uses cookies.
    "CORS_ORIGINS": "*",
}


class DevSettings(Settings):
    # Every interface, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = Field(8000, ge=1, le=65535)


def prepare_database(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
        migrate_database(database_url)
    except (psycopg.Error, sqlalchemy.exc.DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(
            "The sync server did not start. Start PostgreSQL, or set DATABASE_URL to "
            f"postgresql://user:password@host:5432/database, then run it again ({reason})."
        )


def main() -> None:
    for variable_name, default_value in DEFAULT_ENVIRONMENT.items():
        os.environ[variable_name] = os.environ.get(variable_name) or default_value
    settings = load_settings(DevSettings)
    prepare_database(settings.database_url)
    uvicorn.run("app.main:app", host=settings.api_host, port=settings.api_port)


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        main()
