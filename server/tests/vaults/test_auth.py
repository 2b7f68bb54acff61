from dataclasses import replace

import pytest

from scripts.support.vault_client import (
    VaultClient,
    build_record,
    build_records,
    create_vault_client,
)
from tests.support.database import dump_tables
from tests.support.responses import get_error


def put_new_record(device):
    return device.put_records([build_record()])


for_each_device_call = pytest.mark.parametrize(
    "send_request",
    [VaultClient.get_changes, put_new_record, VaultClient.leave_vault, VaultClient.delete_vault],
)


@for_each_device_call
def test_device_cannot_read_or_change_another_vault(device, http_client, connection, send_request):
    device.put_records(build_records(2))
    foreign_device = replace(create_vault_client(http_client), vault_id=device.vault_id)
    expected_tables = dump_tables(connection)

    assert get_error(send_request(foreign_device)) == (401, "unauthorized")
    assert dump_tables(connection) == expected_tables


@for_each_device_call
def test_unknown_device_and_unknown_vault_get_the_same_response(device, send_request):
    unknown_device_response = send_request(device.build_other_device())
    unknown_vault_response = send_request(replace(device, vault_id="0" * 32))

    assert unknown_device_response.status_code == unknown_vault_response.status_code == 401
    assert unknown_device_response.content == unknown_vault_response.content


@pytest.mark.parametrize(
    ("method", "subpath"),
    [("GET", "/changes"), ("PUT", "/records"), ("DELETE", "/devices/current"), ("DELETE", "")],
)
def test_device_call_requires_a_bearer_token(device, http_client, method, subpath):
    response = http_client.request(method, f"/vaults/{device.vault_id}{subpath}")

    assert get_error(response) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize("header_value", [b"", b"Bearer", b"Basic YTpi", b"Bearer \xff\xfe"])
def test_malformed_authorization_header_is_unauthorized(device, http_client, header_value):
    response = http_client.get(
        f"/vaults/{device.vault_id}/changes?since=0", headers={"Authorization": header_value}
    )

    assert get_error(response) == (401, "unauthorized")


def test_join_token_of_one_vault_does_not_join_another(device, http_client):
    foreign_device = replace(create_vault_client(http_client), vault_id=device.vault_id)

    assert get_error(foreign_device.join_vault()) == (403, "join_refused")


def test_two_vaults_store_the_same_record_id_independently(device, http_client):
    foreign_device = create_vault_client(http_client)
    record = build_record(updatedAt=2000)
    foreign_record = build_record(recordId=record["recordId"], updatedAt=1000)

    device.put_records([record])
    foreign_device.put_records([foreign_record])

    assert device.pull_records() == [{**record, "version": 1}]
    assert foreign_device.pull_records() == [{**foreign_record, "version": 1}]


def test_leaving_one_vault_keeps_the_same_device_id_in_another(device, http_client):
    foreign_device = VaultClient(http_client, device_id=device.device_id)
    foreign_device.create_vault()

    foreign_device.leave_vault().raise_for_status()

    assert device.get_changes().status_code == 200
