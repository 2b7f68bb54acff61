"""One device's view of the API, with random secrets, for tests and the benchmark."""

import base64
import secrets
import ssl
import uuid
from dataclasses import dataclass, field, replace
from typing import Any, Self

import httpx

JsonObject = dict[str, Any]

# The app's own timeout.
REQUEST_TIMEOUT_SECONDS = 15

# Shared, because httpx otherwise loads the certificate store again for every client.
SSL_CONTEXT = ssl.create_default_context()


def create_http_client(base_url: str) -> httpx.Client:
    return httpx.Client(
        base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False, verify=SSL_CONTEXT
    )


def generate_secret() -> str:
    return secrets.token_hex(32)


def generate_base64(length: int = 64) -> str:
    return base64.b64encode(secrets.token_bytes(length // 4 * 3)).decode()


def build_record(**overrides: Any) -> JsonObject:
    return {
        "recordId": str(uuid.uuid4()),
        "updatedAt": 1000,
        "deleted": False,
        "ciphertext": generate_base64(),
        **overrides,
    }


def build_records(record_count: int, ciphertext_length: int = 64) -> list[JsonObject]:
    return [
        build_record(ciphertext=generate_base64(ciphertext_length)) for _ in range(record_count)
    ]


def index_ciphertexts(records: list[JsonObject]) -> dict[str, str]:
    return {record["recordId"]: record["ciphertext"] for record in records}


@dataclass(frozen=True)
class VaultClient:
    http_client: httpx.Client
    vault_id: str = field(default_factory=lambda: secrets.token_hex(16))
    device_id: str = field(default_factory=generate_secret)
    join_token: str = field(default_factory=generate_secret)
    encrypted_join_token: str = field(default_factory=generate_base64)

    def build_other_device(self, **overrides: Any) -> Self:
        """Return a client that knows this vault's secrets and has not joined yet."""
        return replace(self, device_id=generate_secret(), **overrides)

    def create_vault(self) -> httpx.Response:
        body = {**self._build_join_body(), "encryptedJoinToken": self.encrypted_join_token}
        return self.http_client.post("/vaults", json=body)

    def get_join_token(self) -> httpx.Response:
        return self.http_client.get(f"/vaults/{self.vault_id}/join-token")

    def join_vault(self) -> httpx.Response:
        return self.http_client.post("/vaults/join", json=self._build_join_body())

    def leave_vault(self) -> httpx.Response:
        return self.send_request("DELETE", "/devices/current")

    def delete_vault(self) -> httpx.Response:
        return self.send_request("DELETE", "")

    def put_records(self, records: list[JsonObject]) -> httpx.Response:
        return self.send_request("PUT", "/records", json={"records": records})

    def put_body(self, content: Any) -> httpx.Response:
        return self.send_request("PUT", "/records", content=content)

    def get_changes(self, since: int = 0) -> httpx.Response:
        return self.send_request("GET", f"/changes?since={since}")

    def pull_records(self, since: int = 0) -> list[JsonObject]:
        """Follow the pages until `hasMore` is false."""
        records: list[JsonObject] = []
        while True:
            page = self.get_changes(since).raise_for_status().json()
            records += page["records"]
            if not page["hasMore"]:
                return records
            since = records[-1]["version"]

    def send_request(self, method: str, subpath: str, **options: Any) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self.device_id}", "Content-Type": "application/json"}
        path = f"/vaults/{self.vault_id}{subpath}"
        return self.http_client.request(method, path, headers=headers, **options)

    def _build_join_body(self) -> JsonObject:
        return {"vaultId": self.vault_id, "deviceId": self.device_id, "joinToken": self.join_token}


def create_vault_client(http_client: httpx.Client) -> VaultClient:
    """Create a new vault and return its first device."""
    vault_client = VaultClient(http_client)
    vault_client.create_vault().raise_for_status()
    return vault_client
