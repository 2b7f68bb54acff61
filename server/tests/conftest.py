import socket
from contextlib import ExitStack

import psycopg
import pytest

from app.settings import Settings
from scripts.support.databases import connect_database, create_temporary_database, get_admin_url
from scripts.support.server_process import LOOPBACK_HOST
from scripts.support.vault_client import create_http_client, create_vault_client
from tests.support.server_thread import run_server_thread


@pytest.fixture(scope="session", autouse=True)
def clear_settings_environment():
    with pytest.MonkeyPatch.context() as monkeypatch:
        for field_name in Settings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def admin_connection():
    try:
        connection = connect_database(get_admin_url())
    except psycopg.OperationalError as error:
        pytest.exit(f"Start PostgreSQL or set TEST_DATABASE_URL: {error}", returncode=1)
    with connection:
        yield connection


@pytest.fixture(scope="session")
def shared_database_url(admin_connection):
    with create_temporary_database() as database_url:
        yield database_url


@pytest.fixture
def connection(shared_database_url):
    """A direct connection to the server's database, which starts each test empty."""
    with connect_database(shared_database_url) as connection:
        connection.execute("DELETE FROM vaults")
        yield connection


@pytest.fixture
def database_url(shared_database_url, connection):
    return shared_database_url


@pytest.fixture(scope="session")
def base_url(shared_database_url):
    """A server with default settings, except for a rate limit that the tests cannot reach."""
    settings = Settings(database_url=shared_database_url, rate_limit_per_hour=1_000_000)
    with run_server_thread(settings) as base_url:
        yield base_url


@pytest.fixture
def http_client(base_url, connection):
    with create_http_client(base_url) as http_client:
        yield http_client


@pytest.fixture
def device(http_client):
    """The first device of a new vault."""
    return create_vault_client(http_client)


@pytest.fixture
def start_server(database_url):
    """Start a server for this test alone, with the given settings, and return its client."""
    with ExitStack() as stack:

        def start_server(**overrides):
            settings = Settings(**{"database_url": database_url, **overrides})
            base_url = stack.enter_context(run_server_thread(settings))
            return stack.enter_context(create_http_client(base_url))

        yield start_server


@pytest.fixture
def closed_port():
    """A loopback port that this test holds and that accepts no connection."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((LOOPBACK_HOST, 0))
        yield reserved_socket.getsockname()[1]
