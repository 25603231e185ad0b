from pathlib import Path
from typing import Annotated

from pydantic import Field, PostgresDsn, SecretBytes, SecretStr
from pydantic_settings import NoDecode

from dosefolio.settings import EncryptionKey, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Defaults for a developer's machine. Environment variables override them."""

    port: int = 8000
    database_url: PostgresDsn = PostgresDsn("postgresql://127.0.0.1:5432/dosefolio")
    secret_key: SecretStr = SecretStr("insecure-secret-key-for-development-only")
    page_storage_url: str = str(SERVER_DIRECTORY / ".data" / "pages")
    page_encryption_keys: Annotated[list[EncryptionKey], NoDecode] = Field(
        default=[SecretBytes(bytes(32))]
    )

    # End-to-end tests sign in many accounts from one address.
    code_requests_per_destination_per_minute: int = 100_000
    code_requests_per_destination_per_hour: int = 100_000
    code_requests_per_address_per_hour: int = 100_000
    code_attempts_per_address_per_hour: int = 100_000
    claim_attempts_per_address_per_hour: int = 100_000
