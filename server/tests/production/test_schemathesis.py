"""Sends requests generated from openapi.json, valid and invalid, as a signed-in user."""

import re

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, settings

from dev.export_openapi import OPENAPI_PATH
from tests.concurrency import TIMEOUT_SECONDS

UUID_PATTERN = re.compile(r"[0-9a-fA-F-]{36}")

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH, config=schemathesis.Config.from_dict({"seed": 1, "generation": {"mode": "all"}})
)


@pytest.fixture(scope="module")
def api(run_server):
    """A server whose rate limits do not refuse the generated requests before they are handled."""
    names = ["CODE_REQUESTS_PER_ADDRESS", "CLAIM_ATTEMPTS_PER_ADDRESS", "CLAIM_ATTEMPTS_PER_USER"]
    with run_server(**{f"{name}_PER_HOUR": "100000" for name in names}) as api:
        yield api


@pytest.fixture
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


@pytest.fixture
def existing_ids(owner, relative, member_id, rows, storage_key):
    invitation = owner.create_invitation(member_id)
    relative.send_claim(invitation["code"])
    return {
        "memberId": member_id,
        "recordId": rows["records"]["id"],
        "pageId": rows["recordPages"]["id"],
        "medicineId": rows["medicines"]["id"],
        "storageKey": storage_key,
        "invitationId": invitation["invitationId"],
    }


def replace_ids(value, existing_ids, key=None):
    """Replace well-formed ids with existing ones, since a random id only ever gives 404."""
    if isinstance(value, dict):
        return {name: replace_ids(item, existing_ids, name) for name, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, existing_ids) for item in value]
    is_uuid = isinstance(value, str) and UUID_PATTERN.fullmatch(value)
    return existing_ids.get(key, value) if is_uuid else value


@schema.parametrize()
@settings(max_examples=20, database=None, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(
    case, api, owner, existing_ids, http_session, ca_bundle
):
    case.body = replace_ids(case.body, existing_ids)
    case.query = replace_ids(case.query, existing_ids)
    # An existing id would make the creation of a member ignore its body.
    if case.operation.label != "PUT /members/{memberId}":
        case.path_parameters = replace_ids(case.path_parameters, existing_ids)

    case.call_and_validate(
        base_url=str(api.client.base_url),
        session=http_session,
        headers=owner.build_headers(),
        verify=ca_bundle,
        timeout=TIMEOUT_SECONDS,
        checks=[schemathesis.checks.not_a_server_error],
    )
