import re
from datetime import timedelta

import pytest

from tests.account import read_error
from tests.concurrency import run_concurrently


@pytest.fixture
def invitation(owner, member_id):
    return owner.create_invitation(member_id)


@pytest.fixture
def claim(relative, invitation):
    return relative.send_claim(invitation["code"], is_patient=True).json()


def decline_claim(account, claim):
    return account.send_request("POST", f"/invitations/{claim['invitationId']}/decline")


def test_family_code_has_letters_only(invitation):
    assert re.fullmatch("[A-Z]{4}-[A-Z]{4}", invitation["code"])


def test_family_code_is_not_stored(invitation, database):
    assert invitation["code"].replace("-", "") not in database.dump_rows().replace("-", "")


@pytest.mark.parametrize("separator", ["", " ", " - ", "\u2013"])
def test_claim_ignores_case_spaces_and_dashes(relative, invitation, separator):
    typed_code = f" {invitation['code'].lower().replace('-', separator)} "

    assert relative.send_claim(typed_code).status_code == 200


@pytest.mark.usefixtures("claim")
def test_owner_sees_the_claimants_name(owner):
    [invitation] = owner.get_json("/invitations")["invitations"]

    assert invitation["claimant"] == {"name": "Relative", "isPatient": True}


def test_claimant_sees_the_pending_claim(relative, claim):
    assert relative.get_json("/claims") == {
        "claims": [claim | {"ownerName": "Owner", "status": "pending"}]
    }


def test_resent_claim_cannot_change_what_the_owner_reviews(relative, invitation, claim):
    assert relative.send_claim(invitation["code"], is_patient=False).json() == claim


def test_only_one_of_two_concurrent_claimants_succeeds(api, relative, invitation):
    other, code = api.sign_in("other@example.com", "Other"), invitation["code"]

    responses = run_concurrently(
        [lambda: relative.send_claim(code), lambda: other.send_claim(code)]
    )

    assert sorted(response.status_code for response in responses) == [200, 400]


def test_code_expires_after_24_hours(relative, invitation, database):
    database.advance_time(timedelta(hours=24))

    assert read_error(relative.send_claim(invitation["code"])) == (400, "family_code_invalid")


def test_expired_claim_cannot_be_approved(owner, claim, database):
    database.advance_time(timedelta(hours=24))

    assert read_error(owner.send_approval(claim)) == (404, "not_found")


def test_new_code_cancels_the_previous_one(owner, relative, member_id, invitation):
    owner.create_invitation(member_id)

    assert read_error(relative.send_claim(invitation["code"])) == (400, "family_code_invalid")


def test_cancelled_code_is_refused(owner, relative, invitation):
    owner.send_request("DELETE", f"/invitations/{invitation['invitationId']}")

    assert read_error(relative.send_claim(invitation["code"])) == (400, "family_code_invalid")


def test_owner_cannot_claim_their_own_code(owner, invitation):
    assert read_error(owner.send_claim(invitation["code"])) == (409, "own_family_code")


def test_claim_needs_a_display_name(api, invitation):
    response = api.sign_in("other@example.com").send_claim(invitation["code"])

    assert read_error(response) == (409, "display_name_required")


def test_correct_code_is_refused_after_10_attempts(relative, invitation):
    for _ in range(10):
        relative.send_claim("AAAA-AAAA")

    assert read_error(relative.send_claim(invitation["code"])) == (429, "rate_limited")


def test_unclaimed_invitation_cannot_be_approved(owner, invitation):
    assert read_error(owner.send_approval(invitation)) == (404, "not_found")


def test_approval_closes_the_invitation_and_the_claim(owner, relative, claim):
    owner.send_approval(claim)

    assert owner.get_json("/invitations") == {"invitations": []}
    assert relative.get_json("/claims") == {"claims": []}


def test_claimant_sees_that_the_claim_was_declined(owner, relative, claim):
    decline_claim(owner, claim)

    assert relative.get_json("/claims") == {"claims": [claim | {"status": "declined"}]}


def test_declined_claim_cannot_be_approved(owner, claim):
    decline_claim(owner, claim)

    assert read_error(owner.send_approval(claim)) == (404, "not_found")


def test_withdrawn_claim_cannot_be_approved(owner, relative, claim):
    relative.send_request("DELETE", f"/claims/{claim['invitationId']}")

    assert read_error(owner.send_approval(claim)) == (404, "not_found")


def test_claimant_cannot_approve_their_own_claim(relative, claim):
    assert read_error(relative.send_approval(claim)) == (404, "not_found")


def test_pending_claimant_cannot_read_the_member(relative, claim):
    response = relative.send_request("GET", f"/members/{claim['memberId']}/changes?since=0")

    assert read_error(response) == (404, "not_found")


def test_patient_claim_needs_capacity_for_the_copy(start_api, relative, invitation):
    relative.client = start_api(max_members_per_account=1).client
    relative.create_member()

    response = relative.send_claim(invitation["code"], is_patient=True)

    assert read_error(response) == (409, "limit_exceeded")
