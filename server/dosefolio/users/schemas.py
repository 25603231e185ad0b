from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from dosefolio.schemas import ApiModel, EpochMilliseconds, TextSanitizer

PersonName = Annotated[str, Field(min_length=1, max_length=40), TextSanitizer]


class TextSize(StrEnum):
    LARGE = "large"
    XLARGE = "xlarge"


class User(ApiModel):
    id: UUID
    email: str | None
    phone: str | None
    display_name: PersonName | None
    text_size: TextSize
    disclaimer_accepted_at: EpochMilliseconds | None
    created_at: EpochMilliseconds


class UserUpdate(ApiModel):
    """The changed fields of the caller's account."""

    display_name: PersonName | MISSING = MISSING
    text_size: TextSize | MISSING = MISSING
    disclaimer_accepted_at: EpochMilliseconds | MISSING = MISSING
