from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import BaseModel
from pydantic_core import from_json, to_json
from sqlalchemy import (
    BigInteger,
    DateTime,
    Double,
    Engine,
    Enum,
    MetaData,
    Numeric,
    Text,
    create_engine,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

from dosefolio.settings import Settings

# Equals the app's request timeout, after which nobody reads the response.
POOL_TIMEOUT_SECONDS = 10
# Detects a database host that fails without closing its connections.
CONNECTION_OPTIONS = {
    "connect_timeout": "10",
    "keepalives_idle": "30",
    "keepalives_interval": "10",
    "tcp_user_timeout": "60000",
    # Releases the member locks of an API host that fails in the same way.
    "options": "-c idle_in_transaction_session_timeout=120s",
}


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
    registry = registry(
        type_annotation_map={
            str: Text,
            int: BigInteger,
            float: Double,
            Decimal: Numeric(9, 3),
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=32,
                values_callable=lambda enum_class: [item.value for item in enum_class],
            ),
        }
    )

    def assign_fields(self, fields: BaseModel) -> None:
        """Copy the fields that a request set to the attributes of the same name."""
        for name in fields.model_fields_set:
            setattr(self, name, getattr(fields, name))


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    # hide_parameters keeps health data out of exception messages and logs.
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=CONNECTION_OPTIONS,
        json_serializer=to_json,
        json_deserializer=from_json,
    )


def create_session_factory(settings: Settings) -> sessionmaker[Session]:
    """Return a factory with one connection, for a job or a command."""
    return sessionmaker(create_database_engine(str(settings.database_url)))


def convert_to_libpq_url(database_url: str) -> str:
    """Drop SQLAlchemy's driver suffix, which psycopg does not accept."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


# Endpoints open and commit their own transaction. A commit in a `yield` dependency runs after
# the response is sent, so a failed commit would still return 200.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
