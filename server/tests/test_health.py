import socket

from scripts.support.server_process import LOOPBACK_HOST
from tests.support.responses import get_error


def test_reports_ok_with_a_database(http_client):
    response = http_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_reports_503_when_the_database_refuses_connections(start_server, closed_port):
    http_client = start_server(database_url=f"postgresql://{LOOPBACK_HOST}:{closed_port}/unused")

    assert get_error(http_client.get("/health")) == (503, "service_unavailable")


def test_reports_503_when_the_database_never_responds(start_server):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        database_url = f"postgresql://{LOOPBACK_HOST}:{listener.getsockname()[1]}/unused"
        http_client = start_server(database_url=database_url, database_timeout_seconds=1)

        assert get_error(http_client.get("/health")) == (503, "service_unavailable")
