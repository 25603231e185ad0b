"""Base model and field types that every API schema uses."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# 2200-01-01T00:00:00Z
MAX_EPOCH_MILLISECONDS = 7_258_118_400_000

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class ApiModel(BaseModel):
    """A request or response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def sanitize_text(value: object) -> object:
    """Drop NUL and replace lone surrogates with U+FFFD, since PostgreSQL stores neither."""
    if not isinstance(value, str):
        return value
    return value.replace("\0", "").encode("utf-16", "surrogatepass").decode("utf-16", "replace")


def validate_local_date_time(value: str) -> str:
    datetime.fromisoformat(value)
    return value


def convert_to_epoch_milliseconds(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)


TextSanitizer = BeforeValidator(sanitize_text)

EpochMilliseconds = Annotated[int, Field(ge=0, le=MAX_EPOCH_MILLISECONDS)]

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]

LocalDateTime = Annotated[
    str,
    Field(pattern=r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T([01][0-9]|2[0-3]):[0-5][0-9]$"),
    AfterValidator(validate_local_date_time),
]

Quantity = Annotated[
    Decimal,
    Field(ge=0, lt=1_000_000, decimal_places=3),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "minimum": 0, "exclusiveMaximum": 1_000_000}),
]

PositiveQuantity = Annotated[
    Decimal,
    Field(gt=0, lt=1_000_000, decimal_places=3),
    PlainSerializer(float, when_used="json"),
    WithJsonSchema({"type": "number", "exclusiveMinimum": 0, "exclusiveMaximum": 1_000_000}),
]
