from fastapi import FastAPI

from dosefolio.auth.routes import router as auth_router
from dosefolio.errors import ErrorBody
from dosefolio.export.routes import router as export_router
from dosefolio.links.routes import router as links_router
from dosefolio.members.routes import router as members_router
from dosefolio.pages.routes import router as pages_router
from dosefolio.sync.routes import router as sync_router
from dosefolio.users.routes import router as users_router


def create_app() -> FastAPI:
    app = FastAPI(
        title="Dosefolio",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    for router in (
        auth_router,
        users_router,
        members_router,
        sync_router,
        links_router,
        pages_router,
        export_router,
    ):
        app.include_router(router)
    return app
