import os
from collections.abc import Iterator
from contextlib import suppress
from hashlib import sha256
from typing import Annotated, BinaryIO
from uuid import UUID

import fsspec
from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor
from fastapi import Depends, Request
from fsspec.implementations.local import LocalFileSystem

from dosefolio.settings import Settings

CHUNK_BYTES = 256 * 1024
KEY_ID_BYTES = 8


class PageStorage:
    """Encrypted page files, named by file id, under one fsspec URL.

    A file is the id of its key followed by a Cobblestone-256 stream (chunked AES-256-GCM).
    The file id is the encryption context, so one file cannot be substituted for another.
    """

    def __init__(self, settings: Settings) -> None:
        self._filesystem, self._root = fsspec.url_to_fs(settings.page_storage_url)
        keys = [key.get_secret_value() for key in settings.page_encryption_keys]
        self._current_key = keys[0]
        self._keys_by_id = {_compute_key_id(key): key for key in keys}

    def write_file(self, file_id: UUID, source: BinaryIO) -> None:
        encryptor = Cobblestone256Encryptor(self._current_key, file_id.bytes)
        self._filesystem.makedirs(self._root, exist_ok=True)
        with self._filesystem.open(self._get_path(file_id), "wb") as target:
            target.write(_compute_key_id(self._current_key))
            while chunk := source.read(CHUNK_BYTES):
                target.write(encryptor.update(chunk))
            target.write(encryptor.finalize())
            # Closing makes an object store's file durable, but not a local one.
            if isinstance(self._filesystem, LocalFileSystem):
                target.flush()
                os.fsync(target.fileno())

    def read_file(self, file_id: UUID) -> Iterator[bytes]:
        with self._filesystem.open(self._get_path(file_id), "rb") as source:
            key = self._keys_by_id.get(source.read(KEY_ID_BYTES))
            if key is None:
                raise LookupError(f"PAGE_ENCRYPTION_KEYS lacks the key of file_id={file_id}")
            decryptor = Cobblestone256Decryptor(key, file_id.bytes)
            while chunk := source.read(CHUNK_BYTES):
                yield decryptor.update(chunk)
            yield decryptor.finalize()

    def delete_file(self, file_id: UUID) -> None:
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(file_id))

    def _get_path(self, file_id: UUID) -> str:
        return f"{self._root}/{file_id}"


def _compute_key_id(key: bytes) -> bytes:
    return sha256(key).digest()[:KEY_ID_BYTES]


async def get_page_storage(request: Request) -> PageStorage:
    page_storage: PageStorage = request.app.state.page_storage
    return page_storage


AppPageStorage = Annotated[PageStorage, Depends(get_page_storage)]
