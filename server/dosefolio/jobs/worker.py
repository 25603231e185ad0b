"""The Celery app: `celery --app dosefolio.jobs.worker worker --beat`."""

import structlog
from celery import Celery
from celery.schedules import crontab
from celery.signals import celeryd_init, setup_logging
from pydantic import RedisDsn

from dosefolio.database import create_session_factory
from dosefolio.jobs import cleanup
from dosefolio.pages.storage import PageStorage
from dosefolio.production.logs import configure_logging
from dosefolio.production.settings import ProductionSettings, load_settings


class WorkerSettings(ProductionSettings):
    redis_url: RedisDsn
    # Separates deployments that share a Redis database.
    redis_key_prefix: str = "dosefolio:"


logger = structlog.stdlib.get_logger(__name__)
settings = load_settings(WorkerSettings)
# Connects on first use, so forked worker processes share no connection.
session_factory = create_session_factory(settings)

app = Celery("dosefolio", broker=str(settings.redis_url))
app.conf.update(
    broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
    worker_enable_remote_control=False,
    # The default scheduler writes a state file, which fixed times of day do not need.
    beat_scheduler="celery.beat:Scheduler",
    beat_schedule={
        "hourly": {"task": "delete_expired_rows", "schedule": crontab(minute=0)},
        "daily": {"task": "delete_orphaned_files", "schedule": crontab(hour=3, minute=30)},
    },
)


# `celeryd_init` precedes Celery's start-up warnings, and `setup_logging` disables its handlers.
@celeryd_init.connect
@setup_logging.connect
def configure_worker_logging(**_arguments: object) -> None:
    configure_logging()


@app.task(name="delete_expired_rows")
def delete_expired_rows() -> None:
    logger.info("expired_rows_deleted", row_counts=cleanup.delete_expired_rows(session_factory))


@app.task(name="delete_orphaned_files")
def delete_orphaned_files() -> None:
    file_count = cleanup.delete_orphaned_files(session_factory, PageStorage(settings))
    logger.info("orphaned_files_deleted", file_count=file_count)
