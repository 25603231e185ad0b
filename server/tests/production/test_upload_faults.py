from dataclasses import replace
from datetime import timedelta

import httpx2
import pytest

from dosefolio.jobs.cleanup import delete_orphaned_files
from dosefolio.pages.storage import PageStorage
from tests.account import build_upload_path, read_error, read_json
from tests.concurrency import wait_until
from tests.factories import JPEG_BYTES, build_create, build_page
from tests.multipart import FILE_PART_HEADER, FINAL_BOUNDARY, MULTIPART_HEADERS

MEBIBYTE = 1024 * 1024
LARGE_JPEG = JPEG_BYTES * 4000


@pytest.fixture
def page(owner, member_id, rows):
    """A second page, whose file is not uploaded yet."""
    page = build_page(rows["records"])
    owner.push_mutations(member_id, build_create("recordPages", page))
    return page


@pytest.fixture
def send_paused_upload(member_id, page, page_directory):
    """Upload LARGE_JPEG, and call `on_pause` with the path of the half-written file."""

    def list_partial_files():
        return [path for path in page_directory.iterdir() if path.stat().st_size > MEBIBYTE]

    def generate_body(on_pause):
        yield FILE_PART_HEADER + LARGE_JPEG[: 2 * MEBIBYTE]
        on_pause(wait_until(list_partial_files)[0])
        yield LARGE_JPEG[2 * MEBIBYTE :] + FINAL_BOUNDARY

    return lambda account, on_pause: account.send_request(
        "POST",
        build_upload_path(member_id, page),
        headers=MULTIPART_HEADERS,
        content=generate_body(on_pause),
    )


def download_pages(account, member_id):
    """Return the content of each page that has a storage key, in upload order."""
    return [
        account.send_request("GET", f"/pages/{page['storageKey']}").content
        for page in account.pull_rows(member_id, "recordPages")
        if page["storageKey"]
    ]


def assert_resend_completes_the_pages(owner, member_id, page):
    assert download_pages(owner, member_id) == [JPEG_BYTES]
    owner.upload_page(member_id, page, LARGE_JPEG)
    assert download_pages(owner, member_id) == [JPEG_BYTES, LARGE_JPEG]


def test_server_killed_during_an_upload_loses_nothing(
    run_server, send_paused_upload, owner, member_id, rows, page
):
    with run_server() as killed_api:
        account = replace(owner, client=killed_api.client)
        account.upload_page(member_id, rows["recordPages"])
        with pytest.raises(httpx2.TransportError):
            send_paused_upload(account, lambda _: killed_api.process.send_sigkill())

    assert_resend_completes_the_pages(owner, member_id, page)


@pytest.mark.usefixtures("storage_key")
def test_unwritable_storage_loses_nothing(owner, member_id, page, page_directory, tmp_path):
    # A file in place of the directory also stops root, unlike a permission change.
    moved_directory = page_directory.rename(tmp_path / "moved")
    page_directory.touch()
    try:
        response = owner.send_upload(member_id, page)
    finally:
        page_directory.unlink()
        moved_directory.rename(page_directory)

    assert read_error(response) == (500, "internal_error")
    assert_resend_completes_the_pages(owner, member_id, page)


def test_client_disconnect_leaves_no_partial_file(send_paused_upload, owner, page_directory):
    def abort_connection(_path):
        raise RuntimeError("upload aborted")

    with pytest.raises(RuntimeError, match="upload aborted"):
        send_paused_upload(owner, abort_connection)

    assert wait_until(lambda: list(page_directory.iterdir()) == [])


def test_upload_is_encrypted_while_it_arrives(send_paused_upload, owner):
    partial_contents = []

    read_json(send_paused_upload(owner, lambda path: partial_contents.append(path.read_bytes())))

    assert b"prescription" not in partial_contents[0]


def test_orphan_job_keeps_an_upload_in_progress(
    send_paused_upload, owner, member_id, database, settings
):
    database.advance_time(timedelta(days=30))

    def run_job(_path):
        delete_orphaned_files(database.session_factory, PageStorage(settings))

    send_paused_upload(owner, run_job)

    assert download_pages(owner, member_id) == [LARGE_JPEG]
