"""Runs `python -m dosefolio serve` with real TLS, SMTP and SMS gateway connections."""

import json
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2
import pytest
from websockets.sync.client import connect

from dev.senders import FakeCodeSender
from tests.api import Api
from tests.concurrency import TIMEOUT_SECONDS
from tests.delivery_servers import create_mail_server, run_sms_gateway
from tests.processes import PythonProcess, build_environment, run_python_module
from tests.tls import AUTHORITY, create_client_context


@dataclass
class ProductionApi(Api):
    process: PythonProcess

    @contextmanager
    def connect_live(self, account):
        """Yield a WebSocket whose subscription is active. `account` must have a member."""
        url = f"wss://127.0.0.1:{self.client.base_url.port}/live"
        context = create_client_context()
        with connect(url, ssl=context, proxy=None, open_timeout=TIMEOUT_SECONDS) as websocket:
            websocket.send(json.dumps({"accessToken": account.access_token}))
            websocket.recv(TIMEOUT_SECONDS)
            yield websocket


@pytest.fixture(scope="package")
def page_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("pages")


@pytest.fixture(autouse=True)
def reset_stored_data(database, page_directory):
    yield
    for path in page_directory.iterdir():
        path.unlink()


@pytest.fixture(scope="package")
def code_recorder():
    return FakeCodeSender()


@pytest.fixture(scope="package")
def environment(database_url, page_directory, ca_bundle, code_recorder):
    with (
        create_mail_server(code_recorder.sent_codes) as mail_server,
        run_sms_gateway(code_recorder.sent_codes) as gateway,
        AUTHORITY.issue_cert("127.0.0.1").private_key_and_cert_chain_pem.tempfile() as pem_path,
    ):
        mail_server.start_listening()
        yield build_environment(database_url, page_directory) | {
            "TRUSTED_PROXIES": "",
            "TLS_CERTIFICATE_FILE": pem_path,
            "TLS_KEY_FILE": pem_path,
            "SMTP_PORT": str(mail_server.port),
            "SMTP_CA_BUNDLE": ca_bundle,
            "SMS_GATEWAY_URL": gateway.url,
            "SMS_GATEWAY_TOKEN": "gateway-token",
            "SMS_GATEWAY_CA_BUNDLE": ca_bundle,
        }


@pytest.fixture(scope="package")
def run_server(environment, code_recorder):
    """Run a server process, with the given environment variables overridden."""

    @contextmanager
    def run_process(**overrides):
        variables = environment | overrides
        scheme = "https" if variables["TLS_CERTIFICATE_FILE"] else "http"
        with (
            run_python_module(["dosefolio", "serve"], variables) as process,
            httpx2.Client(
                base_url=f"{scheme}://127.0.0.1:{process.wait_for_port()}",
                verify=create_client_context(),
                timeout=TIMEOUT_SECONDS,
                trust_env=False,
            ) as client,
        ):
            yield ProductionApi(client, code_recorder, process)

    return run_process


@pytest.fixture(scope="package")
def api(run_server):
    """The process that tests share. A test that stops a server runs its own."""
    with run_server() as api:
        yield api
