import csv
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from dosefolio.export.csv_format import render_csv
from tests.factories import (
    INSTANT,
    JPEG_BYTES,
    PDF_BYTES,
    build_create,
    build_dose_event,
    build_page,
    build_schedule,
    build_schedule_version,
    build_update,
)


@pytest.fixture
def export_archive(owner, member_id):
    """Push the given mutations, then download the archive."""

    def push_and_export(*mutations):
        assert owner.push_mutations(member_id, *mutations) == ["applied"] * len(mutations)
        return ZipFile(BytesIO(owner.send_request("GET", f"/members/{member_id}/export").content))

    return push_and_export


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("profile.csv", "Mum,1948,Europe/London,,,"),
        (
            "medicines.csv",
            "Metformin,500 mg,tablet,scheduled,2027-02-01 07:00,0.5 at 08:00 every day,"
            "tablet,2027-02-01,,,after,",
        ),
        ("doses.csv", "2027-02-01,08:00,Metformin,500 mg,0.5,tablet,taken,2027-02-01 08:00+00:00"),
        ("stock.csv", "2027-02-01 08:00+00:00,Metformin,30,"),
        ("readings.csv", "2027-02-01,Glucose,5.4,mmol/L,Diabetes review"),
        ("records.csv", "2027-02-01,Diabetes review,prescription,,,,,1"),
    ],
)
@pytest.mark.usefixtures("rows")
def test_table_holds_only_the_members_rows(owner, export_archive, file_name, expected):
    owner.push_one_row_per_entity(owner.create_member())

    assert export_archive().read(file_name).decode().splitlines()[1:] == [expected]


@pytest.mark.usefixtures("storage_key")
def test_pages_are_decrypted_and_numbered_in_order(owner, member_id, rows, export_archive):
    second_page = build_page(rows["records"], order=5)
    owner.push_mutations(member_id, build_create("recordPages", second_page))
    owner.upload_page(member_id, second_page, PDF_BYTES)

    archive = export_archive()

    assert archive.read("records/001 2027-02-01 Diabetes review/page-01.jpg") == JPEG_BYTES
    assert archive.read("records/001 2027-02-01 Diabetes review/page-02.pdf") == PDF_BYTES


@pytest.mark.usefixtures("storage_key")
def test_record_title_cannot_change_the_directory(rows, export_archive):
    archive = export_archive(build_update("records", rows["records"], title="../..\\Röntgen: 1/2"))

    assert archive.namelist()[-1] == "records/001 2027-02-01 Röntgen 1 2/page-01.jpg"


def test_dose_with_several_answers_is_listed_once_as_first_taken(rows, export_archive):
    answers = [
        build_dose_event(rows["medicines"], doseId=rows["doseEvents"]["doseId"], **fields)
        for fields in (
            {"status": "skipped", "takenAt": None, "actedAt": 0},
            {"takenAt": INSTANT + 60_000},
        )
    ]

    archive = export_archive(*(build_create("doseEvents", answer) for answer in answers))

    [dose] = parse_csv(archive.read("doses.csv"))
    assert (dose["Status"], dose["Taken at"]) == ("taken", "2027-02-01 08:00+00:00")


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [("medicines.csv", ["stopped"]), ("medicine-history.csv", ["scheduled", "stopped"])],
)
def test_versions_are_ordered_by_sequence_number(rows, export_archive, file_name, expected):
    version = build_schedule_version(
        rows["medicines"], sequenceNumber=2, mode="stopped", createdAt=0
    )

    archive = export_archive(build_create("scheduleVersions", version))

    assert [row["Status"] for row in parse_csv(archive.read(file_name))] == expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"recurrence": {"pattern": "weekdays", "weekdays": [7, 1]}}, "on Monday, Sunday"),
        ({"recurrence": {"pattern": "every_n_days", "intervalDays": 3}}, "every 3 days"),
        ({"recurrence": {"pattern": "monthly", "dayOfMonth": 31}}, "on day 31 of each month"),
        (
            {"recurrence": {"pattern": "cyclic", "daysOn": 21, "daysOff": 7}},
            "for 21 days, then 7 days off",
        ),
        (
            {"startDate": "2027-02-04", "endDate": "2027-02-10"},
            "every day from 2027-02-04 until 2027-02-10",
        ),
    ],
)
def test_schedule_is_described_in_words(rows, export_archive, fields, expected):
    schedules = [build_schedule(**fields)]
    version = build_schedule_version(rows["medicines"], sequenceNumber=2, schedules=schedules)

    archive = export_archive(build_create("scheduleVersions", version))

    assert parse_csv(archive.read("medicines.csv"))[0]["Schedule"] == f"0.5 at 08:00 {expected}"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1+1", "'-1+1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1+1", "' =1+1"),
        ("\uff1d1+1", "'\uff1d1+1"),
        ("a;=1+1", "a;'=1+1"),
        ("a\n=1+1", "a\n'=1+1"),
        ('Co-codamol, "30/500"', 'Co-codamol, "30/500"'),
        (-2.5, "-2.5"),
    ],
)
def test_only_text_that_could_run_as_a_formula_is_escaped(value, expected):
    assert parse_csv(render_csv(["Value"], [[value]])) == [{"Value": expected}]
