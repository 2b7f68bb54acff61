import pytest

from scripts.support.vault_client import build_record
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("updatedAt", 0),
        ("updatedAt", 2**53 - 1),
        ("ciphertext", "AA=="),
        ("ciphertext", "+/8="),
        ("recordId", "00000000-0000-0000-0000-000000000000"),
    ],
)
def test_returns_a_boundary_value_unchanged(device, field_name, value):
    record = build_record(**{field_name: value})

    device.put_records([record])

    assert device.pull_records() == [{**record, "version": 1}]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("updatedAt", -1),
        ("updatedAt", 2**53),
        ("updatedAt", 1.5),
        ("updatedAt", "1000"),
        ("updatedAt", True),
        ("deleted", 0),
        ("deleted", None),
        ("ciphertext", ""),
        ("ciphertext", "AAAAA"),
        ("ciphertext", "A==="),
        ("ciphertext", "AA==AAAA"),
        ("ciphertext", "-_-_"),
        ("ciphertext", "AAAA\n"),
        ("ciphertext", "AAA\x00"),
        ("recordId", "not-a-uuid"),
        ("recordId", "3F2504E0-4F89-41D3-9A0C-0305E82C3301"),
        ("recordId", "3f2504e04f8941d39a0c0305e82c3301"),
        ("unknownField", 1),
    ],
)
def test_rejects_an_invalid_field_and_names_it(device, field_name, value):
    response = device.put_records([build_record(**{field_name: value})])

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["message"].startswith(f"body.records.0.{field_name}: ")


def test_stores_nothing_from_a_batch_with_an_invalid_record(device):
    device.put_records([build_record(), build_record(updatedAt=-1)])

    assert device.pull_records() == []


def test_rejects_a_repeated_record_id(device):
    record = build_record()

    response = device.put_records([record, {**record, "updatedAt": 2000}])

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"{}", id="missing field"),
        pytest.param(b"[]", id="array"),
        pytest.param(b'{"records": [', id="truncated"),
        pytest.param(b'{"records": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"records": [], "\\ud800": 1}', id="lone surrogate in a name"),
        pytest.param(b'{"records": [{"recordId": "\\ud800"}]}', id="lone surrogate in a value"),
        pytest.param(b'{"records": [{"updatedAt": NaN}]}', id="NaN"),
        pytest.param(b'{"records": ' + b"9" * 10_000 + b"}", id="long integer"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_rejects_a_malformed_body(device, body):
    assert get_error(device.put_body(body)) == (422, "invalid_request")


def test_rejects_an_object_with_too_many_fields_before_validating_each(device):
    response = device.put_records([{f"field{index}": 1 for index in range(33)}])

    assert response.json()["message"] == "body.records.0: Value error, field_count=33 exceeds 32"


def test_error_message_truncates_a_long_field_name(device):
    response = device.put_records([build_record(**{"a" * 10_000: 1})])

    assert len(response.json()["message"]) < 200
