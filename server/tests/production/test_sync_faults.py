import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import replace
from functools import partial

import httpx2
import pytest
from sqlalchemy import text

from tests.account import read_error
from tests.concurrency import run_concurrently, wait_until
from tests.database import terminate_connections
from tests.factories import build_create, build_dose_event, build_member_update, build_stock_entry

SELECT_BLOCKED_PID = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def batch(owner, rows):
    medicine = rows["medicines"]
    return [
        build_create("doseEvents", build_dose_event(medicine, actedByUserId=owner.user_id)),
        build_create("stockEntries", build_stock_entry(medicine)),
    ]


@pytest.fixture
def pause_push(database, member_id, batch):
    """Block a push between its two inserts. Yields the future response and the backend's pid."""

    @contextmanager
    def pause_push_of(account):
        with ThreadPoolExecutor() as executor, database.engine.begin() as connection:
            connection.execute(text("LOCK TABLE stock_entries IN SHARE MODE"))
            future = executor.submit(account.send_push, member_id, *batch)
            yield future, wait_until(lambda: connection.scalar(SELECT_BLOCKED_PID))

    return pause_push_of


@pytest.fixture(scope="module")
def second_api(run_server):
    with run_server() as api:
        yield api


def assert_resend_completes_the_data(owner, member_id, rows, batch):
    expected = {entity_type: [row] for entity_type, row in rows.items()}
    assert owner.pull_changes(member_id)["rows"] == expected

    assert owner.push_mutations(member_id, *batch) == ["applied", "applied"]

    for mutation in batch:
        expected[mutation["entityType"]].append(mutation["row"])
    assert owner.pull_changes(member_id)["rows"] == expected


def test_server_killed_during_a_push_loses_nothing(
    run_server, pause_push, owner, member_id, rows, batch
):
    with run_server() as killed_api:
        account = replace(owner, client=killed_api.client)
        account.push_mutations(member_id, build_member_update(name="Acknowledged"))
        with pause_push(account) as (future, _):
            killed_api.process.send_sigkill()

    assert isinstance(future.exception(), httpx2.TransportError)
    assert owner.pull_changes(member_id)["member"]["name"] == "Acknowledged"
    assert_resend_completes_the_data(owner, member_id, rows, batch)


def test_database_connection_dropped_during_a_push_loses_nothing(
    pause_push, database_url, owner, member_id, rows, batch
):
    with pause_push(owner) as (future, backend_pid):
        terminate_connections(database_url, backend_pid)

    assert read_error(future.result()) == (500, "internal_error")
    assert_resend_completes_the_data(owner, member_id, rows, batch)


def test_idle_database_connections_dropped_fail_no_request(
    database_url, owner, member_id, rows, batch
):
    terminate_connections(database_url)

    assert_resend_completes_the_data(owner, member_id, rows, batch)


def test_two_processes_apply_each_concurrent_mutation_once(second_api, owner, member_id, rows):
    doses = [build_dose_event(rows["medicines"], actedByUserId=owner.user_id) for _ in range(10)]

    run_concurrently(
        [
            partial(account.push_mutations, member_id, build_create("doseEvents", dose))
            for dose in doses
            for account in (owner, replace(owner, client=second_api.client))
        ]
    )

    page = owner.pull_changes(member_id, since=8)
    pulled_ids = [dose["id"] for dose in page["rows"]["doseEvents"]]
    assert sorted(pulled_ids) == sorted(dose["id"] for dose in doses)
    assert page["version"] == 18


def test_two_processes_store_a_concurrent_upload_once(
    second_api, owner, member_id, rows, page_directory
):
    accounts = [owner, replace(owner, client=second_api.client)] * 2

    storage_keys = run_concurrently(
        [partial(account.upload_page, member_id, rows["recordPages"]) for account in accounts]
    )

    assert len(set(storage_keys)) == len(list(page_directory.iterdir())) == 1


def test_two_processes_share_live_updates(second_api, owner, member_id):
    with second_api.connect_live(owner) as websocket:
        owner.push_mutations(member_id, build_member_update(name="Mother"))

        assert {"memberId": member_id, "version": 2} in map(json.loads, websocket)
