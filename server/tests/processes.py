"""Runs the server's commands in processes of their own."""

import json
import os
import subprocess
import sys
from base64 import b64encode
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

import psutil

from dev.settings import SERVER_DIRECTORY
from tests.concurrency import TIMEOUT_SECONDS, wait_until

SECRET_KEY = "signing-key-that-only-the-tests-use"
PAGE_ENCRYPTION_KEY = bytes(range(128, 160))
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def build_environment(database_url, page_directory):
    """Return the required variables of a production server behind a proxy on 127.0.0.1."""
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PAGE_STORAGE_URL": str(page_directory),
        "PAGE_ENCRYPTION_KEYS": b64encode(PAGE_ENCRYPTION_KEY).decode(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_FROM_ADDRESS": "codes@example.com",
        "TRUSTED_PROXIES": "127.0.0.1",
        "PORT": "0",
    }


@dataclass
class PythonProcess:
    handle: psutil.Popen
    log_path: Path

    def wait_for_port(self):
        return self._wait_while_running(self._list_listening_ports)[0]

    def wait_for_log_entry(self, **fields):
        def list_matches():
            return [entry for entry in self.read_log() if fields.items() <= entry.items()]

        return self._wait_while_running(list_matches)[0]

    def read_log(self):
        """Parse the complete lines of standard output and standard error."""
        return [json.loads(line) for line in self.log_path.read_text().split("\n")[:-1]]

    def send_sigkill(self):
        self.handle.kill()
        self.handle.wait(TIMEOUT_SECONDS)

    def send_sigterm(self):
        self.handle.terminate()
        self.handle.wait(TIMEOUT_SECONDS)

    def _wait_while_running(self, get_result):
        def get_result_if_running():
            assert self.handle.poll() is None, self.log_path.read_text()
            return get_result()

        return wait_until(get_result_if_running)

    def _list_listening_ports(self):
        connections = self.handle.net_connections("tcp")
        return [item.laddr.port for item in connections if item.status == psutil.CONN_LISTEN]


@contextmanager
def run_python_module(arguments, environment):
    # Other variables are not inherited, so that a developer's real SMTP or SMS settings are unused.
    postgres_environment = {name: os.environ[name] for name in os.environ if name.startswith("PG")}
    with NamedTemporaryFile() as log_file:
        handle = psutil.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=postgres_environment | environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        )
        process = PythonProcess(handle, Path(log_file.name))
        try:
            yield process
        finally:
            if handle.poll() is None:
                process.send_sigterm()
