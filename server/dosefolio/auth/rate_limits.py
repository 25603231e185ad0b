from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import BigInteger, func, insert, literal, select
from sqlalchemy.orm import Session

from dosefolio.auth.models import RateLimitEventModel
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.hashing import compute_keyed_hash
from dosefolio.settings import Settings

MINUTE = timedelta(minutes=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` events of kind `event_name` for one `subject` in a rolling `window`."""

    event_name: str
    subject: str
    max_count: int
    window: timedelta
    error_code: ErrorCode = ErrorCode.RATE_LIMITED


def normalize_client_address(host: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one subscriber controls."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def check_limit(session: Session, settings: Settings, limit: RateLimit) -> None:
    """Raise if `limit` is reached. Other checks of it wait until the transaction ends."""
    key = _compute_key(settings, limit)
    lock_id = int.from_bytes(key[:8], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))
    event_count = session.execute(
        select(func.count()).where(
            RateLimitEventModel.key == key, RateLimitEventModel.expires_at > func.now()
        )
    ).scalar_one()
    if event_count >= limit.max_count:
        message = (
            f"{limit.event_name} reached max_count={limit.max_count} in window={limit.window}."
        )
        raise ApiError(limit.error_code, message)


def record_event(session: Session, settings: Settings, limit: RateLimit) -> None:
    session.execute(
        insert(RateLimitEventModel).values(
            key=_compute_key(settings, limit), expires_at=func.now() + limit.window
        )
    )


def consume_limits(session: Session, settings: Settings, limits: list[RateLimit]) -> None:
    for limit in limits:
        check_limit(session, settings, limit)
        record_event(session, settings, limit)


def _compute_key(settings: Settings, limit: RateLimit) -> bytes:
    return compute_keyed_hash(settings, f"{limit.event_name}/{limit.window}", limit.subject)
