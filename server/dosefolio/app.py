from fastapi import FastAPI
from sqlalchemy.orm import sessionmaker

from dosefolio.database import create_database_engine
from dosefolio.settings import Settings


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="Dosefolio",
        version="1.0.0",
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
    )
    engine = create_database_engine(str(settings.database_url))
    app.state.session_factory = sessionmaker(engine, expire_on_commit=False)
    return app
