from dataclasses import replace

import pytest

from tests.account import read_error
from tests.delivery_servers import create_mail_server
from tests.factories import build_member_update

EMAIL = "user@example.com"


@pytest.fixture(scope="module")
def api_without_mail(run_server, code_recorder):
    with (
        create_mail_server(code_recorder.sent_codes) as stopped_server,
        run_server(SMTP_PORT=str(stopped_server.port)) as api,
    ):
        yield api


def test_smtp_outage_is_reported_to_the_caller(api_without_mail):
    assert read_error(api_without_mail.send_code_request(EMAIL)) == (503, "delivery_failed")


def test_smtp_outage_leaves_a_delivered_code_valid(api, api_without_mail):
    code = api.request_code(EMAIL)

    api_without_mail.send_code_request(EMAIL)

    assert api_without_mail.send_verification(EMAIL, code).status_code == 200


def test_smtp_outage_does_not_stop_sync(api_without_mail, owner, member_id):
    account = replace(owner, client=api_without_mail.client)

    assert account.push_mutations(member_id, build_member_update(name="Mother")) == ["applied"]


def test_sign_in_recovers_without_a_restart(run_server, code_recorder):
    with (
        create_mail_server(code_recorder.sent_codes) as mail_server,
        run_server(SMTP_PORT=str(mail_server.port)) as api,
    ):
        assert api.send_code_request(EMAIL).status_code == 503

        mail_server.start_listening()

        assert api.sign_in(EMAIL).get_json("/users/me")["email"] == EMAIL
