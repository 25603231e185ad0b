from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.auth.access_tokens import decode_access_token
from dosefolio.auth.codes import CodeService
from dosefolio.auth.rate_limits import normalize_client_address
from dosefolio.auth.schemas import Channel
from dosefolio.auth.senders import CodeSender
from dosefolio.auth.sessions import require_active_session
from dosefolio.database import SessionFactory
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.settings import AppSettings

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Caller:
    """The bearer of a valid access token.

    Revocation is checked in `begin_transaction`, so that a request needs only one connection.
    """

    user_id: UUID
    auth_session_id: UUID
    session_factory: sessionmaker[Session]

    @contextmanager
    def begin_transaction(self, *, is_snapshot: bool = False) -> Iterator[Session]:
        """Commit on exit. With `is_snapshot`, all reads see the same state of the database."""
        with self.session_factory.begin() as session:
            if is_snapshot:
                session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            require_active_session(session, self.auth_session_id)
            yield session


async def get_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    settings: AppSettings,
    session_factory: SessionFactory,
) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token.")
    claims = decode_access_token(settings, credentials.credentials)
    return Caller(claims.user_id, claims.auth_session_id, session_factory)


async def get_client_address(request: Request) -> str:
    return normalize_client_address(request.client.host) if request.client else "unknown"


CurrentCaller = Annotated[Caller, Depends(get_caller)]
ClientAddress = Annotated[str, Depends(get_client_address)]


async def get_code_service(
    session_factory: SessionFactory, settings: AppSettings, client_address: ClientAddress
) -> CodeService:
    return CodeService(session_factory, settings, client_address)


async def get_code_senders(request: Request) -> dict[Channel, CodeSender | None]:
    code_senders: dict[Channel, CodeSender | None] = request.app.state.code_senders
    return code_senders


RequestCodeService = Annotated[CodeService, Depends(get_code_service)]
CodeSenders = Annotated[dict[Channel, CodeSender | None], Depends(get_code_senders)]
