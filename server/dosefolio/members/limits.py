"""Bounds the members of one account. The caller holds the user's lock."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.members.models import MemberModel, MemberRemovalModel
from dosefolio.settings import Settings


def check_member_limit(
    session: Session, settings: Settings, user_id: UUID, *, added_count: int
) -> None:
    """Raise if the account's members plus `added_count` exceed the limit."""
    statement = select(func.count()).where(MemberModel.owner_user_id == user_id)
    max_count = settings.max_members_per_account
    if session.execute(statement).scalar_one() + added_count > max_count:
        message = f"The account reached MAX_MEMBERS_PER_ACCOUNT={max_count}."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)


def check_removal_limit(session: Session, settings: Settings, user_id: UUID) -> None:
    """Call it before storing a new member id. An existing member can always be deleted."""
    statement = select(func.count()).where(MemberRemovalModel.user_id == user_id)
    max_count = settings.max_member_removals_per_account
    if session.execute(statement).scalar_one() >= max_count:
        message = f"The account reached MAX_MEMBER_REMOVALS_PER_ACCOUNT={max_count}."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
