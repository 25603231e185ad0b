import json

import pytest

from tests.account import read_error
from tests.factories import (
    build_create,
    build_delete,
    build_dose_event,
    build_medicine,
    build_member_update,
    build_page,
    build_schedule_version,
    build_update,
    generate_id,
)


def test_each_entity_is_pulled_as_it_was_pushed(owner, member_id, rows):
    expected = {entity_type: [row] for entity_type, row in rows.items()}

    assert owner.pull_changes(member_id)["rows"] == expected


def test_response_has_one_result_per_mutation_and_the_version(owner, member_id):
    body = {"mutations": [{}, build_create("medicines", build_medicine())]}

    response = owner.send_request("PUT", f"/members/{member_id}/changes", json=body)

    assert response.json() == {
        "results": [
            {"status": "rejected", "reason": "invalid"},
            {"status": "applied", "reason": None},
        ],
        "version": 2,
    }


def test_resent_refill_is_added_once(owner, member_id, rows):
    results = owner.push_mutations(member_id, build_create("stockEntries", rows["stockEntries"]))

    page = owner.pull_changes(member_id)
    assert results == ["applied"]
    assert [entry["quantity"] for entry in page["rows"]["stockEntries"]] == [30]
    assert page["version"] == 8


def test_resent_create_does_not_overwrite_a_later_edit(owner, member_id, rows):
    medicine = rows["medicines"]

    owner.push_mutations(
        member_id,
        build_update("medicines", medicine, name="Glucophage"),
        build_create("medicines", medicine),
    )

    assert owner.pull_rows(member_id, "medicines") == [medicine | {"name": "Glucophage"}]


@pytest.mark.parametrize(
    ("entity_type", "fields"),
    [
        ("medicines", {"recordId": None, "refillThreshold": 0.125, "color": "sky"}),
        ("records", {"type": "lab_report", "recordDate": "2027-03-01", "notes": "Fasting"}),
        ("recordPages", {"order": 3}),
        ("labReadings", {"value": -2.5, "unit": ""}),
    ],
)
def test_update_changes_only_the_given_fields(owner, member_id, rows, entity_type, fields):
    owner.push_mutations(member_id, build_update(entity_type, rows[entity_type], **fields))

    assert owner.pull_rows(member_id, entity_type) == [rows[entity_type] | fields]


def test_member_update_changes_only_the_given_fields(owner, member_id):
    fields = {"allergies": "Penicillin", "birthYear": None, "relation": "spouse"}
    previous_member = owner.pull_changes(member_id)["member"]

    owner.push_mutations(member_id, build_member_update(**fields))

    assert owner.pull_changes(member_id)["member"] == previous_member | fields | {"version": 2}


@pytest.mark.parametrize(
    "mutation",
    [
        None,
        "create",
        build_create("users", build_medicine()),
        build_create("medicines", build_medicine(name="")),
        build_update("medicines", build_medicine(), name=None),
        build_update("doseEvents", build_medicine(), status="skipped"),
        build_create("doseEvents", build_dose_event(build_medicine(), doseQty=0)),
        build_create("doseEvents", build_dose_event(build_medicine(), doseQty=0.0001)),
        build_create("doseEvents", build_dose_event(build_medicine(), actedAt=2**64)),
        *(
            build_create("scheduleVersions", build_schedule_version(build_medicine(), **fields))
            for fields in (
                {"endDate": "2027-01-31"},
                {"schedules": []},
                {"effectiveFrom": "2027-02-30T08:00"},
            )
        ),
    ],
)
def test_invalid_mutation_is_rejected_alone(owner, member_id, mutation):
    results = owner.push_mutations(
        member_id,
        build_create("medicines", build_medicine()),
        mutation,
        build_create("medicines", build_medicine()),
    )

    assert results == ["applied", "invalid", "applied"]
    assert len(owner.pull_rows(member_id, "medicines")) == 2


def test_create_under_another_members_parent_is_rejected(owner, rows):
    mutation = build_create("doseEvents", build_dose_event(rows["medicines"]))

    assert owner.push_mutations(owner.create_member(), mutation) == ["not_found"]


def test_update_of_an_unknown_row_is_rejected(owner, member_id):
    mutation = build_update("medicines", build_medicine(), name="Ramipril")

    assert owner.push_mutations(member_id, mutation) == ["not_found"]


def test_medicine_with_an_unknown_record_is_kept_without_it(owner, member_id):
    medicine = build_medicine(recordId=generate_id())

    owner.push_mutations(member_id, build_create("medicines", medicine))

    assert owner.pull_rows(member_id, "medicines") == [medicine | {"recordId": None}]


@pytest.mark.parametrize(
    ("entity_type", "field"),
    [("doseEvents", "actedByUserId"), ("scheduleVersions", "createdByUserId")],
)
def test_new_row_is_attributed_to_the_caller(owner, member_id, rows, entity_type, field):
    row = rows[entity_type] | {"id": generate_id(), field: generate_id()}

    owner.push_mutations(member_id, build_create(entity_type, row))

    assert owner.pull_rows(member_id, entity_type)[1] == row | {field: owner.user_id}


def test_storage_key_in_a_mutation_is_ignored(owner, member_id, rows, storage_key):
    page = build_page(rows["records"], storageKey=storage_key)

    owner.push_mutations(member_id, build_create("recordPages", page))

    assert owner.pull_rows(member_id, "recordPages")[1] == page | {"storageKey": None}


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Met\0formin", "Metformin"),
        ("Iron \ud83d", "Iron \ufffd"),
        ("Ибупрофен 💊 '%s' \\u0000", "Ибупрофен 💊 '%s' \\u0000"),
    ],
    ids=["nul", "lone surrogate", "valid text"],
)
def test_text_loses_only_what_postgresql_cannot_store(owner, member_id, name, expected):
    owner.send_request(
        "PUT",
        f"/members/{member_id}/changes",
        content=json.dumps({"mutations": [build_create("medicines", build_medicine(name=name))]}),
        headers={"Content-Type": "application/json"},
    )

    assert owner.pull_rows(member_id, "medicines")[0]["name"] == expected


def test_more_than_100_mutations_are_refused(owner, member_id):
    body = {"mutations": [build_member_update(name="Mother")] * 101}

    response = owner.send_request("PUT", f"/members/{member_id}/changes", json=body)

    assert read_error(response) == (422, "invalid_request")


def test_row_limit_rejects_only_new_ids(start_api):
    account = start_api(max_rows_per_member=1).sign_in("user@example.com")
    medicine = build_medicine()

    results = account.push_mutations(
        account.create_member(),
        build_create("medicines", medicine),
        build_create("medicines", build_medicine()),
        build_create("medicines", medicine),
        build_delete("medicines", medicine),
    )

    assert results == ["applied", "limit_exceeded", "applied", "applied"]
