import pytest
from fastapi.testclient import TestClient

from tests.account import read_error


def test_validation_error_names_the_field_without_its_value(api):
    response = api.client.post("/auth/code/request", json={"channel": "user@example.com"})

    assert response.json() == {"code": "invalid_request", "message": "body.channel: enum"}


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe{", b"[" * 5000, b'{"refreshToken": NaN}'],
    ids=["truncated", "not UTF-8", "deeply nested", "NaN"],
)
def test_malformed_json_is_an_invalid_request(api, content):
    headers = {"Content-Type": "application/json"}

    response = api.client.post("/auth/refresh", content=content, headers=headers)

    assert response.json()["code"] == "invalid_request"


def test_unknown_path_has_an_error_body(api):
    assert read_error(api.client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_an_error_body(api):
    assert read_error(api.client.put("/auth/methods")) == (405, "invalid_request")


def test_oversized_body_has_an_error_body(api):
    assert read_error(api.send_refresh("x" * 70_000)) == (413, "payload_too_large")


@pytest.fixture
def server_error(api, owner, storage_key, page_directory):
    next(page_directory.iterdir()).unlink()
    owner.client = TestClient(api.client.app, raise_server_exceptions=False)
    return owner.send_request("GET", f"/pages/{storage_key}")


def test_unexpected_error_reveals_no_detail(server_error):
    assert server_error.status_code == 500
    assert server_error.json() == {"code": "internal_error", "message": "Internal server error."}


def test_unexpected_error_forbids_caching(server_error):
    assert server_error.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/users/me", "/unknown"])
def test_response_forbids_caching(owner, path):
    assert owner.send_request("GET", path).headers["Cache-Control"] == "no-store"
