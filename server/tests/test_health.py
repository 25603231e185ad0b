import socket

import pytest


@pytest.fixture
def client_without_database(start_api):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        port = unlistening_socket.getsockname()[1]
        yield start_api(database_url=f"postgresql://127.0.0.1:{port}/dosefolio").client


def test_health_does_not_depend_on_the_database(client_without_database):
    assert client_without_database.get("/health").status_code == 200


def test_readiness_fails_without_the_database(client_without_database):
    assert client_without_database.get("/ready").status_code == 503
