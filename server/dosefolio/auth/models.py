from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from dosefolio.database import Base
from dosefolio.users.models import UserModel


class SignInCodeModel(Base):
    """The latest code sent to a destination."""

    __tablename__ = "sign_in_codes"

    destination: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSessionModel(Base):
    """One signed-in phone. Deleting the row revokes all of its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(UserModel.id, ondelete="CASCADE"), index=True)
    last_used_token_hash: Mapped[bytes | None]
    expires_at: Mapped[datetime]


class RefreshTokenModel(Base):
    """Superseded tokens are kept for the life of the session, so that their reuse is detected."""

    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey(AuthSessionModel.id, ondelete="CASCADE"), index=True
    )
    predecessor_hash: Mapped[bytes | None]


class RateLimitEventModel(Base):
    """An event that counts against the limit identified by `key` until `expires_at`."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    key: Mapped[bytes]
    expires_at: Mapped[datetime]
