import json

import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from scripts.support.paths import OPENAPI_PATH
from scripts.support.vault_client import VaultClient
from scripts.write_openapi import build_openapi_json

schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=schemathesis.Config(seed=1))

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == build_openapi_json(), "run `npm run generate:api`"


def test_every_declared_error_has_the_error_body():
    error_schemas = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operations in json.loads(OPENAPI_PATH.read_text())["paths"].values()
        for operation in operations.values()
        for status_code, response in operation["responses"].items()
        if int(status_code) >= 400
    }

    assert error_schemas == {"#/components/schemas/ErrorResponse"}


@schema.parametrize()
@seed(1)
@settings(max_examples=30, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_gets_a_declared_response_and_no_500(case, base_url, http_client):
    vault_id = case.path_parameters.get("vaultId")
    device = VaultClient(http_client, vault_id=vault_id, join_token="a" * 64)
    if vault_id:
        # Without a vault of the generated id, every device call would stop at the 401.
        device.create_vault()

    case.call_and_validate(
        base_url=base_url, headers={"Authorization": f"Bearer {device.device_id}"}, checks=CHECKS
    )
