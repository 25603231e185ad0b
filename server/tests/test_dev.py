import socket

import pytest
from fastapi.testclient import TestClient

from dev.__main__ import main
from dev.app import create_dev_app
from dev.export_openapi import OPENAPI_PATH, render_openapi
from tests.api import build_contact


@pytest.fixture
def dev_client(settings):
    with TestClient(create_dev_app(settings)) as client:
        yield client


def test_committed_openapi_document_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi()


def test_dev_codes_are_listed_newest_first(dev_client):
    for destination in ("user@example.com", "+447700900123"):
        dev_client.post("/auth/code/request", json=build_contact(destination))

    sent_codes = dev_client.get("/dev/codes").json()

    assert [entry["destination"] for entry in sent_codes] == ["+447700900123", "user@example.com"]


def test_dev_codes_are_absent_from_the_real_app(api):
    assert api.client.get("/dev/codes").status_code == 404


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:5173", True),
        ("http://127.0.0.1:4000", True),
        ("http://localhost.example.com", False),
    ],
)
def test_cors_allows_only_localhost(dev_client, origin, is_allowed):
    response = dev_client.get("/dev/codes", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_unreachable_database_gives_one_line_that_names_the_variable(monkeypatch):
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        port = unlistening_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{port}/dosefolio")

        with pytest.raises(SystemExit, match=r"\A[^\n]*DATABASE_URL[^\n]*\Z"):
            main()
