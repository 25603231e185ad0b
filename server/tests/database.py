from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

from psycopg import sql
from sqlalchemy import DateTime, Engine, func, make_url, select
from sqlalchemy.orm import sessionmaker

from dev.database import connect_to_maintenance_database, prepare_database
from dev.settings import DevSettings
from dosefolio.database import Base


def terminate_connections(database_url, backend_pid=None):
    """End one connection to the database, or all of them, and wait for the backends to exit."""
    # A role that is no superuser may not signal another role's backends, such as autovacuum's.
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 60000) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user AND pid = coalesce(%s, pid)",
            [make_url(database_url).database, backend_pid],
        )


@contextmanager
def create_temporary_database():
    """Yield the URL of a migrated, uniquely named database on the server of DATABASE_URL."""
    base_url = make_url(str(DevSettings().database_url))
    name = f"{base_url.database}_test_{uuid4().hex[:12]}"
    database_url = base_url.set(database=name).render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        terminate_connections(database_url)
        with connect_to_maintenance_database(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {}")
            connection.execute(statement.format(sql.Identifier(name)))


@dataclass
class Database:
    """Direct access to the database behind the app under test."""

    engine: Engine

    @property
    def session_factory(self):
        return sessionmaker(self.engine)

    def delete_all_rows(self):
        with self.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                connection.execute(table.delete())

    def advance_time(self, duration):
        """Simulate the passing of `duration` by moving every stored timestamp back."""
        with self.engine.begin() as connection:
            for table in Base.metadata.sorted_tables:
                for column in table.c:
                    if isinstance(column.type, DateTime):
                        connection.execute(table.update().values({column: column - duration}))

    def list_nonempty_tables(self):
        with self.engine.connect() as connection:
            return sorted(
                table.name
                for table in Base.metadata.sorted_tables
                if connection.scalar(select(func.count()).select_from(table))
            )

    def dump_rows(self):
        with self.engine.connect() as connection:
            return repr(
                [connection.execute(table.select()).all() for table in Base.metadata.sorted_tables]
            )
