from base64 import b64encode

import pytest
from pydantic import ValidationError

from dosefolio.settings import Settings


def load_settings(monkeypatch, keys):
    monkeypatch.setenv("PAGE_ENCRYPTION_KEYS", ", ".join(b64encode(key).decode() for key in keys))
    return Settings(
        database_url="postgresql://127.0.0.1/unused", secret_key="x" * 32, page_storage_url="unused"
    )


def test_encryption_keys_are_read_as_comma_separated_base64(monkeypatch):
    keys = [b"\xff" * 32, b"1" * 32]

    settings = load_settings(monkeypatch, keys)

    assert [key.get_secret_value() for key in settings.page_encryption_keys] == keys


@pytest.mark.parametrize("keys", [[], [b"1" * 16]])
def test_missing_or_short_encryption_key_is_refused(monkeypatch, keys):
    with pytest.raises(ValidationError, match="page_encryption_keys"):
        load_settings(monkeypatch, keys)
