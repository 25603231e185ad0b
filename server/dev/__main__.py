"""Runs the API for development, with fake code senders."""

import logging
import sys

import psycopg
import uvicorn

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings()
    try:
        prepare_database(str(settings.database_url))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it or set DATABASE_URL. Cause: {cause}")
    logging.basicConfig(level=logging.INFO, format="%(levelname)s: %(message)s")
    uvicorn.run(create_dev_app(settings), host="127.0.0.1", port=settings.port, access_log=False)


if __name__ == "__main__":
    main()
