"""An SMTP server and an SMS gateway on 127.0.0.1, which record codes in `sent_codes`."""

import asyncio
import json
import socket
from contextlib import contextmanager
from email import message_from_bytes
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from aiosmtpd.smtp import SMTP
from anyio.from_thread import start_blocking_portal

from dev.senders import SentCode
from tests.concurrency import POLL_INTERVAL_SECONDS
from tests.tls import create_server_context

REJECTED_EMAIL = "rejected@example.com"
REJECTED_PHONE = "+447700900999"


class MailServer:
    """Refuses connections until `start_listening` is called."""

    def __init__(self, portal, bound_socket, sent_codes):
        self.port = bound_socket.getsockname()[1]
        self._portal = portal
        self._socket = bound_socket
        self._sent_codes = sent_codes

    def start_listening(self):
        self._socket.listen()
        self._portal.start_task_soon(self._serve_connections)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        [recipient] = envelope.rcpt_tos
        subject = message_from_bytes(envelope.content)["Subject"]
        self._sent_codes.appendleft(SentCode(recipient, subject.split()[0]))
        return f"550 {recipient} refused {subject}" if recipient == REJECTED_EMAIL else "250 OK"

    async def _serve_connections(self):
        tls_context = create_server_context()
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", tls_context=tls_context), sock=self._socket
        )
        await server.serve_forever()


@contextmanager
def create_mail_server(sent_codes):
    with socket.socket() as bound_socket, start_blocking_portal() as portal:
        bound_socket.bind(("127.0.0.1", 0))
        yield MailServer(portal, bound_socket, sent_codes)
        portal.call(portal.stop, True)


class SmsGatewayHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        content = self.rfile.read(int(self.headers["Content-Length"]))
        body = json.loads(content)
        self.server.requests.append({"authorization": self.headers["Authorization"], "body": body})
        self.server.sent_codes.appendleft(SentCode(body["to"], body["text"].split()[0]))
        self.send_response(400 if body["to"] == REJECTED_PHONE else 202)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)


class SmsGateway(HTTPServer):
    def __init__(self, sent_codes):
        super().__init__(("127.0.0.1", 0), SmsGatewayHandler)
        self.socket = create_server_context().wrap_socket(self.socket, server_side=True)
        self.url = f"https://127.0.0.1:{self.server_port}/messages"
        self.sent_codes = sent_codes
        self.requests = []


@contextmanager
def run_sms_gateway(sent_codes):
    with SmsGateway(sent_codes) as gateway:
        Thread(target=gateway.serve_forever, args=[POLL_INTERVAL_SECONDS]).start()
        try:
            yield gateway
        finally:
            gateway.shutdown()
