from base64 import b64decode
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, PostgresDsn, SecretBytes, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

EncryptionKey = Annotated[SecretBytes, Field(min_length=32, max_length=32)]


class EnvironmentSettings(BaseSettings):
    """Reads each field from the variable of the same name in upper case, after `env_prefix`."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class Settings(EnvironmentSettings):
    database_url: PostgresDsn
    database_pool_size: PositiveInt = 10

    # Signs access tokens, and keys the hashes of family codes and rate-limit subjects.
    secret_key: SecretStr = Field(min_length=32)

    # An fsspec URL or a local directory.
    page_storage_url: str
    # Comma-separated, in Base64. The first key encrypts new files and every key decrypts.
    page_encryption_keys: Annotated[list[EncryptionKey], NoDecode] = Field(min_length=1)

    code_requests_per_destination_per_minute: PositiveInt = 2
    code_requests_per_destination_per_hour: PositiveInt = 10
    code_requests_per_address_per_hour: PositiveInt = 60
    code_attempts_per_address_per_hour: PositiveInt = 120
    code_failures_per_destination_per_day: PositiveInt = 15
    claim_attempts_per_user_per_hour: PositiveInt = 10
    claim_attempts_per_address_per_hour: PositiveInt = 60
    token_refreshes_per_session_per_hour: PositiveInt = 120

    max_members_per_account: PositiveInt = 50
    max_member_removals_per_account: PositiveInt = 1000
    max_rows_per_member: PositiveInt = 1_000_000
    max_page_bytes_per_account: PositiveInt = 20 * 1024**3

    @field_validator("page_encryption_keys", mode="before")
    @classmethod
    def decode_keys(cls, value: object) -> object:
        if isinstance(value, str):
            return [b64decode(key.strip(), validate=True) for key in value.split(",")]
        return value


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
