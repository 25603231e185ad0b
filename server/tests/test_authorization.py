"""Walks every route of the OpenAPI document with another account's ids."""

import json

import pytest

from dev.export_openapi import render_openapi
from tests.api import build_contact
from tests.factories import (
    PDF_BYTES,
    build_member_update,
    build_profile,
)

OPERATIONS = {
    operation["operationId"]: (method, path, "security" in operation)
    for path, operations in json.loads(render_openapi())["paths"].items()
    for method, operation in operations.items()
}
AUTHENTICATED_IDS = [name for name, (_, _, has_security) in OPERATIONS.items() if has_security]
# Every other route must answer 404. These act on the caller's own account or are idempotent.
STATUS_BY_OPERATION_ID = {
    "get_user": 200,
    "update_user": 200,
    "list_members": 200,
    "list_invitations": 200,
    "list_claims": 200,
    "cancel_invitation": 204,
    "withdraw_claim": 204,
    "sign_out_others": 204,
    "sign_out": 204,
    "add_contact": 400,
    "claim_invitation": 400,
    "delete_user": 422,
}


@pytest.fixture
def walk_routes(api, owner, member_id, rows, storage_key):
    """Return the status by operation id, after checking that nothing leaked or changed."""

    def read_owner_state():
        paths = ["/users/me", "/members", "/invitations", f"/members/{member_id}/changes?since=0"]
        page_content = owner.send_request("GET", f"/pages/{storage_key}").content
        return [owner.get_json(path) for path in paths], page_content

    def send_all_requests(send_request):
        invitation = owner.create_invitation(member_id)
        api.sign_in("claimant@example.com", "Claimant").send_claim(invitation["code"])
        parameters = {
            "memberId": member_id,
            "recordId": rows["records"]["id"],
            "pageId": rows["recordPages"]["id"],
            "storageKey": storage_key,
            "invitationId": invitation["invitationId"],
            "since": 0,
        }
        verification = build_contact(owner.destination) | {"code": "000000"}
        bodies = {
            "update_user": {"json": {"displayName": "Changed"}},
            "delete_user": {"json": verification},
            "add_contact": {"json": verification},
            "create_member": {"json": build_profile(name="Changed")},
            "push_changes": {"json": {"mutations": [build_member_update(name="Changed")]}},
            "claim_invitation": {"json": {"code": invitation["code"], "isPatient": True}},
            "upload_page": {"files": {"file": PDF_BYTES}},
        }
        initial_state = read_owner_state()
        statuses = {}
        for operation_id in sorted(AUTHENTICATED_IDS, key=lambda name: name == "sign_out"):
            method, path, _ = OPERATIONS[operation_id]
            body = bodies.get(operation_id, {})
            response = send_request(method, path.format(**parameters), params=parameters, **body)
            statuses[operation_id] = response.status_code
            for private_text in ("Mum", "Owner", "Claimant", "Metformin", "prescription", "owner@"):
                assert private_text not in response.text, operation_id
        assert read_owner_state() == initial_state
        return statuses

    return send_all_requests


def test_only_the_sign_in_routes_are_public():
    public_ids = OPERATIONS.keys() - AUTHENTICATED_IDS

    assert public_ids == {"get_sign_in_methods", "request_code", "verify_code", "refresh_tokens"}


def test_anonymous_caller_gets_nothing(walk_routes, api):
    assert walk_routes(api.client.request) == dict.fromkeys(AUTHENTICATED_IDS, 401)


def test_signed_out_phone_of_the_owner_gets_nothing(walk_routes, api, owner):
    old_phone = api.sign_in(owner.destination)
    old_phone.send_request("POST", "/auth/sign-out")

    assert walk_routes(old_phone.send_request) == dict.fromkeys(AUTHENTICATED_IDS, 401)


def test_unrelated_user_gets_nothing(walk_routes, relative):
    expected = dict.fromkeys(AUTHENTICATED_IDS, 404) | STATUS_BY_OPERATION_ID

    assert walk_routes(relative.send_request) == expected


def test_unlinked_user_gets_nothing(walk_routes, owner, relative, member_id):
    owner.link_account(member_id, relative)
    owner.unlink_member(member_id)
    expected = dict.fromkeys(AUTHENTICATED_IDS, 404) | STATUS_BY_OPERATION_ID

    assert walk_routes(relative.send_request) == expected
