import pytest

from scripts.support.vault_client import build_record, build_records
from tests.support.database import dump_tables


def test_assigns_versions_in_batch_order(device):
    first, second = build_records(2)

    assert device.put_records([first, second]).json() == {"staleRecordIds": []}
    assert device.pull_records() == [{**first, "version": 1}, {**second, "version": 2}]


@pytest.mark.parametrize("deleted", [False, True])
def test_greater_updated_at_replaces_the_record(device, deleted):
    record = build_record(updatedAt=1000, deleted=not deleted)
    replacement = build_record(recordId=record["recordId"], updatedAt=1001, deleted=deleted)
    device.put_records([record])

    assert device.put_records([replacement]).json() == {"staleRecordIds": []}
    assert device.pull_records() == [{**replacement, "version": 2}]


@pytest.mark.parametrize("updated_at", [999, 1000])
def test_equal_or_lower_updated_at_is_stale(device, updated_at):
    record = build_record(updatedAt=1000)
    device.put_records([record])

    response = device.put_records([build_record(recordId=record["recordId"], updatedAt=updated_at)])

    assert response.json() == {"staleRecordIds": [record["recordId"]]}
    assert device.pull_records() == [{**record, "version": 1}]


def test_stores_the_rest_of_a_batch_that_has_a_stale_record(device):
    stale_record, new_record = build_records(2)
    device.put_records([stale_record])

    response = device.put_records([stale_record, new_record])

    assert response.json() == {"staleRecordIds": [stale_record["recordId"]]}
    assert device.pull_records(since=1) == [{**new_record, "version": 2}]


def test_repeating_a_put_changes_nothing(device, connection):
    records = build_records(3)
    device.put_records(records)
    expected_tables = dump_tables(connection)

    assert device.put_records(records).status_code == 200
    assert dump_tables(connection) == expected_tables


def test_accepts_an_empty_batch(device):
    assert device.put_records([]).json() == {"staleRecordIds": []}
