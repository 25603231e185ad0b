from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.auth_session_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError:
        message = "The access token is invalid or expired."
        raise ApiError(ErrorCode.UNAUTHENTICATED, message) from None
    return AccessClaims(
        user_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
