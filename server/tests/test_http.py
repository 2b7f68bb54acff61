"""Behaviour that every route shares: error bodies, caching and CORS."""

from tests.support.responses import get_error

ORIGIN = "http://localhost:8081"


def send_preflight(http_client, origin):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization, content-type",
    }
    return http_client.options(f"/vaults/{'a' * 32}/records", headers=headers)


def test_unknown_route_has_the_error_body(http_client):
    assert get_error(http_client.get("/unknown")) == (404, "route_not_found")


def test_unknown_method_has_the_error_body(http_client):
    response = http_client.post("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.headers["Allow"]


def test_body_of_another_content_type_is_invalid(http_client):
    response = http_client.post("/vaults", data={"vaultId": "a" * 32})

    assert get_error(response) == (422, "invalid_request")


def test_malformed_vault_id_in_the_path_is_invalid(http_client):
    assert get_error(http_client.get("/vaults/%00/join-token")) == (422, "invalid_request")


def test_responses_forbid_caching(device):
    assert device.get_changes().headers["Cache-Control"] == "no-store"


def test_cors_is_off_by_default(http_client):
    assert "Access-Control-Allow-Origin" not in send_preflight(http_client, ORIGIN).headers


def test_cors_allows_a_configured_origin(start_server):
    response = send_preflight(start_server(cors_origins=[ORIGIN]), ORIGIN)

    assert response.is_success
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


def test_cors_refuses_other_origins(start_server):
    response = send_preflight(start_server(cors_origins=[ORIGIN]), "http://localhost:9999")

    assert "Access-Control-Allow-Origin" not in response.headers


def test_cors_lets_a_browser_read_a_413(start_server):
    http_client = start_server(cors_origins=[ORIGIN], max_request_bytes=1)

    response = http_client.post("/vaults", json={}, headers={"Origin": ORIGIN})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (413, ORIGIN)
