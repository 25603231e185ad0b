import json

import pytest
from sqlalchemy import text

from dev.export_openapi import OPENAPI_PATH
from tests.account import build_upload_path, read_json
from tests.delivery_servers import REJECTED_EMAIL, REJECTED_PHONE
from tests.factories import build_create, build_medicine
from tests.multipart import MULTIPART_HEADERS

PERSONAL_VALUES = (
    *("Anil", "Meera", "Mum", "example.com", "7700900", "Europe/London"),
    *("Penicillin", "Metformin", "Warfarin", "500 mg", "Diabetes", "Glucose", "prescription"),
)
SECRET_NAMES = ("DATABASE_URL", "SECRET_KEY", "PAGE_ENCRYPTION_KEYS", "SMS_GATEWAY_TOKEN")


@pytest.fixture
def failing_mutation(database):
    """A mutation that makes PostgreSQL raise an error that quotes the whole row."""
    with database.engine.begin() as connection:
        connection.execute(
            text("ALTER TABLE medicines ADD CONSTRAINT fault CHECK (name <> 'Warfarin')")
        )
    yield build_create("medicines", build_medicine(name="Warfarin"))
    with database.engine.begin() as connection:
        connection.execute(text("ALTER TABLE medicines DROP CONSTRAINT fault"))


def call_data_routes(api, owner, member_id):
    page = owner.push_one_row_per_entity(member_id)["recordPages"]
    page_path = f"/pages/{owner.upload_page(member_id, page)}"
    with api.connect_live(owner):
        owner.pull_changes(member_id)
    for path in (
        "/auth/methods",
        "/users/me",
        "/members",
        f"/members/{member_id}/export",
        page_path,
    ):
        assert owner.send_request("GET", path).status_code == 200
    owner.send_request("DELETE", page_path)


def call_link_routes(owner, relative, member_id):
    """Return the family code."""
    invitation = owner.create_invitation(member_id)
    invitation_id = invitation["invitationId"]
    relative.send_claim(invitation["code"])
    relative.get_json("/claims")
    owner.get_json("/invitations")
    owner.send_request("POST", f"/invitations/{invitation_id}/decline")
    relative.send_request("DELETE", f"/claims/{invitation_id}")
    owner.send_request("DELETE", f"/invitations/{invitation_id}")
    owner.link_account(member_id, relative, is_patient=True)
    owner.unlink_member(member_id)
    return invitation["code"]


def send_failing_requests(api, owner, member_id, failing_mutation):
    page = owner.push_one_row_per_entity(member_id)["recordPages"]
    upload_path = build_upload_path(member_id, page)
    responses = [
        api.send_code_request(REJECTED_EMAIL),
        api.send_code_request(REJECTED_PHONE),
        owner.send_push(member_id, failing_mutation),
        owner.send_request("PATCH", "/users/me", json={"textSize": "Penicillin"}),
        owner.send_request("POST", upload_path, headers=MULTIPART_HEADERS, content=b"Diabetes"),
        owner.send_request("GET", f"/Metformin?token={owner.access_token}"),
    ]
    assert [response.status_code for response in responses] == [503, 503, 500, 422, 422, 404]


def call_all_routes(api, failing_mutation):
    """Return every token and code that was issued."""
    owner = api.sign_in("anil@example.com", "Anil")
    relative = api.sign_in("+447700900123", "Meera")
    member_id = owner.create_member(allergies="Penicillin")
    call_data_routes(api, owner, member_id)
    family_code = call_link_routes(owner, relative, member_id)
    send_failing_requests(api, owner, member_id, failing_mutation)
    owner.send_request("POST", "/users/me/contacts", json=api.request_verification("+447700900456"))
    refreshed_tokens = read_json(api.send_refresh(owner.refresh_token))
    owner.send_request("DELETE", f"/members/{member_id}")
    owner.send_request("POST", "/auth/sign-out-others")
    relative.send_request("POST", "/auth/sign-out")
    api.delete_account(owner)
    return [
        *(owner.access_token, owner.refresh_token, relative.access_token, relative.refresh_token),
        *refreshed_tokens.values(),
        family_code,
        *(sent_code.code for sent_code in api.sender.sent_codes),
    ]


def test_log_of_a_full_run_holds_no_personal_data_or_secret(
    run_server, environment, failing_mutation
):
    with run_server() as api:
        credentials = call_all_routes(api, failing_mutation)
        api.client.close()
        api.process.send_sigterm()
        entries = api.process.read_log()

    paths = json.loads(OPENAPI_PATH.read_text())["paths"]
    operations = {(method.upper(), path) for path in paths for method in paths[path]}
    assert operations - {(entry.get("method"), entry.get("route")) for entry in entries} == set()
    # The digits of these two generated fields can equal a code by chance.
    log_text = json.dumps([entry | {"timestamp": None, "request_id": None} for entry in entries])
    private_values = [*PERSONAL_VALUES, *credentials, *(environment[name] for name in SECRET_NAMES)]
    assert [value for value in private_values if value in log_text] == []


def test_request_is_logged_under_the_id_in_its_response(api, owner, member_id):
    response = owner.send_request("GET", f"/members/{member_id}/changes?since=0")

    entry = api.process.wait_for_log_entry(request_id=response.headers["X-Request-ID"])

    assert (entry["route"], entry["status"]) == ("/members/{memberId}/changes", 200)


def test_database_error_is_logged_with_its_sqlstate(api, owner, member_id, failing_mutation):
    response = owner.send_push(member_id, failing_mutation)

    entry = api.process.wait_for_log_entry(
        request_id=response.headers["X-Request-ID"], level="error"
    )

    assert entry["exception"]["cause"]["sqlstate"] == "23514"
