"""Sends jobs through the Redis server at REDIS_URL to a real Celery worker."""

import os
from datetime import timedelta
from importlib import import_module
from unittest.mock import patch

import pytest
from redis import Redis

from tests.factories import generate_id
from tests.processes import build_environment, run_python_module

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379")


@pytest.fixture(scope="module")
def environment(database_url, tmp_path_factory):
    prefix = f"dosefolio-test-{generate_id()}:"
    with Redis.from_url(REDIS_URL) as redis:
        # Fails at once without Redis, where the worker would keep retrying.
        redis.ping()
        variables = build_environment(database_url, tmp_path_factory.mktemp("pages"))
        yield variables | {"REDIS_URL": REDIS_URL, "REDIS_KEY_PREFIX": prefix}
        for key in redis.scan_iter(f"{prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="module")
def worker(environment):
    arguments = ["celery", "--quiet", "--app", "dosefolio.jobs.worker", "worker", "--concurrency=1"]
    with run_python_module(arguments, environment) as process:
        yield process


@pytest.fixture(scope="module")
def send_scheduled_task(environment):
    # The module reads its settings on import.
    with patch.dict(os.environ, environment):
        app = import_module("dosefolio.jobs.worker").app
    return lambda entry_name: app.send_task(app.conf.beat_schedule[entry_name]["task"])


def test_hourly_job_deletes_an_expired_code(worker, send_scheduled_task, api, database):
    api.request_code("user@example.com")
    database.advance_time(timedelta(minutes=10))

    send_scheduled_task("hourly")

    worker.wait_for_log_entry(event="expired_rows_deleted")
    assert database.list_nonempty_tables() == ["rate_limit_events"]


def test_daily_job_searches_for_orphaned_files(worker, send_scheduled_task):
    send_scheduled_task("daily")

    assert worker.wait_for_log_entry(event="orphaned_files_deleted")["file_count"] == 0
