import pytest

from tests.account import read_error
from tests.factories import build_member_update, build_profile, generate_id


def put_member(account, member_id, **overrides):
    return account.send_request("PUT", f"/members/{member_id}", json=build_profile(**overrides))


def delete_member(account, member_id):
    return account.send_request("DELETE", f"/members/{member_id}")


def test_created_member_is_listed(owner, member_id):
    [member] = owner.get_json("/members")["members"]

    assert member == build_profile(
        id=member_id,
        ownerUserId=owner.user_id,
        linkStatus="none",
        link=None,
        version=1,
        createdAt=member["createdAt"],
    )


def test_resent_create_does_not_overwrite_a_later_edit(owner, member_id):
    owner.push_mutations(member_id, build_member_update(name="Mother"))

    assert put_member(owner, member_id).json()["name"] == "Mother"


@pytest.mark.parametrize("name", ["Europe/Unknown", "localtime", "Factory"])
def test_unknown_time_zone_is_refused(owner, name):
    assert read_error(put_member(owner, generate_id(), timeZone=name)) == (422, "invalid_request")


def test_member_count_is_limited(start_api):
    account = start_api(max_members_per_account=1).sign_in("user@example.com")
    account.create_member()

    assert read_error(put_member(account, generate_id())) == (409, "limit_exceeded")


@pytest.mark.parametrize("send_request", [put_member, delete_member])
def test_removal_limit_refuses_a_new_id(start_api, send_request):
    account = start_api(max_member_removals_per_account=1).sign_in("user@example.com")
    delete_member(account, generate_id())

    assert read_error(send_request(account, generate_id())) == (409, "limit_exceeded")


def test_removal_limit_never_blocks_the_deletion_of_data(start_api):
    account = start_api(max_member_removals_per_account=1).sign_in("user@example.com")
    member_id = account.create_member()
    delete_member(account, generate_id())

    assert delete_member(account, member_id).status_code == 204


@pytest.mark.usefixtures("storage_key")
def test_acceptance_check_9_deletion_removes_rows_and_files(
    owner, member_id, database, page_directory
):
    delete_member(owner, member_id)

    assert database.list_nonempty_tables() == [
        "auth_sessions",
        "member_removals",
        "rate_limit_events",
        "refresh_tokens",
        "users",
    ]
    assert list(page_directory.iterdir()) == []


def test_deleted_member_is_listed_as_a_removal(owner, member_id):
    delete_member(owner, member_id)

    assert owner.get_json("/members") == {
        "members": [],
        "removals": [{"memberId": member_id, "replacedByMemberId": None}],
    }


def test_deletion_is_idempotent(owner, member_id):
    assert [delete_member(owner, member_id).status_code for _ in range(2)] == [204, 204]


def test_deleted_id_is_never_created_again(owner, member_id):
    delete_member(owner, member_id)

    assert read_error(put_member(owner, member_id)) == (410, "member_deleted")
    assert owner.get_json("/members")["members"] == []


def test_create_that_arrives_after_its_deletion_is_refused(owner):
    member_id = generate_id()
    delete_member(owner, member_id)

    assert read_error(put_member(owner, member_id)) == (410, "member_deleted")


def test_another_account_cannot_block_an_unused_id_by_deleting_it(owner, relative):
    member_id = generate_id()
    delete_member(relative, member_id)

    assert put_member(owner, member_id).status_code == 200


def test_own_member_cannot_be_deleted(owner):
    response = delete_member(owner, owner.create_member(relation="self"))

    assert read_error(response) == (409, "own_member_required")


def test_own_member_keeps_its_relation(owner):
    member_id = owner.create_member(relation="self")

    assert owner.push_mutations(member_id, build_member_update(relation="other")) == ["invalid"]


def test_duplicate_own_member_can_be_deleted(owner):
    owner.create_member(relation="self")

    assert delete_member(owner, owner.create_member(relation="self")).status_code == 204
