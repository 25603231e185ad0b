import secrets
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.orm import Session

from dosefolio.auth.access_tokens import ACCESS_TOKEN_LIFETIME, AccessClaims, encode_access_token
from dosefolio.auth.models import AuthSessionModel, RefreshTokenModel
from dosefolio.auth.rate_limits import HOUR, RateLimit, consume_limits
from dosefolio.auth.schemas import TokenPair
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.live.events import publish_session_end
from dosefolio.settings import Settings

SESSION_IDLE_TIMEOUT = timedelta(days=180)

SELECT_ACTIVE_SESSION = select(AuthSessionModel.id).where(
    AuthSessionModel.id == bindparam("auth_session_id"), AuthSessionModel.expires_at > func.now()
)


def start_session(session: Session, settings: Settings, user_id: UUID) -> TokenPair:
    auth_session = AuthSessionModel(
        user_id=user_id, expires_at=datetime.now(UTC) + SESSION_IDLE_TIMEOUT
    )
    session.add(auth_session)
    session.flush()
    return _issue_tokens(session, settings, auth_session)


def require_active_session(session: Session, auth_session_id: UUID) -> None:
    parameters = {"auth_session_id": auth_session_id}
    if session.connection().scalar(SELECT_ACTIVE_SESSION, parameters) is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The session has ended.")


def rotate_tokens(session: Session, settings: Settings, refresh_token: str) -> TokenPair | None:
    """Exchange `refresh_token` for a new pair, or return None if it is not valid.

    The last used token stays valid until a successor is used, since a response can be lost.
    Any older token indicates theft and revokes the session.
    """
    token = session.get(RefreshTokenModel, _hash_token(refresh_token))
    if token is None:
        return None
    auth_session = session.get(AuthSessionModel, token.auth_session_id, with_for_update=True)
    now = datetime.now(UTC)
    if auth_session is None or auth_session.expires_at <= now:
        return None
    if auth_session.last_used_token_hash not in (token.token_hash, token.predecessor_hash):
        revoke_sessions(session, AuthSessionModel.id == auth_session.id)
        return None
    max_count = settings.token_refreshes_per_session_per_hour
    consume_limits(session, settings, [RateLimit("refresh", str(auth_session.id), max_count, HOUR)])
    auth_session.last_used_token_hash = token.token_hash
    auth_session.expires_at = now + SESSION_IDLE_TIMEOUT
    return _issue_tokens(session, settings, auth_session)


def revoke_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    revoked_sessions = session.execute(
        delete(AuthSessionModel)
        .where(condition)
        .returning(AuthSessionModel.user_id, AuthSessionModel.id)
    )
    for user_id, auth_session_id in revoked_sessions.all():
        publish_session_end(session, user_id, auth_session_id)


def _issue_tokens(
    session: Session, settings: Settings, auth_session: AuthSessionModel
) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshTokenModel(
            token_hash=_hash_token(refresh_token),
            auth_session_id=auth_session.id,
            predecessor_hash=auth_session.last_used_token_hash,
        )
    )
    claims = AccessClaims(
        user_id=auth_session.user_id,
        auth_session_id=auth_session.id,
        expires_at=datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    )
    return TokenPair(
        access_token=encode_access_token(settings, claims), refresh_token=refresh_token
    )


def _hash_token(token: str) -> bytes:
    return sha256(token.encode()).digest()
