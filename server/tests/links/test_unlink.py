import pytest

from tests.concurrency import run_concurrently
from tests.factories import (
    JPEG_BYTES,
    build_create,
    build_delete,
    build_medicine,
    build_profile,
)


@pytest.fixture
def patient(owner, relative, member_id):
    owner.link_account(member_id, relative, is_patient=True)
    return relative


def download_copied_page(patient):
    [page] = patient.pull_rows(patient.get_replacement_id(), "recordPages")
    return patient.send_request("GET", f"/pages/{page['storageKey']}").content


@pytest.mark.parametrize("initiator", ["owner", "relative"])
def test_acceptance_check_10_unlink_keeps_the_owners_records(
    request, owner, relative, member_id, rows, initiator
):
    owner.link_account(member_id, relative)

    request.getfixturevalue(initiator).unlink_member(member_id)

    page = owner.pull_changes(member_id)
    assert (page["member"]["linkStatus"], page["member"]["link"]) == ("unlinked", None)
    assert page["rows"]["records"] == [rows["records"]]


@pytest.mark.parametrize("is_patient", [False, True])
def test_caregiver_of_the_owners_own_member_gets_no_copy(owner, relative, is_patient):
    member_id = owner.create_member(relation="self")
    owner.link_account(member_id, relative, is_patient=is_patient)

    owner.unlink_member(member_id)

    assert relative.get_json("/members") == {
        "members": [],
        "removals": [{"memberId": member_id, "replacedByMemberId": None}],
    }


@pytest.mark.parametrize("initiator", ["owner", "patient"])
def test_patient_gets_a_copy_with_the_same_rows(request, patient, member_id, rows, initiator):
    request.getfixturevalue(initiator).unlink_member(member_id)

    copied_rows = patient.pull_changes(patient.get_replacement_id())["rows"]
    assert copied_rows == {entity_type: [row] for entity_type, row in rows.items()}


def test_copy_is_the_patients_own_member(owner, patient, member_id):
    owner.unlink_member(member_id)

    [copy] = patient.get_json("/members")["members"]
    assert copy == copy | build_profile(relation="self", ownerUserId=patient.user_id, link=None)


def test_resent_unlink_makes_no_second_copy(owner, patient, member_id):
    owner.unlink_member(member_id)
    owner.unlink_member(member_id)

    assert len(patient.get_json("/members")["members"]) == 1


def test_undone_answer_stays_deleted_when_resent_to_the_copy(owner, patient, member_id, rows):
    owner.push_mutations(member_id, build_delete("doseEvents", rows["doseEvents"]))
    owner.unlink_member(member_id)
    copy_id = patient.get_replacement_id()

    patient.push_mutations(copy_id, build_create("doseEvents", rows["doseEvents"]))

    assert patient.pull_rows(copy_id, "doseEvents") == []


def test_copy_holds_every_push_acknowledged_during_the_unlink(owner, patient, member_id):
    def push_medicine():
        body = {"mutations": [build_create("medicines", build_medicine())]}
        return patient.send_request("PUT", f"/members/{member_id}/changes", json=body).status_code

    pushes = [push_medicine] * 4
    results = run_concurrently([*pushes, lambda: owner.unlink_member(member_id), *pushes])

    assert len(patient.pull_rows(patient.get_replacement_id(), "medicines")) == results.count(200)


@pytest.mark.usefixtures("storage_key")
def test_copy_keeps_its_pages_when_the_owner_deletes_the_record(owner, patient, member_id, rows):
    owner.unlink_member(member_id)
    owner.push_mutations(member_id, build_delete("records", rows["records"]))

    assert download_copied_page(patient) == JPEG_BYTES


@pytest.mark.usefixtures("storage_key")
def test_member_deletion_leaves_the_patient_a_copy_with_pages(owner, patient, member_id):
    owner.send_request("DELETE", f"/members/{member_id}")

    assert download_copied_page(patient) == JPEG_BYTES


@pytest.mark.usefixtures("storage_key")
def test_owners_account_deletion_leaves_the_patient_a_copy_with_pages(api, owner, patient):
    api.delete_account(owner)

    assert download_copied_page(patient) == JPEG_BYTES


@pytest.mark.usefixtures("storage_key")
def test_shared_file_is_deleted_with_its_last_page(api, owner, patient, page_directory):
    api.delete_account(owner)
    api.delete_account(patient)

    assert list(page_directory.iterdir()) == []


def test_patients_account_deletion_leaves_the_data_with_the_owner(
    api, owner, patient, member_id, rows
):
    api.delete_account(patient)

    page = owner.pull_changes(member_id)
    assert page["member"]["linkStatus"] == "unlinked"
    assert page["rows"]["medicines"] == [rows["medicines"]]


def test_linking_again_clears_the_removal(owner, relative, member_id):
    owner.link_account(member_id, relative)
    owner.unlink_member(member_id)

    owner.link_account(member_id, relative)

    assert relative.get_json("/members")["removals"] == []


def test_new_link_does_not_inherit_sync_progress(owner, patient, member_id):
    patient.pull_changes(member_id, since=9)
    owner.unlink_member(member_id)

    assert owner.link_account(member_id, patient)["link"]["peerSyncedVersion"] == 0
