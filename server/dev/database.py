import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY
from dosefolio.database import convert_to_libpq_url


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    """Connect to the `postgres` database on the server of `database_url`."""
    return psycopg.connect(
        convert_to_libpq_url(database_url), dbname="postgres", autocommit=True, connect_timeout=5
    )


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    create_database_if_absent(database_url)
    command.upgrade(create_alembic_config(database_url), "head")
