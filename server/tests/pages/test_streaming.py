"""Counts how much of an upload the app reads. TestClient cannot, since it buffers the body."""

import httpx
import pytest

from tests.factories import JPEG_BYTES

MEBIBYTE = 1024 * 1024
PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


@pytest.fixture
def stream_upload(api, member_id, rows):
    """Stream 30 MiB, and return the error code and the number of MiB that the app read."""
    page = rows["recordPages"]
    read_mebibytes = 0

    async def generate_body():
        nonlocal read_mebibytes
        yield PART_HEADER + JPEG_BYTES
        for _ in range(30):
            read_mebibytes += 1
            yield bytes(MEBIBYTE)

    async def send_upload(headers):
        async with httpx.AsyncClient(transport=httpx.ASGITransport(api.client.app)) as client:
            response = await client.post(
                f"http://testserver/records/{page['recordId']}/pages",
                params={"memberId": member_id, "pageId": page["id"]},
                headers={"Content-Type": "multipart/form-data; boundary=boundary"} | headers,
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
    assert stream_upload(owner.build_headers()) == ("payload_too_large", 21)
