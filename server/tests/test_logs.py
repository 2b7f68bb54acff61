"""Reads the output of `uvicorn app.main:app` with default settings."""

import signal

import pytest

from scripts.support.databases import connect_database
from scripts.support.server_process import WAIT_TIMEOUT_SECONDS, run_uvicorn
from scripts.support.vault_client import VaultClient, build_record, create_http_client
from tests.support.database import DROP_CONNECTION, RAISE_WITH_ROW, fail_commits

CLIENT_ADDRESS = "192.0.2.77"
RECORD = build_record(
    recordId="3f2504e0-4f89-41d3-9a0c-0305e82c3301", ciphertext="c2VjcmV0IGxvZw=="
)
CREDENTIALS = {
    "vault_id": "1a" * 16,
    "device_id": "2b" * 32,
    "join_token": "3c" * 32,
    "encrypted_join_token": "ZW5jcnlwdGVkIHRva2Vu",
}


def send_valid_and_failing_requests(device, connection):
    with fail_commits(connection, "vaults", RAISE_WITH_ROW):
        assert device.create_vault().status_code == 500
    assert device.create_vault().status_code == 201
    with fail_commits(connection, "records", RAISE_WITH_ROW):
        assert device.put_records([RECORD]).status_code == 500
    with fail_commits(connection, "records", DROP_CONNECTION):
        assert device.put_records([RECORD]).status_code == 503
    assert device.put_records([RECORD, RECORD]).status_code == 422
    assert device.put_records([RECORD]).status_code == 200
    assert device.get_changes().status_code == 200
    # With a WebSocket library installed, uvicorn logs the path and address of an upgrade.
    device.http_client.get(
        f"/vaults/{device.vault_id}/join-token",
        headers={"Connection": "Upgrade", "Upgrade": "websocket"},
    )


@pytest.fixture(scope="module")
def server_log(shared_database_url, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("logs") / "server.log"
    with (
        log_path.open("wb") as log_file,
        run_uvicorn({"DATABASE_URL": shared_database_url}, log_file) as server,
        create_http_client(server.base_url) as http_client,
        connect_database(shared_database_url) as connection,
    ):
        http_client.headers["X-Forwarded-For"] = CLIENT_ADDRESS
        send_valid_and_failing_requests(VaultClient(http_client, **CREDENTIALS), connection)
        server.process.send_signal(signal.SIGINT)
        server.process.wait(WAIT_TIMEOUT_SECONDS)
    return log_path.read_text()


@pytest.mark.parametrize(
    "private_value",
    [*CREDENTIALS.values(), RECORD["recordId"], RECORD["ciphertext"], CLIENT_ADDRESS],
)
def test_log_omits_private_values(server_log, private_value):
    assert private_value not in server_log


def test_log_names_the_class_and_function_of_an_unexpected_error(server_log):
    assert "psycopg.errors.RaiseException" in server_log
    assert "in upsert_records" in server_log


def test_log_names_the_cause_of_an_outage(server_log):
    assert "Responding with 503 after psycopg.errors.AdminShutdown" in server_log
