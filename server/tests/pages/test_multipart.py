import asyncio

import pytest

from dosefolio.errors import ApiError
from dosefolio.pages.multipart import stream_file_part
from tests.multipart import FILE_PART_HEADER, FINAL_BOUNDARY, MULTIPART_HEADERS

TEXT_PART = b'--boundary\r\nContent-Disposition: form-data; name="note"\r\n\r\ntext\r\n'


def extract_file(body, chunk_size=1024):
    async def generate_chunks():
        for start in range(0, len(body), chunk_size):
            yield body[start : start + chunk_size]

    async def join_content():
        chunks = stream_file_part(MULTIPART_HEADERS["Content-Type"], generate_chunks())
        return b"".join([chunk async for chunk in chunks])

    return asyncio.run(join_content())


def test_content_is_the_same_for_every_chunk_size():
    content = b"\r\n--bound\r\n--\r\n-boundary\r"
    body = FILE_PART_HEADER + content + FINAL_BOUNDARY

    assert {extract_file(body, size) for size in range(1, len(body) + 1)} == {content}


def test_other_fields_are_ignored():
    assert extract_file(TEXT_PART + FILE_PART_HEADER + b"page" + FINAL_BOUNDARY) == b"page"


def test_second_file_is_not_appended_to_the_first():
    body = FILE_PART_HEADER + b"first\r\n" + FILE_PART_HEADER + b"second" + FINAL_BOUNDARY

    assert extract_file(body) == b"first"


def test_file_without_a_closing_boundary_is_refused():
    with pytest.raises(ApiError, match="no complete part"):
        extract_file(FILE_PART_HEADER + b"truncated")


def test_malformed_part_header_is_refused():
    with pytest.raises(ApiError, match="malformed"):
        extract_file(b"--boundary\r\n: no name\r\n\r\n" + FINAL_BOUNDARY)
