import pytest

from app.rate_limit import get_client_key
from scripts.support.server_process import run_uvicorn
from scripts.support.vault_client import VaultClient, create_http_client, create_vault_client
from tests.support.responses import get_error

JOIN_TOKEN_PATH = f"/vaults/{'a' * 32}/join-token"


def get_status_as_client(http_client, forwarded_for):
    return http_client.get(JOIN_TOKEN_PATH, headers={"X-Forwarded-For": forwarded_for}).status_code


def test_allows_60_calls_to_a_route_across_all_vault_ids(start_server):
    http_client = start_server()

    statuses = [VaultClient(http_client).get_join_token().status_code for _ in range(61)]

    assert statuses == [404] * 60 + [429]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/vaults"),
        ("POST", "/vaults/join"),
        ("POST", "/diagnostics"),
        ("GET", JOIN_TOKEN_PATH),
    ],
)
def test_limits_each_unauthenticated_route(start_server, method, path):
    http_client = start_server(rate_limit_per_hour=1)
    http_client.request(method, path)

    response = http_client.request(method, path)

    assert get_error(response) == (429, "rate_limited")
    assert 1 < int(response.headers["Retry-After"]) <= 3600


def test_counts_each_route_separately(start_server):
    device = create_vault_client(start_server(rate_limit_per_hour=1))

    assert device.join_vault().status_code == 200


def test_does_not_limit_device_calls(start_server):
    device = create_vault_client(start_server(rate_limit_per_hour=1))

    assert [device.get_changes().status_code for _ in range(2)] == [200, 200]


def test_does_not_limit_health(start_server):
    http_client = start_server(rate_limit_per_hour=1)

    assert [http_client.get("/health").status_code for _ in range(2)] == [200, 200]


def test_counts_each_client_of_a_trusted_proxy_separately(start_server):
    http_client = start_server(rate_limit_per_hour=1)

    assert get_status_as_client(http_client, "192.0.2.1") == 404
    assert get_status_as_client(http_client, "192.0.2.2") == 404
    assert get_status_as_client(http_client, "192.0.2.1") == 429


def test_counts_only_the_address_that_the_proxy_appended(start_server):
    http_client = start_server(rate_limit_per_hour=1)

    assert get_status_as_client(http_client, "192.0.2.8, 192.0.2.1") == 404
    assert get_status_as_client(http_client, "192.0.2.9, 192.0.2.1") == 429


def test_ignores_the_forwarded_address_from_an_untrusted_peer(database_url):
    environment = {
        "DATABASE_URL": database_url,
        "FORWARDED_ALLOW_IPS": "127.0.0.2",
        "RATE_LIMIT_PER_HOUR": "1",
    }

    with run_uvicorn(environment) as server, create_http_client(server.base_url) as http_client:
        assert get_status_as_client(http_client, "192.0.2.1") == 404
        assert get_status_as_client(http_client, "192.0.2.2") == 429


def test_unreachable_rate_limit_storage_is_a_503(start_server, closed_port):
    http_client = start_server(rate_limit_storage_url=f"redis://127.0.0.1:{closed_port}")

    assert get_error(http_client.get(JOIN_TOKEN_PATH)) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_key_is_an_ipv4_address_or_an_ipv6_prefix(host, expected_key):
    assert get_client_key(host) == expected_key
