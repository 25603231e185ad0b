import pytest

from tests.account import read_error
from tests.factories import (
    JPEG_BYTES,
    build_create,
    build_delete,
    build_dose_event,
    build_member_update,
)


@pytest.fixture(autouse=True)
def link_patient(owner, relative, member_id, rows):
    owner.link_account(member_id, relative, is_patient=True)


def get_link(account):
    return account.get_json("/members")["members"][0]["link"]


def test_link_names_both_accounts(relative):
    assert get_link(relative) == {
        "ownerName": "Owner",
        "linkedUserId": relative.user_id,
        "linkedUserName": "Relative",
        "isLinkedUserPatient": True,
        "peerSyncedVersion": 0,
        "peerSyncedAt": None,
    }


def test_linked_user_pulls_the_same_rows(owner, relative, member_id):
    assert relative.pull_changes(member_id)["rows"] == owner.pull_changes(member_id)["rows"]


def test_linked_users_answer_reaches_the_owner(owner, relative, member_id, rows):
    answer = build_dose_event(rows["medicines"], actedByUserId=relative.user_id)

    relative.push_mutations(member_id, build_create("doseEvents", answer))

    assert owner.pull_rows(member_id, "doseEvents")[1] == answer


def test_linked_user_downloads_pages(relative, storage_key):
    assert relative.send_request("GET", f"/pages/{storage_key}").content == JPEG_BYTES


def test_neither_account_sees_the_others_other_members(owner, relative):
    owner.create_member(name="Son")
    relative.create_member(name="Sister")

    assert [member["name"] for member in owner.get_json("/members")["members"]] == ["Mum", "Son"]
    assert [member["name"] for member in relative.get_json("/members")["members"]] == [
        "Mum",
        "Sister",
    ]


def test_only_the_owner_deletes_a_record(relative, member_id, rows):
    mutation = build_delete("records", rows["records"])

    assert relative.push_mutations(member_id, mutation) == ["owner_only"]


def test_only_the_owner_makes_the_member_the_owners_own(relative, member_id):
    mutation = build_member_update(relation="self")

    assert relative.push_mutations(member_id, mutation) == ["owner_only"]


def test_only_the_owner_deletes_the_member(relative, member_id):
    response = relative.send_request("DELETE", f"/members/{member_id}")

    assert read_error(response) == (403, "owner_only")


def test_only_the_owner_creates_a_family_code(relative, member_id):
    response = relative.send_request("POST", f"/members/{member_id}/invitations")

    assert read_error(response) == (403, "owner_only")


def test_linked_member_gets_no_second_family_code(owner, member_id):
    response = owner.send_request("POST", f"/members/{member_id}/invitations")

    assert read_error(response) == (409, "already_linked")


def test_pull_reports_progress_to_the_other_account_only(owner, relative, member_id):
    relative.pull_changes(member_id, since=9)

    assert get_link(owner)["peerSyncedVersion"] == 9
    assert get_link(owner)["peerSyncedAt"] is not None
    assert get_link(relative)["peerSyncedVersion"] == 0


def test_rows_in_a_response_do_not_count_as_received(owner, relative, member_id):
    relative.pull_changes(member_id, since=0)

    assert get_link(owner)["peerSyncedVersion"] == 0


def test_peer_version_stays_behind_a_change_that_the_peer_has_not_pulled(
    owner, relative, member_id
):
    owner.pull_changes(member_id, since=9)
    relative.push_mutations(member_id, build_member_update(name="Mother"))

    member = relative.pull_changes(member_id)["member"]

    assert (member["link"]["peerSyncedVersion"], member["version"]) == (9, 10)
