"""Counts how much of an upload the app reads. TestClient cannot, since it buffers the body."""

from datetime import timedelta

import httpx2
import pytest

from tests.factories import JPEG_BYTES
from tests.multipart import FILE_PART_HEADER, MULTIPART_HEADERS

MEBIBYTE = 1024 * 1024


@pytest.fixture
def stream_upload(api, member_id, rows):
    """Stream 30 MiB, and return the error code and the number of MiB that the app read."""
    page = rows["recordPages"]
    read_mebibytes = 0

    async def generate_body():
        nonlocal read_mebibytes
        yield FILE_PART_HEADER + JPEG_BYTES
        for _ in range(30):
            read_mebibytes += 1
            yield bytes(MEBIBYTE)

    async def send_upload(headers):
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(api.client.app)) as client:
            response = await client.post(
                f"http://testserver/records/{page['recordId']}/pages",
                params={"memberId": member_id, "pageId": page["id"]},
                headers=MULTIPART_HEADERS | headers,
                content=generate_body(),
            )
        return response.json()["code"], read_mebibytes

    return lambda headers: api.client.portal.call(send_upload, headers)


def test_upload_without_a_token_is_refused_unread(stream_upload):
    assert stream_upload({}) == ("unauthenticated", 0)


def test_upload_to_another_accounts_page_is_refused_unread(stream_upload, relative):
    assert stream_upload(relative.build_headers()) == ("not_found", 0)


def test_upload_that_declares_21_mb_is_refused_unread(stream_upload, owner):
    headers = owner.build_headers() | {"Content-Length": str(21 * MEBIBYTE)}

    assert stream_upload(headers) == ("payload_too_large", 0)


def test_upload_without_a_length_is_refused_at_the_limit(stream_upload, owner):
    assert stream_upload(owner.build_headers()) == ("payload_too_large", 20)


def test_upload_to_a_full_account_is_refused_unread(stream_upload, api, owner):
    api.client.app.state.settings.max_page_bytes_per_account = 1

    assert stream_upload(owner.build_headers()) == ("limit_exceeded", 0)


def test_upload_past_its_timeout_leaves_no_file(stream_upload, owner, page_directory, monkeypatch):
    monkeypatch.setattr("dosefolio.pages.upload.UPLOAD_TIMEOUT", timedelta(0))

    error_code, _ = stream_upload(owner.build_headers())

    assert error_code == "invalid_request"
    assert list(page_directory.iterdir()) == []
