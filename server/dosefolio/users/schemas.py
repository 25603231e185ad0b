from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from dosefolio.schemas import ApiModel, EpochMilliseconds

PersonName = Annotated[str, Field(min_length=1, max_length=40)]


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
