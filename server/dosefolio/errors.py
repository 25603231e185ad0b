from enum import StrEnum
from http import HTTPStatus

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from dosefolio.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    UNAUTHENTICATED = "unauthenticated"
    NOT_FOUND = "not_found"
    RATE_LIMITED = "rate_limited"
    LIMIT_EXCEEDED = "limit_exceeded"
    INTERNAL_ERROR = "internal_error"
    INVALID_DESTINATION = "invalid_destination"
    PHONE_DISABLED = "phone_disabled"
    DELIVERY_FAILED = "delivery_failed"
    CODE_WRONG = "code_wrong"
    CODE_EXPIRED = "code_expired"
    CODE_EXHAUSTED = "code_exhausted"
    TOO_MANY_FAILURES = "too_many_failures"
    CONTACT_IN_USE = "contact_in_use"
    OWNER_ONLY = "owner_only"
    MEMBER_DELETED = "member_deleted"
    OWN_MEMBER_REQUIRED = "own_member_required"
    ALREADY_LINKED = "already_linked"
    FAMILY_CODE_INVALID = "family_code_invalid"
    OWN_FAMILY_CODE = "own_family_code"
    DISPLAY_NAME_REQUIRED = "display_name_required"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    UNSUPPORTED_FILE_TYPE = "unsupported_file_type"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.LIMIT_EXCEEDED: HTTPStatus.CONFLICT,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.INVALID_DESTINATION: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PHONE_DISABLED: HTTPStatus.BAD_REQUEST,
    ErrorCode.DELIVERY_FAILED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.CODE_WRONG: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXPIRED: HTTPStatus.BAD_REQUEST,
    ErrorCode.CODE_EXHAUSTED: HTTPStatus.BAD_REQUEST,
    ErrorCode.TOO_MANY_FAILURES: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.CONTACT_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.OWNER_ONLY: HTTPStatus.FORBIDDEN,
    ErrorCode.MEMBER_DELETED: HTTPStatus.GONE,
    ErrorCode.OWN_MEMBER_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_LINKED: HTTPStatus.CONFLICT,
    ErrorCode.FAMILY_CODE_INVALID: HTTPStatus.BAD_REQUEST,
    ErrorCode.OWN_FAMILY_CODE: HTTPStatus.CONFLICT,
    ErrorCode.DISPLAY_NAME_REQUIRED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_FILE_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
}


class ErrorBody(ApiModel):
    """`message` is for developers. The app chooses the user's text by `code`."""

    code: ErrorCode
    message: str


class ApiError(HTTPException):
    """A refusal. `message` must not contain request input."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        headers = {"WWW-Authenticate": "Bearer"} if code is ErrorCode.UNAUTHENTICATED else None
        super().__init__(STATUS_BY_ERROR_CODE[code], message, headers)
        self.code = code


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    body = describe_error(error)
    if isinstance(error, HTTPException):
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
    return JSONResponse(body.model_dump(), STATUS_BY_ERROR_CODE[body.code])


def describe_error(error: Exception) -> ErrorBody:
    match error:
        case ApiError():
            return ErrorBody(code=error.code, message=error.detail)
        case HTTPException(status_code=HTTPStatus.NOT_FOUND):
            return ErrorBody(code=ErrorCode.NOT_FOUND, message="No route matches the path.")
        case HTTPException():
            message = HTTPStatus(error.status_code).phrase
            return ErrorBody(code=ErrorCode.INVALID_REQUEST, message=message)
        case RequestValidationError():
            # Pydantic's own messages can quote the input, so only location and type are used.
            first_error = error.errors()[0]
            location = ".".join(str(part) for part in first_error["loc"])
            message = f"{location}: {first_error['type']}"
            return ErrorBody(code=ErrorCode.INVALID_REQUEST, message=message)
        case ClientDisconnect():
            return ErrorBody(code=ErrorCode.INVALID_REQUEST, message="The body is incomplete.")
        case _:
            return ErrorBody(code=ErrorCode.INTERNAL_ERROR, message="Internal server error.")
