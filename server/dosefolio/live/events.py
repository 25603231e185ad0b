"""Events between server processes. PostgreSQL delivers them when the transaction commits."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from dosefolio.live.schemas import LiveUpdate
from dosefolio.members.models import MemberModel

CHANNEL = "live_events"
NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class MemberChange(BaseModel):
    user_ids: list[UUID]
    update: LiveUpdate


class SessionEnd(BaseModel):
    user_ids: list[UUID]
    auth_session_id: UUID


LiveEvent = MemberChange | SessionEnd


def publish_member_change(
    session: Session, member: MemberModel, user_ids: list[UUID] | None = None
) -> None:
    """`user_ids` defaults to the users with access to `member`."""
    update = LiveUpdate(member_id=member.id, version=member.version)
    _publish_event(
        session, MemberChange(user_ids=user_ids or member.list_user_ids(), update=update)
    )


def publish_session_end(session: Session, user_id: UUID, auth_session_id: UUID) -> None:
    _publish_event(session, SessionEnd(user_ids=[user_id], auth_session_id=auth_session_id))


def _publish_event(session: Session, event: LiveEvent) -> None:
    session.connection().execute(NOTIFY, {"payload": event.model_dump_json()})
