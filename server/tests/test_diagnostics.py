import logging

import pytest

from tests.support.responses import get_error

REPORT = {"errorCode": "sync_failed", "appVersion": "1.2.3", "platform": "ios"}


def test_logs_the_report(http_client, caplog):
    with caplog.at_level(logging.INFO, logger="app"):
        http_client.post("/diagnostics", json=REPORT)

    assert caplog.messages == ["Diagnostic errorCode=sync_failed appVersion=1.2.3 platform=ios"]


@pytest.mark.parametrize("error_code", ["vaultFull", "SYNC_FAILED", "sync.http-500", "a" * 60])
def test_accepts_an_identifier_as_the_error_code(http_client, error_code):
    response = http_client.post("/diagnostics", json={**REPORT, "errorCode": error_code})

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("errorCode", "could not save my rifle"),
        ("errorCode", "f3a9c1d27b8e4f60a5d4c3b2a1908f7e"),
        ("errorCode", "sync_failed\n"),
        ("errorCode", "a" * 61),
        ("appVersion", "1.2.3 on my phone"),
        ("platform", "Pixel"),
        ("deviceId", "a" * 64),
    ],
)
def test_rejects_free_text_and_ids(http_client, field_name, value):
    response = http_client.post("/diagnostics", json={**REPORT, field_name: value})

    assert get_error(response) == (422, "invalid_request")
