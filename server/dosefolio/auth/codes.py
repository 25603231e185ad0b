"""Six-digit codes that prove control of an e-mail address or a phone number."""

import asyncio
import secrets
from dataclasses import dataclass
from datetime import timedelta

import structlog
from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from fastapi.concurrency import run_in_threadpool
from phonenumbers import normalize_digits_only
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.auth.models import SignInCodeModel
from dosefolio.auth.rate_limits import (
    DAY,
    HOUR,
    MINUTE,
    RateLimit,
    check_limit,
    consume_limits,
    record_event,
)
from dosefolio.auth.senders import CodeDeliveryError, CodeSender
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5
# Below the app's request timeout of 10 s, so that the app receives the error.
DELIVERY_TIMEOUT_SECONDS = 8

logger = structlog.stdlib.get_logger(__name__)
# 7 MiB per hash instead of the default 64 MiB bounds memory when every worker thread is hashing.
code_hasher = PasswordHasher(time_cost=5, memory_cost=7 * 1024, parallelism=1)


@dataclass(frozen=True)
class CodeService:
    """Runs its own transactions, because a failed attempt must be committed too."""

    session_factory: sessionmaker[Session]
    settings: Settings
    client_address: str

    async def issue_code(self, sender: CodeSender, destination: str) -> None:
        await run_in_threadpool(self._consume_request_limits, destination)
        code = f"{secrets.randbelow(1_000_000):06}"
        try:
            await asyncio.wait_for(sender.send_code(destination, code), DELIVERY_TIMEOUT_SECONDS)
        except (CodeDeliveryError, TimeoutError) as error:
            logger.error("code_delivery_failed", cause=repr(error))
            raise ApiError(ErrorCode.DELIVERY_FAILED, "The code could not be sent.") from error
        # Stored after delivery, so that a failed resend leaves the previous code valid.
        await run_in_threadpool(self._store_code, destination, code)

    def consume_code(self, destination: str, typed_code: str) -> None:
        """Delete the code of `destination` if it equals `typed_code`, and raise otherwise."""
        settings = self.settings
        max_attempts = settings.code_attempts_per_address_per_hour
        attempt_limit = RateLimit("code_attempt", self.client_address, max_attempts, HOUR)
        with self.session_factory.begin() as session:
            consume_limits(session, settings, [attempt_limit])

        failure_limit = self._build_failure_limit(destination)
        with self.session_factory.begin() as session:
            check_limit(session, settings, failure_limit)
            stored_code = _lock_unexpired_code(session, destination)
            if stored_code.failure_count < MAX_CODE_ATTEMPTS:
                if _is_code_correct(stored_code, typed_code):
                    session.delete(stored_code)
                    return
                stored_code.failure_count += 1
                record_event(session, settings, failure_limit)

        if stored_code.failure_count < MAX_CODE_ATTEMPTS:
            raise ApiError(ErrorCode.CODE_WRONG, "code does not match.")
        raise ApiError(ErrorCode.CODE_EXHAUSTED, f"The code reached {MAX_CODE_ATTEMPTS=}.")

    def _build_failure_limit(self, destination: str) -> RateLimit:
        max_failures = self.settings.code_failures_per_destination_per_day
        return RateLimit(
            "code_failure", destination, max_failures, DAY, ErrorCode.TOO_MANY_FAILURES
        )

    def _consume_request_limits(self, destination: str) -> None:
        settings = self.settings
        limits = [
            RateLimit("code_request", subject, max_count, window)
            for subject, max_count, window in (
                (destination, settings.code_requests_per_destination_per_minute, MINUTE),
                (destination, settings.code_requests_per_destination_per_hour, HOUR),
                (self.client_address, settings.code_requests_per_address_per_hour, HOUR),
            )
        ]
        with self.session_factory.begin() as session:
            check_limit(session, settings, self._build_failure_limit(destination))
            consume_limits(session, settings, limits)

    def _store_code(self, destination: str, code: str) -> None:
        values = {
            "code_hash": code_hasher.hash(code),
            "failure_count": 0,
            "expires_at": func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        }
        with self.session_factory.begin() as session:
            session.execute(
                insert(SignInCodeModel)
                .values(destination=destination, **values)
                .on_conflict_do_update(index_elements=[SignInCodeModel.destination], set_=values)
            )


def _lock_unexpired_code(session: Session, destination: str) -> SignInCodeModel:
    stored_code = session.scalar(
        select(SignInCodeModel)
        .where(SignInCodeModel.destination == destination, SignInCodeModel.expires_at > func.now())
        .with_for_update()
    )
    if stored_code is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "destination has no unexpired, unused code.")
    return stored_code


def _is_code_correct(stored_code: SignInCodeModel, typed_code: str) -> bool:
    try:
        return code_hasher.verify(stored_code.code_hash, normalize_digits_only(typed_code))
    except VerifyMismatchError:
        return False
