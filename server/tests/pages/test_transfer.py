import pytest

from tests.account import read_error
from tests.concurrency import run_concurrently
from tests.factories import (
    JPEG_BYTES,
    PDF_BYTES,
    PNG_BYTES,
    build_delete,
    generate_id,
)

MAX_SIZE_JPEG = JPEG_BYTES.ljust(20 * 1024 * 1024, b"x")


@pytest.fixture
def page(rows):
    return rows["recordPages"]


def download_page(account, storage_key):
    return account.send_request("GET", f"/pages/{storage_key}")


@pytest.mark.parametrize(
    ("content", "mime_type"),
    [
        (JPEG_BYTES, "image/jpeg"),
        (PNG_BYTES, "image/png"),
        (PDF_BYTES, "application/pdf"),
        (b"\r\n" + PDF_BYTES, "application/pdf"),
    ],
    ids=["jpeg", "png", "pdf", "pdf after a blank line"],
)
def test_type_comes_from_the_content(owner, member_id, page, content, mime_type):
    response = download_page(owner, owner.upload_page(member_id, page, content))

    assert response.headers["Content-Type"] == mime_type


def test_20_mb_file_is_downloaded_byte_for_byte(owner, member_id, page):
    response = download_page(owner, owner.upload_page(member_id, page, MAX_SIZE_JPEG))

    assert response.content == MAX_SIZE_JPEG


def test_file_one_byte_over_20_mb_is_refused(owner, member_id, page):
    response = owner.send_upload(member_id, page, MAX_SIZE_JPEG + b"x")

    assert read_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a" + bytes(4)])
def test_other_content_is_refused(owner, member_id, page, content):
    assert read_error(owner.send_upload(member_id, page, content)) == (415, "unsupported_file_type")


def test_body_without_the_file_field_is_refused(owner, member_id, page):
    path = f"/records/{page['recordId']}/pages?memberId={member_id}&pageId={page['id']}"

    response = owner.send_request("POST", path, files={"image": JPEG_BYTES})

    assert read_error(response) == (422, "invalid_request")


def test_upload_is_pulled_as_a_change_of_the_page(owner, member_id, page, storage_key):
    pages = owner.pull_changes(member_id, since=8)["rows"]["recordPages"]

    assert pages == [page | {"storageKey": storage_key}]


def test_concurrent_resends_store_one_file(owner, member_id, page, page_directory):
    storage_keys = run_concurrently([lambda: owner.upload_page(member_id, page)] * 4)

    assert len(set(storage_keys)) == len(list(page_directory.iterdir())) == 1


def test_second_upload_does_not_replace_the_file(owner, member_id, page, storage_key):
    owner.upload_page(member_id, page, PDF_BYTES)

    assert download_page(owner, storage_key).content == JPEG_BYTES


@pytest.mark.parametrize("field", ["id", "recordId"])
def test_upload_needs_a_pushed_page_of_the_record(owner, member_id, page, field):
    response = owner.send_upload(member_id, page | {field: generate_id()})

    assert read_error(response) == (404, "not_found")


def test_upload_over_the_account_quota_leaves_no_file(
    start_api, owner, member_id, page, page_directory
):
    owner.client = start_api(max_page_bytes_per_account=len(JPEG_BYTES) - 1).client

    assert read_error(owner.send_upload(member_id, page)) == (409, "limit_exceeded")
    assert list(page_directory.iterdir()) == []


@pytest.mark.usefixtures("storage_key")
@pytest.mark.parametrize("entity_type", ["recordPages", "records"])
def test_delete_mutation_removes_the_file(owner, member_id, rows, page_directory, entity_type):
    owner.push_mutations(member_id, build_delete(entity_type, rows[entity_type]))

    assert list(page_directory.iterdir()) == []


def test_delete_route_removes_the_row_and_the_file(
    owner, member_id, page, storage_key, page_directory
):
    owner.send_request("DELETE", f"/pages/{storage_key}")

    deletions = owner.pull_changes(member_id)["deletions"]
    assert deletions == [{"entityType": "recordPages", "id": page["id"]}]
    assert list(page_directory.iterdir()) == []
