import re
import sys
from typing import Annotated, Self, TypeVar

from pydantic import (
    Field,
    FilePath,
    IPvAnyNetwork,
    SecretBytes,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode

from dosefolio.settings import EnvironmentSettings, Settings

PLACEHOLDER_PATTERN = re.compile("change|example|insecure|placeholder|replace|secret", re.I)
MIN_DISTINCT_SYMBOLS = 8
PLACEHOLDER_MESSAGE = "the value is a placeholder; generate one with `openssl rand -base64 32`"

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionSettings(Settings):
    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        text = secret.get_secret_value()
        if PLACEHOLDER_PATTERN.search(text) or len(set(text)) < MIN_DISTINCT_SYMBOLS:
            raise ValueError(PLACEHOLDER_MESSAGE)
        return secret

    @field_validator("page_encryption_keys")
    @classmethod
    def reject_placeholder_keys(cls, keys: list[SecretBytes]) -> list[SecretBytes]:
        for key in keys:
            key_bytes = key.get_secret_value()
            # 32 random bytes are all ASCII with probability 2**-32.
            if key_bytes.isascii() or len(set(key_bytes)) < MIN_DISTINCT_SYMBOLS:
                raise ValueError(PLACEHOLDER_MESSAGE)
        return keys


class ListenerSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=0, le=65535)
    tls_certificate_file: FilePath | None = None
    tls_key_file: FilePath | None = None
    # Comma-separated. X-Forwarded-For and X-Forwarded-Proto are read only from these peers.
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = Field(default_factory=list)

    @field_validator("trusted_proxies", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value

    @model_validator(mode="after")
    def require_tls(self) -> Self:
        if (self.tls_certificate_file is None) != (self.tls_key_file is None):
            raise ValueError("TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together")
        if self.tls_certificate_file is None and not self.trusted_proxies:
            raise ValueError("HTTPS requires TLS_CERTIFICATE_FILE or TRUSTED_PROXIES")
        return self


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line per invalid variable, omitting its value."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        lines = []
        for detail in error.errors():
            name = f"{prefix}{detail['loc'][0]}".upper() if detail["loc"] else "Settings"
            lines.append(f"{name}: {detail['msg']}")
        sys.exit("\n".join(lines))
