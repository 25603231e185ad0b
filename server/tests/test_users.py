import pytest

from tests.account import read_error
from tests.api import build_contact
from tests.factories import INSTANT

PHONE = "+447700900123"


def add_contact(account, verification):
    return account.send_request("POST", "/users/me/contacts", json=verification)


def test_update_changes_only_the_given_fields(owner):
    fields = {"textSize": "xlarge", "disclaimerAcceptedAt": INSTANT}
    previous_user = owner.get_json("/users/me")

    owner.send_request("PATCH", "/users/me", json=fields)

    assert owner.get_json("/users/me") == previous_user | fields


def test_update_cannot_set_a_contact(owner):
    owner.send_request("PATCH", "/users/me", json={"email": "other@example.com"})

    assert owner.get_json("/users/me")["email"] == "owner@example.com"


@pytest.mark.parametrize("display_name", [None, "", "x" * 41])
def test_invalid_display_name_is_refused(owner, display_name):
    response = owner.send_request("PATCH", "/users/me", json={"displayName": display_name})

    assert read_error(response) == (422, "invalid_request")


def test_added_contact_signs_in_to_the_same_account(api, owner):
    response = add_contact(owner, api.request_verification(PHONE))

    assert response.json()["phone"] == PHONE
    assert api.sign_in(PHONE).user_id == owner.user_id


def test_resent_contact_succeeds(api, owner):
    verification = api.request_verification(PHONE)
    add_contact(owner, verification)

    assert add_contact(owner, verification).status_code == 200


def test_contact_of_another_account_is_refused(api, owner, relative):
    response = add_contact(owner, api.request_verification(relative.destination))

    assert read_error(response) == (409, "contact_in_use")


def test_wrong_code_does_not_reveal_that_a_contact_is_in_use(api, owner, relative):
    verification = api.request_verification(relative.destination) | {"code": "1"}

    assert read_error(add_contact(owner, verification)) == (400, "code_wrong")


def test_account_deletion_needs_a_fresh_code(api, owner):
    verification = build_contact(owner.destination) | {"code": api.sender.sent_codes[0].code}

    response = owner.send_request("DELETE", "/users/me", json=verification)

    assert read_error(response) == (400, "code_expired")


def test_account_deletion_refuses_a_code_sent_to_another_contact(api, owner):
    response = owner.send_request("DELETE", "/users/me", json=api.request_verification(PHONE))

    assert read_error(response) == (422, "invalid_destination")


@pytest.mark.usefixtures("storage_key")
def test_account_deletion_removes_all_rows_and_files(
    api, owner, member_id, database, page_directory
):
    owner.create_member(relation="self")
    owner.create_invitation(member_id)

    api.delete_account(owner)

    assert database.list_nonempty_tables() == ["rate_limit_events"]
    assert owner.destination not in database.dump_rows()
    assert list(page_directory.iterdir()) == []
