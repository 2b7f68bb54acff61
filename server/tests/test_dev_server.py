import signal

import pytest

from scripts.run_dev_server import prepare_database
from scripts.support.databases import (
    drop_database,
    generate_database_name,
    get_admin_url,
    replace_database_name,
)
from scripts.support.server_process import (
    LOOPBACK_HOST,
    WAIT_TIMEOUT_SECONDS,
    find_free_port,
    run_python_server,
)
from scripts.support.vault_client import VaultClient, build_records, create_http_client


@pytest.fixture
def missing_database_url(admin_connection):
    database_name = generate_database_name()
    yield replace_database_name(get_admin_url(), database_name)
    drop_database(get_admin_url(), database_name)


def run_dev_server(database_url):
    port = find_free_port()
    environment = {"API_HOST": LOOPBACK_HOST, "API_PORT": str(port), "DATABASE_URL": database_url}
    return run_python_server(["-m", "scripts.run_dev_server"], port, environment)


def test_creates_and_migrates_a_missing_database(missing_database_url):
    with (
        run_dev_server(missing_database_url) as server,
        create_http_client(server.base_url) as http_client,
    ):
        assert VaultClient(http_client).create_vault().status_code == 201


def test_keeps_the_records_of_an_existing_database(device, database_url):
    device.put_records(build_records(2))

    prepare_database(database_url)

    assert len(device.pull_records()) == 2


def test_allows_the_browser_preview(database_url):
    with run_dev_server(database_url) as server, create_http_client(server.base_url) as http_client:
        response = http_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_exits_cleanly_on_sigint(database_url):
    with run_dev_server(database_url) as server:
        server.process.send_signal(signal.SIGINT)

        assert server.process.wait(WAIT_TIMEOUT_SECONDS) == 0


def test_exits_with_one_line_when_postgresql_is_down(closed_port):
    with pytest.raises(SystemExit, match="Start PostgreSQL, or set DATABASE_URL") as exit_info:
        prepare_database(f"postgresql://{LOOPBACK_HOST}:{closed_port}/unused")

    assert "\n" not in exit_info.value.code
