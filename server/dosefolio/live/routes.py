import asyncio
from contextlib import suppress
from datetime import UTC, datetime

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError

from dosefolio.auth.access_tokens import AccessClaims, decode_access_token
from dosefolio.auth.dependencies import Caller
from dosefolio.database import SessionFactory
from dosefolio.errors import ApiError
from dosefolio.live.broker import EventBroker
from dosefolio.live.events import MemberChange
from dosefolio.live.schemas import LiveAuthentication, LiveUpdate
from dosefolio.members.access import list_accessible_members
from dosefolio.settings import AppSettings, Settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHENTICATED = 4401

router = APIRouter()


@router.websocket("/live")
async def stream_updates(
    websocket: WebSocket, settings: AppSettings, session_factory: SessionFactory
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        claims = await _receive_claims(websocket, settings)
        if claims is None:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED)
            return
        caller = Caller(claims.user_id, claims.auth_session_id, session_factory)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(_serve_caller, websocket, caller, claims.expires_at)
            await _wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()


async def _receive_claims(websocket: WebSocket, settings: Settings) -> AccessClaims | None:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
        return decode_access_token(settings, authentication.access_token)
    except (TimeoutError, ValidationError, ApiError):
        return None


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _serve_caller(websocket: WebSocket, caller: Caller, expires_at: datetime) -> None:
    with suppress(WebSocketDisconnect):
        try:
            with anyio.fail_after((expires_at - datetime.now(UTC)).total_seconds()):
                close_code = await _forward_updates(websocket, caller)
        except (TimeoutError, ApiError):
            close_code = CLOSE_CODE_UNAUTHENTICATED
        await websocket.close(close_code)


async def _forward_updates(websocket: WebSocket, caller: Caller) -> int:
    """Send updates until the connection must end, and return its close code."""
    broker: EventBroker = websocket.app.state.event_broker
    async with broker.subscribe_user(caller.user_id) as queue:
        # Read after subscribing, so that no change or revocation falls between the two.
        for update in await run_in_threadpool(_list_current_versions, caller):
            await websocket.send_text(update.model_dump_json())
        while (event := await queue.get()) is not None:
            if isinstance(event, MemberChange):
                await websocket.send_text(event.update.model_dump_json())
            elif event.auth_session_id == caller.auth_session_id:
                return CLOSE_CODE_UNAUTHENTICATED
    return status.WS_1012_SERVICE_RESTART


def _list_current_versions(caller: Caller) -> list[LiveUpdate]:
    with caller.begin_transaction() as session:
        members = list_accessible_members(session, caller.user_id)
        return [LiveUpdate(member_id=member.id, version=member.version) for member in members]
