"""A fault during an upload loses no acknowledged record."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import replace

import httpx

from scripts.support.server_process import run_uvicorn, wait_until
from scripts.support.vault_client import (
    build_records,
    create_http_client,
    create_vault_client,
    index_ciphertexts,
)
from tests.support.database import simulate_outage
from tests.support.responses import get_versions

WRITER_COUNT = 3
BATCH_RECORD_COUNT = 200
MAX_BATCH_COUNT = 1000


def upload_until_failure(device, acknowledged_records):
    with suppress(httpx.HTTPError):
        for _ in range(MAX_BATCH_COUNT):
            records = build_records(BATCH_RECORD_COUNT)
            device.put_records(records).raise_for_status()
            acknowledged_records.extend(records)
        raise AssertionError(f"no fault occurred in batch_count={MAX_BATCH_COUNT}")


class ConcurrentUpload:
    """Writers that upload without pause, so that a fault occurs inside a transaction."""

    def __init__(self, device):
        self.acknowledged_records = []
        executor = ThreadPoolExecutor(WRITER_COUNT)
        self.futures = [
            executor.submit(upload_until_failure, device, self.acknowledged_records)
            for _ in range(WRITER_COUNT)
        ]
        executor.shutdown(wait=False)

    def wait_for_acknowledgements(self, record_count):
        wait_until(lambda: len(self.acknowledged_records) >= record_count)

    def wait_for_failure(self):
        for future in self.futures:
            future.result()


def assert_vault_is_consistent(device, acknowledged_records):
    records = device.pull_records()
    assert index_ciphertexts(acknowledged_records).items() <= index_ciphertexts(records).items()
    assert len(records) % BATCH_RECORD_COUNT == 0
    assert get_versions(records) == list(range(1, len(records) + 1))
    assert device.get_changes().json()["latestVersion"] == len(records)


def test_acknowledged_records_survive_a_killed_server(database_url, start_server):
    with (
        run_uvicorn({"DATABASE_URL": database_url, "UVICORN_WORKERS": "2"}) as server,
        create_http_client(server.base_url) as http_client,
    ):
        device = create_vault_client(http_client)
        upload = ConcurrentUpload(device)
        upload.wait_for_acknowledgements(2000)

        server.kill()
        upload.wait_for_failure()

    reconnected_device = replace(device, http_client=start_server())
    assert_vault_is_consistent(reconnected_device, upload.acknowledged_records)


def test_acknowledged_records_survive_terminated_connections(
    start_server, admin_connection, connection
):
    device = create_vault_client(start_server())
    upload = ConcurrentUpload(device)
    upload.wait_for_acknowledgements(2000)

    with simulate_outage(admin_connection, connection):
        upload.wait_for_failure()

    assert_vault_is_consistent(device, upload.acknowledged_records)
