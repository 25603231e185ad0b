from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient

from dev.senders import FakeCodeSender
from dosefolio.app import create_app
from dosefolio.database import create_database_engine
from dosefolio.settings import Settings
from tests.api import Api
from tests.database import Database, create_temporary_database
from tests.processes import PAGE_ENCRYPTION_KEY, SECRET_KEY
from tests.tls import AUTHORITY


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def ca_bundle():
    with AUTHORITY.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def database(database_url):
    database = Database(create_database_engine(database_url))
    yield database
    database.delete_all_rows()
    database.engine.dispose()


@pytest.fixture
def page_directory(tmp_path):
    directory = tmp_path / "pages"
    directory.mkdir()
    return directory


@pytest.fixture
def settings(database_url, database, page_directory):
    return Settings(
        database_url=database_url,
        secret_key=SECRET_KEY,
        page_storage_url=str(page_directory),
        page_encryption_keys=[PAGE_ENCRYPTION_KEY],
    )


@pytest.fixture
def start_api(settings):
    """Start an app instance on the test database, with the given settings overridden."""
    with ExitStack() as stack:

        def start_instance(client_address="192.0.2.1", **overrides):
            sender = FakeCodeSender()
            app = create_app(Settings(**dict(settings) | overrides), sender, sender)
            client = TestClient(app, client=(client_address, 50000))
            return Api(stack.enter_context(client), sender)

        yield start_instance


@pytest.fixture
def api(start_api):
    return start_api()


@pytest.fixture
def owner(api):
    return api.sign_in("owner@example.com", "Owner")


@pytest.fixture
def relative(api):
    return api.sign_in("relative@example.com", "Relative")


@pytest.fixture
def member_id(owner):
    return owner.create_member()


@pytest.fixture
def rows(owner, member_id):
    """One pushed row of each entity type, by entity type."""
    return owner.push_one_row_per_entity(member_id)


@pytest.fixture
def storage_key(owner, member_id, rows):
    return owner.upload_page(member_id, rows["recordPages"])
