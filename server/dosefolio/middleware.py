from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.requests import Request
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dosefolio.errors import ApiError, ErrorCode, handle_error

PRIVACY_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


def add_response_headers(send: Send, headers: dict[str, str]) -> Send:
    async def send_with_headers(message: Message) -> None:
        if message["type"] == "http.response.start":
            MutableHeaders(scope=message).update(headers)
        await send(message)

    return send_with_headers


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    """Starlette sends this response from outside all middleware, so it needs its own headers."""
    response = await handle_error(request, error)
    response.headers.update(PRIVACY_HEADERS)
    return response


class PrivacyHeadersMiddleware:
    """Forbids caching and content sniffing of every response."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self.app(scope, receive, add_response_headers(send, PRIVACY_HEADERS))


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413, which bypasses exception handlers, with an ErrorBody."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_too_large = False

        async def send_unless_too_large(message: Message) -> None:
            nonlocal is_too_large
            if message["type"] == "http.response.start":
                is_too_large = message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
            if not is_too_large:
                await send(message)

        await self.app(scope, receive, send_unless_too_large)
        if is_too_large:
            error = ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE, "The body exceeds the route's size limit."
            )
            response = await handle_error(Request(scope), error)
            await response(scope, receive, send)
