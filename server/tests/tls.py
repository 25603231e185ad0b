"""A certificate authority for servers on 127.0.0.1."""

import ssl

import trustme

AUTHORITY = trustme.CA()


def create_server_context(authority=AUTHORITY):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def create_client_context():
    return ssl.create_default_context(cadata=AUTHORITY.cert_pem.bytes().decode())
