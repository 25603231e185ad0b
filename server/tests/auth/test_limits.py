from datetime import timedelta

import pytest

from tests.account import read_error
from tests.concurrency import run_concurrently

EMAIL = "user@example.com"
# Seven digits never match a code.
WRONG_CODE = "0000000"


def send_wrong_codes(api, count):
    return [api.send_verification(EMAIL, WRONG_CODE).json()["code"] for _ in range(count)]


@pytest.fixture
def api(start_api):
    return start_api(
        code_failures_per_destination_per_day=7, code_requests_per_destination_per_minute=3
    )


def reach_failure_limit(api):
    """Fail 7 times across two codes, and return the second code."""
    api.request_code(EMAIL)
    send_wrong_codes(api, 4)
    code = api.request_code(EMAIL)
    send_wrong_codes(api, 3)
    return code


def test_fifth_wrong_attempt_reports_the_code_as_exhausted(api):
    api.request_code(EMAIL)

    assert send_wrong_codes(api, 5) == ["code_wrong"] * 4 + ["code_exhausted"]


def test_correct_code_works_on_the_fifth_attempt(api):
    code = api.request_code(EMAIL)
    send_wrong_codes(api, 4)

    assert api.send_verification(EMAIL, code).status_code == 200


def test_correct_code_is_refused_on_the_sixth_attempt(api):
    code = api.request_code(EMAIL)
    send_wrong_codes(api, 5)

    assert read_error(api.send_verification(EMAIL, code)) == (400, "code_exhausted")


def test_concurrent_attempts_are_all_counted(api):
    api.request_code(EMAIL)

    results = run_concurrently([lambda: send_wrong_codes(api, 1)[0]] * 8)

    assert sorted(results) == ["code_exhausted"] * 4 + ["code_wrong"] * 4


def test_new_code_does_not_reset_the_failure_limit(api):
    code = reach_failure_limit(api)

    assert read_error(api.send_verification(EMAIL, code)) == (429, "too_many_failures")


def test_failure_limit_refuses_code_requests_after_23_hours(api, database):
    reach_failure_limit(api)
    database.advance_time(timedelta(hours=23))

    assert read_error(api.send_code_request(EMAIL)) == (429, "too_many_failures")


def test_failure_limit_ends_after_24_hours(api, database):
    reach_failure_limit(api)
    database.advance_time(timedelta(hours=24))

    assert api.send_verification(EMAIL, api.request_code(EMAIL)).status_code == 200


def test_failure_limit_does_not_affect_an_existing_session(api):
    account = api.sign_in(EMAIL)
    reach_failure_limit(api)

    assert api.send_refresh(account.refresh_token).status_code == 200


def test_concurrent_code_requests_cannot_exceed_the_limit(api):
    run_concurrently([lambda: api.send_code_request(EMAIL)] * 8)

    assert len(api.sender.sent_codes) == 3


def test_code_request_limit_ends_after_a_minute(api, database):
    for _ in range(4):
        api.send_code_request(EMAIL)
    database.advance_time(timedelta(minutes=1))

    assert api.send_code_request(EMAIL).status_code == 200


def test_destination_limit_spans_spellings_addresses_and_instances(start_api):
    limit = {"code_requests_per_destination_per_hour": 1}
    start_api("192.0.2.1", **limit).request_code(EMAIL)

    response = start_api("192.0.2.2", **limit).send_code_request("USER@example.com ")

    assert read_error(response) == (429, "rate_limited")


def test_code_requests_are_limited_per_address(start_api):
    api = start_api(code_requests_per_address_per_hour=1)
    api.request_code(EMAIL)

    assert read_error(api.send_code_request("other@example.com")) == (429, "rate_limited")


def test_address_limit_does_not_affect_another_address(start_api):
    limit = {"code_requests_per_address_per_hour": 1}
    start_api("192.0.2.1", **limit).request_code(EMAIL)

    assert start_api("192.0.2.2", **limit).send_code_request(EMAIL).status_code == 200


def test_code_attempts_are_limited_per_address(start_api):
    api = start_api(code_attempts_per_address_per_hour=2)

    assert send_wrong_codes(api, 3) == ["code_expired", "code_expired", "rate_limited"]


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
def test_ipv6_address_limit_spans_one_subscribers_network(
    start_api, first_address, second_address, expected_status
):
    limit = {"code_requests_per_address_per_hour": 1}
    start_api(first_address, **limit).request_code(EMAIL)

    response = start_api(second_address, **limit).send_code_request(EMAIL)

    assert response.status_code == expected_status


def test_refresh_limit_does_not_end_the_session(start_api, database):
    api = start_api(token_refreshes_per_session_per_hour=1)
    refresh_token = api.send_refresh(api.sign_in(EMAIL).refresh_token).json()["refreshToken"]
    assert read_error(api.send_refresh(refresh_token)) == (429, "rate_limited")

    database.advance_time(timedelta(hours=1))

    assert api.send_refresh(refresh_token).status_code == 200
