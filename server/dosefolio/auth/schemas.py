from enum import StrEnum
from typing import Annotated

from pydantic import Field

from dosefolio.schemas import ApiModel, TextSanitizer
from dosefolio.users.schemas import User


class Channel(StrEnum):
    EMAIL = "email"
    PHONE = "phone"


Destination = Annotated[str, Field(max_length=320), TextSanitizer]
TypedCode = Annotated[str, Field(max_length=40), TextSanitizer]
Token = Annotated[str, Field(max_length=1000), TextSanitizer]


class SignInMethods(ApiModel):
    is_phone_enabled: bool


class CodeRequest(ApiModel):
    channel: Channel
    destination: Destination
    region_code: Annotated[str, Field(max_length=8), TextSanitizer] | None = Field(
        default=None, description="ISO 3166-1 country in which a national number is read."
    )


class CodeDelivery(ApiModel):
    destination: str = Field(description="Normalised. Send this value with the code.")


class CodeVerification(ApiModel):
    channel: Channel
    destination: Destination
    code: TypedCode


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SignInResult(ApiModel):
    tokens: TokenPair
    user: User


class RefreshRequest(ApiModel):
    refresh_token: Token
