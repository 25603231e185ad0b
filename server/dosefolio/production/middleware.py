"""Wraps the whole app, so that it also applies to 500 responses."""

from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from dosefolio.errors import ErrorBody, ErrorCode
from dosefolio.health import HEALTH_PATH, READINESS_PATH
from dosefolio.middleware import add_response_headers

HSTS_HEADERS = {"Strict-Transport-Security": "max-age=63072000; includeSubDomains"}

logger = structlog.stdlib.get_logger(__name__)


class HttpsOnlyMiddleware:
    """Refuses plain HTTP, except for probes. A redirect would hide that a token was sent."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("scheme") in ("https", "wss"):
            await self.app(scope, receive, add_response_headers(send, HSTS_HEADERS))
        elif scope["type"] == "websocket":
            await WebSocketClose()(scope, receive, send)
        elif scope["type"] == "lifespan" or scope["path"] in (HEALTH_PATH, READINESS_PATH):
            await self.app(scope, receive, send)
        else:
            body = ErrorBody(code=ErrorCode.INVALID_REQUEST, message="The scheme must be https.")
            await JSONResponse(body.model_dump(), HTTPStatus.FORBIDDEN)(scope, receive, send)


class RequestLogMiddleware:
    """Logs one line per request, with the route's template in place of the URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        start_time = perf_counter()
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                # Starlette has sent the 500 response, and raises again only for logging.
                logger.exception("unhandled_error")
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
