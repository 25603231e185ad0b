import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import psycopg
import structlog
from psycopg.conninfo import make_conninfo
from pydantic import TypeAdapter

from dosefolio.database import CONNECTION_OPTIONS, convert_to_libpq_url
from dosefolio.live.events import CHANNEL, LiveEvent

RECONNECT_DELAY_SECONDS = 1

# None means that the database connection was lost, and events with it.
EventQueue = asyncio.Queue[LiveEvent | None]

logger = structlog.stdlib.get_logger(__name__)
event_adapter = TypeAdapter[LiveEvent](LiveEvent)


class EventBroker:
    """Fans events out from the process's one LISTEN connection to its WebSockets."""

    def __init__(self, database_url: str) -> None:
        self._conninfo = make_conninfo(convert_to_libpq_url(database_url), **CONNECTION_OPTIONS)
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @asynccontextmanager
    async def subscribe_user(self, user_id: UUID) -> AsyncIterator[EventQueue]:
        await self._is_listening.wait()
        queue = EventQueue()
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._dispatch_events()
            except psycopg.Error as error:
                logger.warning("listen_connection_failed", error_type=type(error).__name__)
            self._is_listening.clear()
            for queues in self._queues_by_user_id.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _dispatch_events(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo, autocommit=True
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening.set()
            async for notification in connection.notifies():
                event = event_adapter.validate_json(notification.payload)
                for user_id in event.user_ids:
                    for queue in self._queues_by_user_id.get(user_id, ()):
                        queue.put_nowait(event)
