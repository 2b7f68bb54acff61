"""The record, request and page limits, at their default values."""

import http.client
from contextlib import closing

import pytest

from app.settings import KIB, MIB
from scripts.support.vault_client import build_records, create_vault_client
from tests.support.responses import get_error, get_versions


def build_padded_body(byte_count, is_chunked):
    body = b'{"records": []}'.ljust(byte_count)
    # httpx sends an iterator with chunked encoding and no Content-Length.
    return iter([body]) if is_chunked else body


def test_accepts_a_record_of_256_kib(device):
    assert device.put_records(build_records(1, 256 * KIB)).status_code == 200


def test_rejects_a_record_above_256_kib(device):
    response = device.put_records(build_records(1, 256 * KIB + 4))

    assert get_error(response) == (422, "invalid_request")


def test_accepts_500_records(device):
    assert device.put_records(build_records(500)).status_code == 200


def test_rejects_501_records(device):
    assert get_error(device.put_records(build_records(501))) == (422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_accepts_a_body_of_2_mib(device, is_chunked):
    assert device.put_body(build_padded_body(2 * MIB, is_chunked)).status_code == 200


@pytest.mark.parametrize("is_chunked", [False, True])
def test_rejects_a_body_above_2_mib(device, is_chunked):
    response = device.put_body(build_padded_body(2 * MIB + 1, is_chunked))

    assert get_error(response) == (413, "request_too_large")


def test_rejects_a_declared_length_above_2_mib_before_the_body_is_sent(http_client):
    url = http_client.base_url

    with closing(http.client.HTTPConnection(url.host, url.port, timeout=15)) as http_connection:
        http_connection.request("POST", "/vaults", headers={"Content-Length": str(2 * MIB + 1)})

        assert http_connection.getresponse().status == 413


@pytest.mark.parametrize(("extra_record_count", "expected_has_more"), [(0, False), (1, True)])
def test_page_holds_500_records(device, extra_record_count, expected_has_more):
    device.put_records(build_records(500))
    device.put_records(build_records(extra_record_count))

    page = device.get_changes().json()

    assert get_versions(page["records"]) == list(range(1, 501))
    assert page["hasMore"] is expected_has_more


@pytest.mark.parametrize(("extra_record_count", "expected_has_more"), [(0, False), (1, True)])
def test_page_holds_4_mib_of_ciphertext(device, extra_record_count, expected_has_more):
    for _ in range(4):
        device.put_records(build_records(4, 256 * KIB))
    device.put_records(build_records(extra_record_count, 4))

    page = device.get_changes().json()

    assert get_versions(page["records"]) == list(range(1, 17))
    assert page["hasMore"] is expected_has_more


def test_record_above_the_page_size_gets_a_page_of_its_own(start_server):
    device = create_vault_client(start_server(max_page_bytes=8))
    device.put_records(build_records(3, 64))

    assert get_versions(device.get_changes().json()["records"]) == [1]
    assert get_versions(device.pull_records()) == [1, 2, 3]
