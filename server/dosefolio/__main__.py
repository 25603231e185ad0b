"""The production entry point."""

import sys
from argparse import ArgumentParser

from dosefolio.database import create_session_factory
from dosefolio.jobs.key_rotation import reencrypt_page_files
from dosefolio.jobs.restore import reset_sessions_and_cursors
from dosefolio.pages.storage import PageStorage
from dosefolio.production.logs import configure_logging
from dosefolio.production.server import create_production_app, run_server
from dosefolio.production.settings import ListenerSettings, ProductionSettings, load_settings


def serve_api(settings: ProductionSettings) -> None:
    run_server(create_production_app(settings), load_settings(ListenerSettings))


def reencrypt_pages(settings: ProductionSettings) -> None:
    result = reencrypt_page_files(create_session_factory(settings), PageStorage(settings))
    if result.failed_count:
        sys.exit(f"{result}: keep every key in PAGE_ENCRYPTION_KEYS and see the log.")
    print(f"{result}: every page file uses the first key of PAGE_ENCRYPTION_KEYS.")


def finish_restore(settings: ProductionSettings) -> None:
    reset_sessions_and_cursors(create_session_factory(settings))


COMMANDS = {
    "serve": serve_api,
    "reencrypt-pages": reencrypt_pages,
    "finish-restore": finish_restore,
}


def main(arguments: list[str]) -> None:
    parser = ArgumentParser(prog="python -m dosefolio", epilog="See docs/deployment.md.")
    parser.add_argument("command", choices=COMMANDS)
    run_command = COMMANDS[parser.parse_args(arguments).command]
    run_command(load_settings(ProductionSettings))


if __name__ == "__main__":
    configure_logging()
    main(sys.argv[1:])
