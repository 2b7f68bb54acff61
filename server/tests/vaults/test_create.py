import hashlib
from concurrent.futures import ThreadPoolExecutor

import pytest

from scripts.support.vault_client import VaultClient, build_records, generate_secret
from tests.support.database import dump_tables
from tests.support.responses import get_error


def test_creates_an_empty_vault_that_its_device_can_read(http_client):
    device = VaultClient(http_client)

    assert device.create_vault().status_code == 201
    assert device.get_changes().json() == {"records": [], "hasMore": False, "latestVersion": 0}


def test_stores_only_the_hashes_of_the_join_token_and_device_id(device, connection):
    join_token_hash = hashlib.sha256(device.join_token.encode()).digest()
    device_id_hash = hashlib.sha256(device.device_id.encode()).digest()

    assert dump_tables(connection) == {
        "vaults": [(device.vault_id, join_token_hash, device.encrypted_join_token, 0, 0)],
        "devices": [(device.vault_id, device_id_hash)],
        "records": [],
    }


def test_repeating_a_create_changes_nothing(device, connection):
    device.put_records(build_records(2))
    expected_tables = dump_tables(connection)

    assert device.create_vault().status_code == 201
    assert dump_tables(connection) == expected_tables


def test_create_with_the_same_join_token_registers_another_device(device):
    other_device = device.build_other_device()

    assert other_device.create_vault().status_code == 201
    assert other_device.get_changes().status_code == 200


def test_create_never_replaces_the_encrypted_join_token(device):
    device.build_other_device(encrypted_join_token="AAAA").create_vault().raise_for_status()

    assert device.get_join_token().json() == {"encryptedJoinToken": device.encrypted_join_token}


def test_create_with_another_join_token_is_a_conflict_that_changes_nothing(device, connection):
    expected_tables = dump_tables(connection)

    response = device.build_other_device(join_token=generate_secret()).create_vault()

    assert get_error(response) == (409, "vault_exists")
    assert dump_tables(connection) == expected_tables


def test_only_one_of_several_concurrent_creates_succeeds(http_client):
    devices = [VaultClient(http_client, vault_id="a" * 32) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(VaultClient.create_vault, devices))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_accepts_an_encrypted_join_token_of_1024_characters(http_client):
    device = VaultClient(http_client, encrypted_join_token="A" * 1024)

    assert device.create_vault().status_code == 201


@pytest.mark.parametrize(
    "overrides",
    [
        {"vault_id": "a" * 31},
        {"vault_id": "a" * 33},
        {"vault_id": "A" * 32},
        {"vault_id": "a" * 32 + "\n"},
        {"device_id": "a" * 63},
        {"device_id": None},
        {"join_token": "g" * 64},
        {"encrypted_join_token": ""},
        {"encrypted_join_token": "not base64"},
        {"encrypted_join_token": "A" * 1028},
    ],
)
def test_rejects_an_invalid_field(http_client, overrides):
    response = VaultClient(http_client, **overrides).create_vault()

    assert get_error(response) == (422, "invalid_request")
