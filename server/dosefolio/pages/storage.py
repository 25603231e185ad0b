import os
import re
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from datetime import datetime
from hashlib import sha256
from pathlib import PurePosixPath
from typing import Annotated
from uuid import UUID, uuid4

import fsspec
from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor
from fastapi import Depends, Request
from fsspec.implementations.local import LocalFileSystem

from dosefolio.settings import Settings

CHUNK_BYTES = 256 * 1024
KEY_ID_BYTES = 8
FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")

ChunkWriter = Callable[[bytes], object]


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

    def create_file(self, file_id: UUID) -> AbstractContextManager[ChunkWriter]:
        """The file is durable when the block ends, and is deleted if the block raises."""
        return self._open_writer(file_id, context=file_id.bytes)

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

    def list_file_ids(self) -> set[UUID]:
        paths = self._filesystem.find(self._root, maxdepth=1)
        names = (PurePosixPath(path).name for path in paths)
        return {UUID(name) for name in names if FILE_NAME_PATTERN.fullmatch(name)}

    def find_modified_time(self, file_id: UUID) -> datetime | None:
        try:
            modified_time: datetime = self._filesystem.modified(self._get_path(file_id))
        except FileNotFoundError:
            return None
        return modified_time

    def has_current_key(self, file_id: UUID) -> bool:
        key_id: bytes = self._filesystem.cat_file(
            self._get_path(file_id), start=0, end=KEY_ID_BYTES
        )
        return key_id == _compute_key_id(self._current_key)

    def reencrypt_file(self, file_id: UUID) -> None:
        """Replace the file with a complete copy. An interruption leaves at most an orphan."""
        copy_id = uuid4()
        with self._open_writer(copy_id, context=file_id.bytes) as write_chunk:
            for chunk in self.read_file(file_id):
                write_chunk(chunk)
        self._filesystem.mv(self._get_path(copy_id), self._get_path(file_id))
        self._sync_to_disk(self._root)

    @contextmanager
    def _open_writer(self, file_id: UUID, context: bytes) -> Iterator[ChunkWriter]:
        encryptor = Cobblestone256Encryptor(self._current_key, context)
        path = self._get_path(file_id)
        self._filesystem.makedirs(self._root, exist_ok=True)
        try:
            with self._filesystem.open(path, "wb") as target:
                target.write(_compute_key_id(self._current_key))
                yield lambda chunk: target.write(encryptor.update(chunk))
                target.write(encryptor.finalize())
            self._sync_to_disk(path)
            self._sync_to_disk(self._root)
        except Exception:
            self.delete_file(file_id)
            raise

    def _sync_to_disk(self, path: str) -> None:
        """Closing makes an object store's file durable, but not a local file or its name."""
        if isinstance(self._filesystem, LocalFileSystem):
            descriptor = os.open(path, os.O_RDONLY)
            try:
                os.fsync(descriptor)
            finally:
                os.close(descriptor)

    def _get_path(self, file_id: UUID) -> str:
        return f"{self._root}/{file_id}"


def _compute_key_id(key: bytes) -> bytes:
    return sha256(key).digest()[:KEY_ID_BYTES]


async def get_page_storage(request: Request) -> PageStorage:
    page_storage: PageStorage = request.app.state.page_storage
    return page_storage


AppPageStorage = Annotated[PageStorage, Depends(get_page_storage)]
