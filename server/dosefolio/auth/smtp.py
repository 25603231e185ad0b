from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from dosefolio.auth.codes import CODE_LIFETIME_MINUTES
from dosefolio.auth.senders import CodeDeliveryError

# Below the app's request timeout of 10 s, so that the app receives the error.
SMTP_TIMEOUT_SECONDS = 8


class SmtpSettings(BaseSettings):
    """Each field is read from the environment variable SMTP_<FIELD>."""

    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    # Path of a PEM file, for a mail server with a private certificate authority.
    ca_bundle: str | None = None
    username: str | None = None
    password: SecretStr | None = None
    from_address: EmailStr


class SmtpCodeSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_code(self, destination: str, code: str) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(destination, code),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.tls_mode == "implicit",
                start_tls=settings.tls_mode == "starttls",
                cert_bundle=settings.ca_bundle,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # A mail server's reply can quote the recipient, so only the type is kept.
            raise CodeDeliveryError(f"SMTP failed with {type(error).__name__}") from None

    def _build_message(self, destination: str, code: str) -> EmailMessage:
        from_address = self._settings.from_address
        message = EmailMessage()
        message["From"] = formataddr(("Dosefolio", from_address))
        message["To"] = destination
        message["Subject"] = f"{code} is your Dosefolio code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=from_address.rpartition("@")[2])
        message.set_content(
            f"Your Dosefolio code is {code}\n\n"
            f"Type it into the app within {CODE_LIFETIME_MINUTES} minutes.\n"
            "Do not share it with anyone.\n\n"
            "If you did not ask for a code, you can ignore this e-mail.\n"
        )
        return message
