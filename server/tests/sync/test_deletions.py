import pytest

from tests.factories import (
    build_create,
    build_delete,
    build_dose_event,
    build_medicine,
    build_reading,
    build_update,
)


def list_nonempty_entity_types(page):
    return sorted(entity_type for entity_type, rows in page["rows"].items() if rows)


@pytest.mark.parametrize(
    ("entity_type", "expected"),
    [
        ("medicines", ["labReadings", "recordPages", "records"]),
        ("records", ["doseEvents", "medicines", "scheduleVersions", "stockEntries"]),
    ],
)
def test_deletion_cascades_to_child_rows(owner, member_id, rows, entity_type, expected):
    owner.push_mutations(member_id, build_delete(entity_type, rows[entity_type]))

    assert list_nonempty_entity_types(owner.pull_changes(member_id)) == expected


@pytest.mark.parametrize("entity_type", ["medicines", "records", "doseEvents", "recordPages"])
def test_deletion_is_pulled_as_one_tombstone(owner, member_id, rows, entity_type):
    owner.push_mutations(member_id, build_delete(entity_type, rows[entity_type]))

    deletions = owner.pull_changes(member_id, since=8)["deletions"]
    assert deletions == [{"entityType": entity_type, "id": rows[entity_type]["id"]}]


def test_deletion_erases_the_content(owner, member_id, rows, database):
    owner.push_mutations(member_id, build_delete("medicines", rows["medicines"]))

    assert "Metformin" not in database.dump_rows()
    assert "500 mg" not in database.dump_rows()


def test_record_deletion_clears_record_id_on_its_medicines(owner, member_id, rows):
    owner.push_mutations(member_id, build_delete("records", rows["records"]))

    medicines = owner.pull_changes(member_id, since=8)["rows"]["medicines"]
    assert medicines == [rows["medicines"] | {"recordId": None}]


def test_medicine_update_that_names_a_deleted_record_keeps_its_other_fields(owner, member_id, rows):
    medicine, record = rows["medicines"], rows["records"]

    owner.push_mutations(
        member_id,
        build_delete("records", record),
        build_update("medicines", medicine, recordId=record["id"], color="sky"),
    )

    assert owner.pull_rows(member_id, "medicines") == [
        medicine | {"recordId": None, "color": "sky"}
    ]


def test_resent_take_and_undo_do_not_restore_the_answer(owner, member_id, rows):
    answer = build_dose_event(rows["medicines"])
    mutations = [build_create("doseEvents", answer), build_delete("doseEvents", answer)]

    results = owner.push_mutations(member_id, *mutations, *mutations, mutations[0])

    assert results == ["applied"] * 5
    assert owner.pull_rows(member_id, "doseEvents") == [rows["doseEvents"]]


def test_deletion_overrides_a_create_that_arrives_later(owner, member_id):
    medicine = build_medicine()

    owner.push_mutations(member_id, build_delete("medicines", medicine))
    owner.push_mutations(member_id, build_create("medicines", medicine))

    assert owner.pull_rows(member_id, "medicines") == []


def test_deletion_overrides_edits_before_and_after_it(owner, member_id, rows):
    edits = [
        build_update("records", rows["records"], title="Edited"),
        build_update("labReadings", rows["labReadings"], value=6),
    ]

    results = owner.push_mutations(
        member_id, *edits, build_delete("records", rows["records"]), *edits
    )

    assert results == ["applied"] * 5
    assert owner.pull_rows(member_id, "records") == owner.pull_rows(member_id, "labReadings") == []


def test_create_under_a_deleted_parent_does_nothing(owner, member_id, rows):
    owner.push_mutations(member_id, build_delete("medicines", rows["medicines"]))

    mutation = build_create("doseEvents", build_dose_event(rows["medicines"]))

    assert owner.push_mutations(member_id, mutation) == ["applied"]
    assert owner.pull_rows(member_id, "doseEvents") == []


def test_edit_of_a_row_created_under_a_deleted_parent_does_nothing(owner, member_id, rows):
    reading = build_reading(rows["records"])
    owner.push_mutations(member_id, build_delete("records", rows["records"]))

    results = owner.push_mutations(
        member_id,
        build_create("labReadings", reading),
        build_update("labReadings", reading, value=6),
    )

    assert results == ["applied", "applied"]


def test_deletion_does_not_reach_another_members_row_with_the_same_id(owner, member_id, rows):
    owner.push_mutations(owner.create_member(), build_delete("medicines", rows["medicines"]))

    assert owner.pull_rows(member_id, "medicines") == [rows["medicines"]]
