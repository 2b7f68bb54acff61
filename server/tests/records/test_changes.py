import pytest

from scripts.support.vault_client import build_records
from tests.support.responses import get_error, get_versions


def test_since_is_exclusive(device):
    device.put_records(build_records(3))

    assert get_versions(device.pull_records(since=1)) == [2, 3]


def test_replaced_record_moves_to_the_end(device):
    first, second = build_records(2)
    replacement = {**first, "updatedAt": 2000}
    device.put_records([first, second])

    device.put_records([replacement])

    assert device.pull_records() == [{**second, "version": 2}, {**replacement, "version": 3}]


@pytest.mark.parametrize("since", [3, 4, 2**53 - 1])
def test_empty_page_reports_the_vault_counter(device, since):
    device.put_records(build_records(3))

    assert device.get_changes(since).json() == {"records": [], "hasMore": False, "latestVersion": 3}


@pytest.mark.parametrize("since", [-1, 2**53, "", "1.5", "abc"])
def test_rejects_an_invalid_since(device, since):
    assert get_error(device.get_changes(since)) == (422, "invalid_request")


def test_requires_since(device):
    assert get_error(device.send_request("GET", "/changes")) == (422, "invalid_request")
