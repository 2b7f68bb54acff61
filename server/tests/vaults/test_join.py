from scripts.support.vault_client import VaultClient, build_record, generate_secret
from tests.support.database import block_request, dump_tables
from tests.support.responses import get_error


def test_returns_the_encrypted_join_token_without_authentication(device):
    assert device.get_join_token().json() == {"encryptedJoinToken": device.encrypted_join_token}


def test_join_token_of_an_unknown_vault_is_not_found(http_client):
    assert get_error(VaultClient(http_client).get_join_token()) == (404, "vault_not_found")


def test_joined_device_reads_the_existing_records(device):
    record = build_record()
    device.put_records([record])
    other_device = device.build_other_device()

    assert other_device.join_vault().status_code == 200
    assert other_device.pull_records() == [{**record, "version": 1}]


def test_repeating_a_join_changes_nothing(device, connection):
    other_device = device.build_other_device()
    other_device.join_vault()
    expected_tables = dump_tables(connection)

    assert other_device.join_vault().status_code == 200
    assert dump_tables(connection) == expected_tables


def test_refuses_to_join_with_a_wrong_join_token(device):
    other_device = device.build_other_device(join_token=generate_secret())

    assert get_error(other_device.join_vault()) == (403, "join_refused")
    assert other_device.get_changes().status_code == 401


def test_refuses_to_join_an_unknown_vault(http_client):
    assert get_error(VaultClient(http_client).join_vault()) == (403, "join_refused")


def test_refuses_to_join_a_vault_that_is_deleted_concurrently(device, database_url):
    other_device = device.build_other_device()

    with block_request(database_url, "DELETE FROM vaults", other_device.join_vault) as future:
        assert not future.done()

    assert get_error(future.result()) == (403, "join_refused")
