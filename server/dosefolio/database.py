from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import Engine, MetaData, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def create_database_engine(database_url: str) -> Engine:
    # hide_parameters keeps health data out of exception messages and logs.
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        hide_parameters=True,
        pool_pre_ping=True,
    )


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


# Endpoints open and commit their own transaction. A commit in a `yield` dependency runs after
# the response is sent, so a failed commit would still return 200.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
