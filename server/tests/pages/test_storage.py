from uuid import uuid4

import pytest
from cryptography.exceptions import InvalidTag

from dev.settings import DevSettings
from dosefolio.pages.storage import PageStorage
from tests.factories import JPEG_BYTES

OLD_KEY = b"1" * 32
NEW_KEY = b"2" * 32
FILE_ID = uuid4()


def create_storage(url, keys):
    return PageStorage(DevSettings(page_storage_url=str(url), page_encryption_keys=keys))


def write_content(url, keys):
    with create_storage(url, keys).create_file(FILE_ID) as write_chunk:
        write_chunk(JPEG_BYTES)


def read_content(url, keys, file_id=FILE_ID):
    return b"".join(create_storage(url, keys).read_file(file_id))


@pytest.fixture
def file_path(tmp_path):
    write_content(tmp_path, [OLD_KEY])
    return tmp_path / str(FILE_ID)


def test_stored_file_holds_no_plaintext(file_path):
    assert b"prescription" not in file_path.read_bytes()


def test_file_is_unreadable_without_its_key(file_path):
    with pytest.raises(LookupError, match="PAGE_ENCRYPTION_KEYS"):
        read_content(file_path.parent, [NEW_KEY])


def test_old_file_is_readable_after_key_rotation(file_path):
    assert read_content(file_path.parent, [NEW_KEY, OLD_KEY]) == JPEG_BYTES


def test_new_file_is_encrypted_with_the_first_key(tmp_path):
    write_content(tmp_path, [NEW_KEY, OLD_KEY])

    assert read_content(tmp_path, [NEW_KEY]) == JPEG_BYTES


def test_truncated_file_is_detected(file_path):
    file_path.write_bytes(file_path.read_bytes()[:-1])

    with pytest.raises(InvalidTag):
        read_content(file_path.parent, [OLD_KEY])


def test_substituted_file_is_detected(file_path):
    other_id = uuid4()
    file_path.rename(file_path.with_name(str(other_id)))

    with pytest.raises(InvalidTag):
        read_content(file_path.parent, [OLD_KEY], other_id)


def test_storage_url_can_name_another_fsspec_filesystem():
    write_content("memory://pages", [OLD_KEY])

    assert read_content("memory://pages", [OLD_KEY]) == JPEG_BYTES
