from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from sqlalchemy.orm import sessionmaker
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from dosefolio.auth.routes import router as auth_router
from dosefolio.auth.schemas import Channel
from dosefolio.auth.senders import CodeSender
from dosefolio.database import create_database_engine
from dosefolio.errors import ErrorBody, handle_error
from dosefolio.export.routes import router as export_router
from dosefolio.health import router as health_router
from dosefolio.links.routes import router as links_router
from dosefolio.live.broker import EventBroker
from dosefolio.live.routes import router as live_router
from dosefolio.members.routes import router as members_router
from dosefolio.middleware import (
    BodyLimitErrorMiddleware,
    PrivacyHeadersMiddleware,
    handle_unexpected_error,
)
from dosefolio.pages.routes import router as pages_router
from dosefolio.pages.storage import PageStorage
from dosefolio.settings import Settings
from dosefolio.sync.routes import router as sync_router
from dosefolio.users.routes import router as users_router

DEFAULT_MAX_BODY_BYTES = 64 * 1024
ROUTERS = (
    auth_router,
    users_router,
    members_router,
    sync_router,
    links_router,
    pages_router,
    export_router,
    live_router,
    health_router,
)


def create_app(
    settings: Settings, code_sender: CodeSender | None, email_sender: CodeSender
) -> FastAPI:
    """`code_sender` delivers codes to phone numbers. With None, sign-in is by e-mail only."""
    engine = create_database_engine(str(settings.database_url), settings.database_pool_size)
    event_broker = EventBroker(str(settings.database_url))

    @asynccontextmanager
    async def manage_connections(_app: FastAPI) -> AsyncIterator[None]:
        async with event_broker.run_listener():
            yield
        engine.dispose()

    app = FastAPI(
        title="Dosefolio",
        version="1.0.0",
        lifespan=manage_connections,
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    app.state.settings = settings
    app.state.session_factory = sessionmaker(engine, expire_on_commit=False)
    app.state.code_senders = {Channel.PHONE: code_sender, Channel.EMAIL: email_sender}
    app.state.page_storage = PageStorage(settings)
    app.state.event_broker = event_broker

    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(PrivacyHeadersMiddleware)
    for error_type in (HTTPException, RequestValidationError, ClientDisconnect):
        app.add_exception_handler(error_type, handle_error)
    app.add_exception_handler(Exception, handle_unexpected_error)
    for router in ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTES)
    return app
