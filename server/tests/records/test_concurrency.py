from concurrent.futures import ThreadPoolExecutor
from functools import partial

from scripts.support.vault_client import (
    build_record,
    build_records,
    create_vault_client,
    index_ciphertexts,
)
from tests.support.database import block_request
from tests.support.responses import get_error, get_versions


def test_polling_reader_misses_no_record_of_concurrent_writers(device, start_server):
    # A second server stands for a second worker: only the database can order the writes.
    other_device = device.build_other_device(http_client=start_server())
    other_device.join_vault()
    # Unequal batch sizes let a later transaction finish before an earlier one.
    batches = [build_records(record_count) for record_count in (1, 4, 45) * 40]
    pulled_records = []

    def pull_new_records():
        since = pulled_records[-1]["version"] if pulled_records else 0
        pulled_records.extend(device.pull_records(since))

    with ThreadPoolExecutor(6) as executor:
        futures = [
            executor.submit(writer.put_records, batch)
            for writer, batch in zip([device, other_device] * 60, batches, strict=True)
        ]
        while not all(future.done() for future in futures):
            pull_new_records()
    pull_new_records()

    uploaded_records = [record for batch in batches for record in batch]
    assert get_versions(pulled_records) == list(range(1, 2001))
    assert index_ciphertexts(pulled_records) == index_ciphertexts(uploaded_records)


def test_greatest_updated_at_wins_among_concurrent_writers(device):
    record_id = build_record()["recordId"]
    batches = [[build_record(recordId=record_id, updatedAt=value)] for value in (3, 1, 6, 2, 5, 4)]

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(device.put_records, batches))

    assert [record["updatedAt"] for record in device.pull_records()] == [6]


def test_concurrent_writers_cannot_exceed_the_vault_limit(start_server):
    device = create_vault_client(start_server(max_vault_bytes=200))
    batches = [build_records(1, 100) for _ in range(5)]

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(device.put_records, batches))

    assert sorted(response.status_code for response in responses) == [200, 200, 413, 413, 413]


def test_page_and_latest_version_come_from_one_snapshot(device, database_url):
    device.put_records([build_record()])
    # The table lock stops the reader after it has read the counter and before the records.
    concurrent_write = """
        LOCK TABLE records;
        UPDATE records SET version = 2;
        UPDATE vaults SET latest_version = 2
    """

    with block_request(database_url, concurrent_write, device.get_changes) as future:
        assert not future.done()

    page = future.result().json()
    assert (get_versions(page["records"]), page["latestVersion"]) == ([1], 1)


def test_put_to_a_vault_that_is_deleted_concurrently_is_unauthorized(device, database_url):
    put_records = partial(device.put_records, [build_record()])

    with block_request(database_url, "DELETE FROM vaults", put_records) as future:
        assert not future.done()

    assert get_error(future.result()) == (401, "unauthorized")
