from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config
from dosefolio.database import Base, create_database_engine
from tests.database import create_temporary_database


def test_migrations_match_the_models(database):
    with database.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_database_engine(database_url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
