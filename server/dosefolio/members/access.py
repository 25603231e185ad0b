"""Loads members with the authorization condition inside the query."""

from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import Path
from sqlalchemy import bindparam, or_, select
from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.members.models import MemberModel

MemberId = Annotated[UUID, Path(alias="memberId")]

# A statement with this condition takes the parameter `user_id`.
IS_ACCESSIBLE = or_(
    MemberModel.owner_user_id == bindparam("user_id"),
    MemberModel.linked_user_id == bindparam("user_id"),
)
SELECT_MEMBERS = (
    select(MemberModel).where(IS_ACCESSIBLE).order_by(MemberModel.created_at, MemberModel.id)
)
SELECT_MEMBER = select(MemberModel).where(IS_ACCESSIBLE, MemberModel.id == bindparam("member_id"))
LOCK_MEMBER = SELECT_MEMBER.with_for_update()


def list_accessible_members(
    session: Session, user_id: UUID, *, for_update: bool = False
) -> Sequence[MemberModel]:
    statement = SELECT_MEMBERS.with_for_update() if for_update else SELECT_MEMBERS
    return session.scalars(statement, {"user_id": user_id}).all()


def find_member(
    session: Session, user_id: UUID, member_id: UUID, *, for_update: bool = False
) -> MemberModel | None:
    statement = LOCK_MEMBER if for_update else SELECT_MEMBER
    return session.scalar(statement, {"user_id": user_id, "member_id": member_id})


def get_member(
    session: Session, user_id: UUID, member_id: UUID, *, for_update: bool = False
) -> MemberModel:
    """Raise the same error for another account's member as for an unknown id."""
    member = find_member(session, user_id, member_id, for_update=for_update)
    if member is None:
        raise create_member_not_found_error()
    return member


def create_member_not_found_error() -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, "memberId matches none of the caller's members.")


def require_owner(member: MemberModel, user_id: UUID) -> None:
    if member.owner_user_id != user_id:
        raise ApiError(ErrorCode.OWNER_ONLY, "The caller is not the member's owner.")
