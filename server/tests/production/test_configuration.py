import os
from base64 import b64encode
from unittest.mock import patch

import pytest

from dev.settings import DevSettings
from dosefolio.__main__ import main
from tests.processes import build_environment

DEV_SECRET_KEY = DevSettings.model_fields["secret_key"].default.get_secret_value()


def read_exit_message(**overrides):
    environment = build_environment("postgresql://127.0.0.1/unused", "unused") | overrides
    with (
        patch.dict(os.environ, environment, clear=True),
        patch("uvicorn.run"),
        pytest.raises(SystemExit) as exit_info,
    ):
        main(["serve"])
    return exit_info.value.code


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SECRET_KEY", "PAGE_STORAGE_URL", "PAGE_ENCRYPTION_KEYS", "SMTP_HOST"]
)
def test_missing_variable_is_named(name):
    assert read_exit_message(**{name: ""}) == f"{name}: Field required"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", DEV_SECRET_KEY),
        ("SECRET_KEY", "CHANGE-ME-0123456789-0123456789-0123456789"),
        ("SECRET_KEY", "x" * 32),
        ("PAGE_ENCRYPTION_KEYS", b64encode(bytes(32)).decode()),
        ("PAGE_ENCRYPTION_KEYS", b64encode(b"0123456789abcdef" * 2).decode()),
    ],
)
def test_placeholder_secret_is_refused_without_being_printed(name, value):
    assert read_exit_message(**{name: value}) == (
        f"{name}: Value error, the value is a placeholder;"
        " generate one with `openssl rand -base64 32`"
    )


def test_server_without_a_certificate_or_a_proxy_is_refused():
    assert "TLS_CERTIFICATE_FILE or TRUSTED_PROXIES" in read_exit_message(TRUSTED_PROXIES="")


def test_wildcard_proxy_is_refused():
    assert read_exit_message(TRUSTED_PROXIES="*").startswith("TRUSTED_PROXIES: ")


def test_sms_gateway_without_tls_is_refused():
    assert read_exit_message(SMS_GATEWAY_URL="http://127.0.0.1/").startswith("SMS_GATEWAY_URL: ")
