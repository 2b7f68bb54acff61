from functools import partial

import pytest

from scripts.support.vault_client import VaultClient, build_records, create_vault_client
from tests.support.database import (
    DROP_CONNECTION,
    RAISE_WITH_ROW,
    block_request,
    dump_tables,
    fail_commits,
    simulate_outage,
    terminate_server_connections,
)
from tests.support.responses import get_error


@pytest.fixture
def device(start_server):
    """A device on a server of its own, so that a fault cannot affect the next test."""
    return create_vault_client(start_server())


def put_new_records(device):
    return device.put_records(build_records(3))


def create_new_vault(device):
    return VaultClient(device.http_client).create_vault()


def join_new_device(device):
    return device.build_other_device().join_vault()


@pytest.mark.parametrize(
    ("table_name", "send_request"),
    [
        ("records", put_new_records),
        ("vaults", create_new_vault),
        ("devices", join_new_device),
        ("devices", VaultClient.leave_vault),
        ("vaults", VaultClient.delete_vault),
    ],
)
def test_failed_commit_is_not_a_success(device, connection, table_name, send_request):
    expected_tables = dump_tables(connection)

    with fail_commits(connection, table_name, RAISE_WITH_ROW):
        response = send_request(device)

    assert get_error(response) == (500, "internal_error")
    assert dump_tables(connection) == expected_tables


def test_connection_lost_during_the_commit_is_a_503(device, connection):
    with fail_commits(connection, "records", DROP_CONNECTION):
        response = put_new_records(device)

    assert get_error(response) == (503, "service_unavailable")


def test_connection_lost_during_the_upsert_is_a_503(device, connection, database_url):
    send_request = partial(put_new_records, device)

    with block_request(database_url, "LOCK TABLE records", send_request) as future:
        connection.execute("""
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event_type = 'Lock'
        """)

    assert get_error(future.result()) == (503, "service_unavailable")
    assert device.get_changes().json() == {"records": [], "hasMore": False, "latestVersion": 0}


def test_every_vault_call_is_a_503_during_an_outage(device, admin_connection, connection):
    with simulate_outage(admin_connection, connection):
        responses = [
            device.create_vault(),
            device.get_join_token(),
            device.join_vault(),
            device.get_changes(),
            put_new_records(device),
            device.leave_vault(),
            device.delete_vault(),
        ]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 7


def test_server_recovers_after_an_outage(device, admin_connection, connection):
    with simulate_outage(admin_connection, connection):
        assert put_new_records(device).status_code == 503

    assert put_new_records(device).status_code == 200


def test_closed_idle_connection_is_replaced_without_an_error(device, connection):
    terminate_server_connections(connection)

    assert put_new_records(device).status_code == 200


def test_vault_lock_that_is_never_released_is_a_503(start_server, connection):
    device = create_vault_client(start_server(database_timeout_seconds=1))

    with connection.transaction():
        connection.execute("SELECT FROM vaults FOR UPDATE")
        response = put_new_records(device)

    assert get_error(response) == (503, "service_unavailable")
