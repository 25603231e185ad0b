import os
from datetime import UTC, datetime, timedelta

import pytest

from dosefolio.jobs.cleanup import delete_expired_rows, delete_orphaned_files
from dosefolio.pages.storage import PageStorage
from tests.factories import generate_id


@pytest.fixture
def orphan_path(page_directory):
    path = page_directory / generate_id()
    path.touch()
    return path


@pytest.fixture
def run_orphan_job(database, settings, page_directory):
    """Run the job with accounts that are 30 days old, and return the remaining paths."""

    def run_job(file_age=timedelta(hours=25)):
        database.advance_time(timedelta(days=30))
        timestamp = (datetime.now(UTC) - file_age).timestamp()
        for path in page_directory.iterdir():
            os.utime(path, (timestamp, timestamp))
        delete_orphaned_files(database.session_factory, PageStorage(settings))
        return list(page_directory.iterdir())

    return run_job


@pytest.mark.parametrize(
    ("table_name", "lifetime"),
    [
        ("sign_in_codes", timedelta(minutes=10)),
        ("rate_limit_events", timedelta(hours=1)),
        ("member_invitations", timedelta(hours=24)),
        ("auth_sessions", timedelta(days=180)),
        ("refresh_tokens", timedelta(days=180)),
    ],
)
def test_row_is_deleted_only_after_its_lifetime(
    api, owner, member_id, database, table_name, lifetime
):
    api.request_code("user@example.com")
    owner.create_invitation(member_id)

    database.advance_time(lifetime * 0.6)
    delete_expired_rows(database.session_factory)
    assert table_name in database.list_nonempty_tables()

    database.advance_time(lifetime * 0.6)
    delete_expired_rows(database.session_factory)
    assert table_name not in database.list_nonempty_tables()


@pytest.mark.usefixtures("owner", "orphan_path")
def test_orphan_is_deleted_after_25_hours(run_orphan_job):
    assert run_orphan_job() == []


@pytest.mark.usefixtures("owner")
def test_orphan_is_kept_after_23_hours(run_orphan_job, orphan_path):
    assert run_orphan_job(file_age=timedelta(hours=23)) == [orphan_path]


@pytest.mark.usefixtures("storage_key")
def test_file_of_a_page_is_kept(run_orphan_job):
    assert len(run_orphan_job()) == 1


@pytest.mark.usefixtures("storage_key")
def test_file_that_only_a_patients_copy_references_is_kept(
    run_orphan_job, api, owner, relative, member_id
):
    owner.link_account(member_id, relative, is_patient=True)
    api.delete_account(owner)

    assert len(run_orphan_job()) == 1


@pytest.mark.usefixtures("owner")
def test_file_whose_name_is_no_file_id_is_kept(run_orphan_job, page_directory):
    (page_directory / "notes.txt").touch()

    assert run_orphan_job() == [page_directory / "notes.txt"]


def test_empty_database_deletes_no_file(run_orphan_job, orphan_path):
    assert run_orphan_job() == [orphan_path]


@pytest.mark.usefixtures("owner")
def test_file_older_than_every_account_is_kept(run_orphan_job, orphan_path):
    assert run_orphan_job(file_age=timedelta(days=31)) == [orphan_path]


@pytest.mark.usefixtures("owner")
def test_storage_directory_may_be_absent(database, settings, page_directory):
    page_directory.rmdir()

    assert delete_orphaned_files(database.session_factory, PageStorage(settings)) == 0
