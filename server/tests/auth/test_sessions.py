from datetime import timedelta

from tests.account import read_error, read_json
from tests.concurrency import run_concurrently


def rotate_token(api, refresh_token):
    return read_json(api.send_refresh(refresh_token))["refreshToken"]


def get_access_status(account):
    return account.send_request("GET", "/users/me").status_code


def test_refresh_returns_a_working_access_token(api, owner):
    owner.access_token = read_json(api.send_refresh(owner.refresh_token))["accessToken"]

    assert get_access_status(owner) == 200


def test_refresh_token_is_not_stored(owner, database):
    assert owner.refresh_token not in database.dump_rows()


def test_previous_token_survives_several_lost_responses(api, owner):
    for _ in range(3):
        received_token = rotate_token(api, owner.refresh_token)

    assert api.send_refresh(received_token).status_code == 200


def test_first_of_two_successors_is_still_usable(api, owner):
    first_successor = rotate_token(api, owner.refresh_token)
    rotate_token(api, owner.refresh_token)

    assert api.send_refresh(first_successor).status_code == 200


def test_concurrent_refreshes_all_succeed(api, owner):
    responses = run_concurrently([lambda: api.send_refresh(owner.refresh_token)] * 4)

    assert [response.status_code for response in responses] == [200] * 4


def test_reuse_after_the_successor_was_used_revokes_the_session(api, owner):
    latest_token = rotate_token(api, rotate_token(api, owner.refresh_token))

    assert read_error(api.send_refresh(owner.refresh_token)) == (401, "unauthenticated")
    assert api.send_refresh(latest_token).status_code == 401
    assert get_access_status(owner) == 401


def test_unknown_refresh_token_is_refused(api):
    assert read_error(api.send_refresh("unknown")) == (401, "unauthenticated")


def test_session_expires_after_180_idle_days(api, owner, database):
    database.advance_time(timedelta(days=180))

    assert api.send_refresh(owner.refresh_token).status_code == 401


def test_refresh_extends_the_session(api, owner, database):
    database.advance_time(timedelta(days=179))
    refresh_token = rotate_token(api, owner.refresh_token)
    database.advance_time(timedelta(days=179))

    assert api.send_refresh(refresh_token).status_code == 200


def test_expired_access_token_is_refused(api, monkeypatch):
    monkeypatch.setattr("dosefolio.auth.sessions.ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))

    assert get_access_status(api.sign_in("user@example.com")) == 401


def test_access_token_signed_with_another_key_is_refused(start_api, owner):
    owner.client = start_api(secret_key="another-secret-key-of-32-characters").client

    assert get_access_status(owner) == 401


def test_sign_out_revokes_both_tokens(api, owner):
    owner.send_request("POST", "/auth/sign-out")

    assert get_access_status(owner) == 401
    assert api.send_refresh(owner.refresh_token).status_code == 401


def test_sign_out_keeps_other_sessions(api, owner):
    other_phone = api.sign_in(owner.destination)
    owner.send_request("POST", "/auth/sign-out")

    assert get_access_status(other_phone) == 200


def test_sign_out_others_revokes_only_the_callers_other_sessions(api, owner, relative):
    other_phone = api.sign_in(owner.destination)
    owner.send_request("POST", "/auth/sign-out-others")

    assert [get_access_status(phone) for phone in (owner, other_phone, relative)] == [200, 401, 200]
