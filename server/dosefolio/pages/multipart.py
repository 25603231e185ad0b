"""Streams an uploaded file. `Request.form` would spool it to an unencrypted temporary file."""

from collections.abc import AsyncIterable, AsyncIterator

from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header

from dosefolio.errors import ApiError, ErrorCode


async def stream_file_part(content_type: str, body: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    """Yield the content of the first part named `file`. Raise unless it is complete."""
    boundary = parse_options_header(content_type)[1].get(b"boundary")
    if not boundary:
        raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Type has no multipart boundary.")
    try:
        parser = _FilePartParser(boundary)
        async for chunk in body:
            yield parser.extract_content(chunk)
    except FormParserError:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The multipart body is malformed.") from None
    if not parser.is_file_complete:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body has no complete part named file.")


class _FilePartParser:
    def __init__(self, boundary: bytes) -> None:
        self.is_file_complete = False
        self._is_in_file_part = False
        self._header_name = b""
        self._header_value = b""
        self._file_chunks: list[bytes] = []
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_part_data": self._append_content,
                "on_part_end": self._finish_part,
            },
        )

    def extract_content(self, body_chunk: bytes) -> bytes:
        """Return the bytes of the file that `body_chunk` adds."""
        self._file_chunks.clear()
        self._parser.write(body_chunk)
        return b"".join(self._file_chunks)

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            part_name = parse_options_header(self._header_value)[1].get(b"name")
            self._is_in_file_part = part_name == b"file" and not self.is_file_complete
        self._header_name = self._header_value = b""

    def _append_content(self, data: bytes, start: int, end: int) -> None:
        if self._is_in_file_part:
            self._file_chunks.append(data[start:end])

    def _finish_part(self) -> None:
        if self._is_in_file_part:
            self.is_file_complete = True
        self._is_in_file_part = False
