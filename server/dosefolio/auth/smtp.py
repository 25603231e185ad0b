import ssl
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import EmailStr, FilePath, SecretStr
from pydantic_settings import SettingsConfigDict

from dosefolio.auth.codes import CODE_LIFETIME_MINUTES
from dosefolio.auth.senders import CodeDeliveryError
from dosefolio.settings import EnvironmentSettings


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    tls_mode: Literal["starttls", "implicit"] = "starttls"
    # A PEM file, for a mail server with a private certificate authority.
    ca_bundle: FilePath | None = None
    username: str | None = None
    password: SecretStr | None = None
    from_address: EmailStr


class SmtpCodeSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context(cafile=settings.ca_bundle)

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
                tls_context=self._tls_context,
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
