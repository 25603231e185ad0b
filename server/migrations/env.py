"""Migrates the database at DATABASE_URL, or at the `database_url` attribute of the Config."""

import os

from alembic import context

import dosefolio.app  # noqa: F401  (registers every model on Base.metadata)
from dosefolio.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
