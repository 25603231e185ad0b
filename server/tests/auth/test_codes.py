import asyncio
from datetime import timedelta

import pytest
from fastapi.testclient import TestClient

from dev.senders import FakeCodeSender
from dosefolio.app import create_app
from dosefolio.auth.senders import CodeDeliveryError
from tests.account import read_error
from tests.api import Api
from tests.concurrency import run_concurrently

EMAIL = "user@example.com"
PHONE = "+447700900123"


@pytest.fixture
def email_only_api(settings):
    sender = FakeCodeSender()
    with TestClient(create_app(settings, code_sender=None, email_sender=sender)) as client:
        yield Api(client, sender)


async def fail_delivery(destination, code):
    raise CodeDeliveryError


@pytest.mark.parametrize(("field", "destination"), [("email", EMAIL), ("phone", PHONE)])
def test_first_sign_in_creates_an_account_with_the_contact(api, field, destination):
    assert api.sign_in(destination).get_json("/users/me")[field] == destination


def test_second_sign_in_opens_the_same_account(api):
    assert api.sign_in(EMAIL).user_id == api.sign_in(" User@Example.com").user_id


def test_known_and_unknown_destinations_get_the_same_response(api):
    unknown_response = api.send_code_request(EMAIL)
    api.send_verification(EMAIL, api.sender.sent_codes[0].code)

    assert api.send_code_request(EMAIL).json() == unknown_response.json() == {"destination": EMAIL}


def test_code_is_stored_as_an_argon2_hash(api, database):
    code = api.request_code(EMAIL)

    assert "$argon2id$" in database.dump_rows()
    assert f"'{code}'" not in database.dump_rows()


def test_spaces_in_a_code_are_ignored(api):
    code = api.request_code(EMAIL)

    assert api.send_verification(EMAIL, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_code_works_once_under_concurrent_requests(api):
    code = api.request_code(EMAIL)

    responses = run_concurrently([lambda: api.send_verification(EMAIL, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_code_does_not_work_for_another_destination(api):
    code = api.request_code(EMAIL)

    assert read_error(api.send_verification("other@example.com", code)) == (400, "code_expired")


def test_code_works_after_9_minutes(api, database):
    code = api.request_code(EMAIL)
    database.advance_time(timedelta(minutes=9))

    assert api.send_verification(EMAIL, code).status_code == 200


def test_code_expires_after_10_minutes(api, database):
    code = api.request_code(EMAIL)
    database.advance_time(timedelta(minutes=10))

    assert read_error(api.send_verification(EMAIL, code)) == (400, "code_expired")


def test_new_code_replaces_the_previous_one(api, monkeypatch):
    numbers = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(numbers))
    api.request_code(EMAIL)
    api.request_code(EMAIL)

    assert read_error(api.send_verification(EMAIL, "000042")) == (400, "code_wrong")
    assert api.send_verification(EMAIL, "000043").status_code == 200


def test_delivery_failure_has_its_own_error_code(api, monkeypatch):
    monkeypatch.setattr(api.sender, "send_code", fail_delivery)

    assert read_error(api.send_code_request(EMAIL)) == (503, "delivery_failed")


def test_stalled_delivery_times_out(api, monkeypatch):
    monkeypatch.setattr("dosefolio.auth.codes.DELIVERY_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(api.sender, "send_code", lambda *_: asyncio.Event().wait())

    assert read_error(api.send_code_request(EMAIL)) == (503, "delivery_failed")


def test_failed_resend_leaves_the_previous_code_valid(api, monkeypatch):
    code = api.request_code(EMAIL)
    monkeypatch.setattr(api.sender, "send_code", fail_delivery)
    api.send_code_request(EMAIL)

    assert api.send_verification(EMAIL, code).status_code == 200


def test_phone_is_offered_only_with_a_code_sender(api, email_only_api):
    assert api.client.get("/auth/methods").json() == {"isPhoneEnabled": True}
    assert email_only_api.client.get("/auth/methods").json() == {"isPhoneEnabled": False}


def test_phone_code_is_refused_without_a_code_sender(email_only_api):
    assert read_error(email_only_api.send_code_request(PHONE)) == (400, "phone_disabled")
