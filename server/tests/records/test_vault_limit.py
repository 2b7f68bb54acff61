from dataclasses import replace

import pytest

from app.settings import MIB
from scripts.support.vault_client import (
    build_record,
    build_records,
    create_vault_client,
    generate_base64,
)
from tests.support.database import dump_tables
from tests.support.responses import get_error

RECORD_ID = "3f2504e0-4f89-41d3-9a0c-0305e82c3301"


def put_revision(device, updated_at, ciphertext_length):
    ciphertext = generate_base64(ciphertext_length)
    return device.put_records(
        [build_record(recordId=RECORD_ID, updatedAt=updated_at, ciphertext=ciphertext)]
    )


@pytest.fixture
def full_vault_device(start_server):
    device = create_vault_client(start_server(max_vault_bytes=100))
    put_revision(device, updated_at=1, ciphertext_length=100).raise_for_status()
    return device


def test_vault_holds_exactly_100_mib_by_default(device, connection):
    connection.execute("UPDATE vaults SET ciphertext_bytes = %s", [100 * MIB - 64])

    assert device.put_records(build_records(1, 64)).status_code == 200
    assert get_error(device.put_records(build_records(1, 4))) == (413, "vault_full")


def test_batch_past_the_limit_stores_nothing(start_server, connection):
    device = create_vault_client(start_server(max_vault_bytes=100))
    expected_tables = dump_tables(connection)

    assert get_error(device.put_records(build_records(2, 52))) == (413, "vault_full")
    assert dump_tables(connection) == expected_tables


def test_full_vault_accepts_a_replacement_of_the_same_size(full_vault_device):
    response = put_revision(full_vault_device, updated_at=2, ciphertext_length=100)

    assert response.json() == {"staleRecordIds": []}


def test_full_vault_rejects_a_larger_replacement(full_vault_device):
    response = put_revision(full_vault_device, updated_at=2, ciphertext_length=104)

    assert get_error(response) == (413, "vault_full")


def test_stale_record_does_not_count_toward_the_limit(full_vault_device):
    response = put_revision(full_vault_device, updated_at=1, ciphertext_length=200)

    assert response.json() == {"staleRecordIds": [RECORD_ID]}


def test_smaller_replacement_frees_its_bytes(full_vault_device):
    put_revision(full_vault_device, updated_at=2, ciphertext_length=40)

    assert full_vault_device.put_records(build_records(1, 60)).status_code == 200


def test_vault_above_a_lowered_limit_can_shrink(full_vault_device, start_server):
    device = replace(full_vault_device, http_client=start_server(max_vault_bytes=8))

    assert put_revision(device, updated_at=2, ciphertext_length=40).status_code == 200
