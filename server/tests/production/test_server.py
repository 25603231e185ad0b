import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.account import read_error
from tests.api import build_contact
from tests.concurrency import TIMEOUT_SECONDS
from tests.processes import PROXY_HEADERS

WITHOUT_TLS = {"TLS_CERTIFICATE_FILE": "", "TLS_KEY_FILE": ""}
HSTS = "max-age=63072000; includeSubDomains"


@pytest.fixture(scope="module")
def proxy_client(run_server):
    """Acts as the trusted proxy of a server that has no SMS gateway."""
    with run_server(
        **WITHOUT_TLS,
        TRUSTED_PROXIES="198.51.100.0/24, 127.0.0.1",
        SMS_GATEWAY_URL="",
        CODE_ATTEMPTS_PER_ADDRESS_PER_HOUR="1",
    ) as api:
        yield api.client


def send_attempt(client, forwarded_for):
    response = client.post(
        "/auth/code/verify",
        headers=PROXY_HEADERS | {"X-Forwarded-For": forwarded_for},
        json=build_contact("user@example.com") | {"code": "000000"},
    )
    return response.json()["code"]


@pytest.mark.parametrize("destination", ["user@example.com", "+447700900123"])
def test_delivered_code_signs_in(api, destination):
    assert destination in api.sign_in(destination).get_json("/users/me").values()


def test_phone_is_not_offered_without_a_gateway(proxy_client):
    response = proxy_client.get("/auth/methods", headers=PROXY_HEADERS)

    assert response.json() == {"isPhoneEnabled": False}


@pytest.mark.parametrize("path", ["/auth/methods", "/unknown"])
def test_direct_https_response_has_hsts(api, path):
    assert api.client.get(path).headers["Strict-Transport-Security"] == HSTS


def test_proxied_https_response_has_hsts(proxy_client):
    response = proxy_client.get("/auth/methods", headers=PROXY_HEADERS)

    assert response.headers["Strict-Transport-Security"] == HSTS


@pytest.mark.parametrize("headers", [{}, {"X-Forwarded-Proto": "http"}])
def test_plain_http_is_refused(proxy_client, headers):
    response = proxy_client.get("/auth/methods", headers=headers)

    assert read_error(response) == (403, "invalid_request")


def test_plain_websocket_is_refused(proxy_client):
    url = f"ws://127.0.0.1:{proxy_client.base_url.port}/live"

    with (
        pytest.raises(InvalidStatus, match="403"),
        connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS),
    ):
        pass


def test_forwarded_headers_of_an_untrusted_peer_are_ignored(run_server):
    with run_server(**WITHOUT_TLS, TRUSTED_PROXIES="198.51.100.0/24") as api:
        assert api.client.get("/auth/methods", headers=PROXY_HEADERS).status_code == 403


def test_clients_behind_the_proxy_have_separate_rate_limits(proxy_client):
    send_attempt(proxy_client, "192.0.2.1")

    assert send_attempt(proxy_client, "192.0.2.2") == "code_expired"


def test_rate_limit_uses_the_address_that_the_proxy_appended(proxy_client):
    send_attempt(proxy_client, "192.0.2.1")

    assert send_attempt(proxy_client, "192.0.2.2, 192.0.2.1") == "rate_limited"


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_works_over_plain_http(proxy_client, path):
    assert proxy_client.get(path).status_code == 200
