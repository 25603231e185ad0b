from contextlib import ExitStack
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from tests.factories import build_member_update


@pytest.fixture
def connect_live(start_api):
    """Subscribe through a second app instance, so that every event crosses PostgreSQL."""
    client = start_api().client
    with ExitStack() as stack:

        def connect_account(account):
            # The initial update of this member shows that the subscription is active.
            last_member_id = account.create_member()
            websocket = stack.enter_context(client.websocket_connect("/live"))
            websocket.send_json({"accessToken": account.access_token})
            receive_until(websocket, last_member_id)
            drain_updates(websocket, account)
            return websocket

        yield connect_account


def receive_until(websocket, member_id):
    updates = []
    while (update := websocket.receive_json())["memberId"] != member_id:
        updates.append((update["memberId"], update["version"]))
    return updates


def drain_updates(websocket, account):
    """Events arrive in commit order, so a new member's update marks the end of earlier ones."""
    return receive_until(websocket, account.create_member())


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_until(websocket, None)
    return disconnect.value.code


@pytest.mark.usefixtures("rows")
def test_sends_current_versions_after_authentication(api, owner, member_id):
    with api.client.websocket_connect("/live") as websocket:
        websocket.send_json({"accessToken": owner.access_token})

        assert websocket.receive_json() == {"memberId": member_id, "version": 8}


@pytest.mark.parametrize(
    "message", [{"text": '{"accessToken": "invalid"}'}, {"text": "not json"}, {"bytes": b"\0"}]
)
def test_invalid_first_message_closes_with_4401(api, message):
    with api.client.websocket_connect("/live") as websocket:
        websocket.send({"type": "websocket.receive"} | message)

        assert receive_close_code(websocket) == 4401


def test_authentication_timeout_closes_with_4401(api, monkeypatch):
    monkeypatch.setattr("dosefolio.live.routes.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with api.client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 4401


@pytest.mark.usefixtures("member_id")
def test_revoked_token_receives_nothing(api, owner):
    owner.send_request("POST", "/auth/sign-out")

    with api.client.websocket_connect("/live") as websocket:
        websocket.send_json({"accessToken": owner.access_token})

        assert websocket.receive()["code"] == 4401


def test_token_expiry_closes_with_4401(api, monkeypatch):
    monkeypatch.setattr("dosefolio.auth.sessions.ACCESS_TOKEN_LIFETIME", timedelta(seconds=1.5))

    with api.client.websocket_connect("/live") as websocket:
        websocket.send_json({"accessToken": api.sign_in("user@example.com").access_token})

        assert receive_close_code(websocket) == 4401


def test_push_reaches_the_linked_account(connect_live, owner, relative, member_id):
    owner.link_account(member_id, relative)
    websocket = connect_live(relative)

    owner.push_one_row_per_entity(member_id)

    assert drain_updates(websocket, relative) == [(member_id, 9)]


def test_upload_is_announced(connect_live, owner, member_id, rows):
    websocket = connect_live(owner)

    owner.upload_page(member_id, rows["recordPages"])

    assert drain_updates(websocket, owner) == [(member_id, 9)]


def test_unrelated_account_receives_nothing(connect_live, owner, relative, member_id):
    websocket = connect_live(relative)

    owner.push_one_row_per_entity(member_id)

    assert drain_updates(websocket, relative) == []


def test_unlink_is_the_last_update_for_the_linked_account(connect_live, owner, relative, member_id):
    owner.link_account(member_id, relative)
    websocket = connect_live(relative)

    owner.unlink_member(member_id)
    owner.push_mutations(member_id, build_member_update(name="Mother"))

    assert drain_updates(websocket, relative) == [(member_id, 3)]


@pytest.mark.parametrize("listener", ["owner", "relative"])
def test_claim_and_approval_reach_both_accounts(
    request, connect_live, owner, relative, member_id, listener
):
    account = request.getfixturevalue(listener)
    websocket = connect_live(account)

    owner.link_account(member_id, relative)

    assert drain_updates(websocket, account) == [(member_id, 1), (member_id, 2)]


def test_member_deletion_is_announced(connect_live, owner, member_id):
    websocket = connect_live(owner)

    owner.send_request("DELETE", f"/members/{member_id}")

    assert drain_updates(websocket, owner) == [(member_id, 2)]


def test_peer_progress_is_announced_once_per_version(connect_live, owner, relative, member_id):
    owner.link_account(member_id, relative)
    websocket = connect_live(owner)

    for account in (relative, owner, relative, owner):
        account.pull_changes(member_id, since=2)

    assert drain_updates(websocket, owner) == [(member_id, 2)]


def test_sign_out_others_closes_only_their_sockets(api, connect_live, owner):
    other_websocket = connect_live(api.sign_in(owner.destination))
    own_websocket = connect_live(owner)

    owner.send_request("POST", "/auth/sign-out-others")

    assert receive_close_code(other_websocket) == 4401
    assert drain_updates(own_websocket, owner) == []


def test_account_deletion_closes_with_4401(api, connect_live, owner):
    websocket = connect_live(owner)

    api.delete_account(owner)

    assert receive_close_code(websocket) == 4401


def test_lost_listen_connection_closes_with_1012_and_recovers(
    connect_live, owner, member_id, database
):
    websocket = connect_live(owner)

    with database.engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

    assert receive_close_code(websocket) == 1012
    new_websocket = connect_live(owner)
    owner.push_mutations(member_id, build_member_update(name="Mother"))
    assert drain_updates(new_websocket, owner) == [(member_id, 2)]
