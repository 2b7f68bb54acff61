"""Serves the API on a temporary database for the app's tests, until standard input closes."""

import json
import sys
import tempfile

from scripts.support.databases import create_temporary_database
from scripts.support.server_process import run_uvicorn


def main() -> None:
    with create_temporary_database() as database_url, tempfile.TemporaryFile() as log_file:
        environment = {
            "DATABASE_URL": database_url,
            "CORS_ORIGINS": "*",
            "RATE_LIMIT_PER_HOUR": "10000",
        }
        with run_uvicorn(environment, log_file) as server:
            addresses = {"serverUrl": server.base_url, "databaseUrl": database_url}
            print(json.dumps(addresses), flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    main()
