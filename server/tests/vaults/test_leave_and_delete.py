from scripts.support.vault_client import build_records, create_vault_client
from tests.support.database import dump_tables


def test_leaving_revokes_only_the_calling_device(device):
    other_device = device.build_other_device()
    other_device.join_vault()

    assert device.leave_vault().status_code == 204
    assert device.get_changes().status_code == 401
    assert other_device.get_changes().status_code == 200


def test_records_remain_after_the_last_device_leaves(device):
    device.put_records(build_records(3))
    device.leave_vault().raise_for_status()
    other_device = device.build_other_device()

    other_device.join_vault()

    assert len(other_device.pull_records()) == 3


def test_deleting_erases_the_vault_with_its_records_and_devices(device, connection):
    device.put_records(build_records(3))
    device.build_other_device().join_vault()

    assert device.delete_vault().status_code == 204
    assert dump_tables(connection) == {"vaults": [], "devices": [], "records": []}


def test_deleting_leaves_other_vaults_unchanged(device, http_client, connection):
    device.put_records(build_records(3))
    expected_tables = dump_tables(connection)

    create_vault_client(http_client).delete_vault()

    assert dump_tables(connection) == expected_tables


def test_device_of_a_deleted_vault_cannot_read_the_recreated_one(device):
    device.delete_vault()

    device.build_other_device().create_vault().raise_for_status()

    assert device.get_changes().status_code == 401
