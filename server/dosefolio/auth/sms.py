import ssl
from typing import Annotated

import httpx2
from pydantic import AnyUrl, FilePath, SecretStr, UrlConstraints
from pydantic_settings import SettingsConfigDict

from dosefolio.auth.codes import CODE_LIFETIME_MINUTES, DELIVERY_TIMEOUT_SECONDS
from dosefolio.auth.senders import CodeDeliveryError
from dosefolio.settings import EnvironmentSettings


class SmsGatewaySettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMS_GATEWAY_")

    url: Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"])] | None = None
    token: SecretStr | None = None
    # A PEM file, for a gateway with a private certificate authority.
    ca_bundle: FilePath | None = None


class SmsGatewayCodeSender:
    """Posts `{"to", "text"}` to the operator's gateway. Any 2xx status means accepted."""

    def __init__(self, settings: SmsGatewaySettings) -> None:
        token = settings.token
        self._url = str(settings.url)
        self._headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        self._tls_context = ssl.create_default_context(cafile=settings.ca_bundle)

    async def send_code(self, destination: str, code: str) -> None:
        text = (
            f"{code} is your Dosefolio code. "
            f"It works for {CODE_LIFETIME_MINUTES} minutes. Do not share it."
        )
        try:
            async with httpx2.AsyncClient(
                verify=self._tls_context, timeout=DELIVERY_TIMEOUT_SECONDS, trust_env=False
            ) as client:
                response = await client.post(
                    self._url, headers=self._headers, json={"to": destination, "text": text}
                )
        except httpx2.HTTPError as error:
            # The message can quote the URL, which may contain a credential.
            raise CodeDeliveryError(f"SMS gateway failed with {type(error).__name__}") from None
        if not response.is_success:
            raise CodeDeliveryError(f"SMS gateway returned status={response.status_code}")
