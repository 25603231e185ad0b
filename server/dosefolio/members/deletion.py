"""Deletes members. Each function returns the page file ids to clean up after the commit."""

from uuid import UUID

from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.links.service import remove_link
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import (
    create_member_not_found_error,
    find_member,
    list_accessible_members,
    require_owner,
)
from dosefolio.members.limits import check_removal_limit
from dosefolio.members.models import MemberModel, MemberRemovalModel
from dosefolio.members.service import is_only_self_member
from dosefolio.pages.cleanup import list_file_ids
from dosefolio.settings import Settings
from dosefolio.users.service import lock_user


def delete_owned_member(
    session: Session, settings: Settings, user_id: UUID, member_id: UUID
) -> list[UUID]:
    lock_user(session, user_id)
    member = find_member(session, user_id, member_id, for_update=True)
    if member is None:
        if session.get(MemberModel, member_id) is not None:
            raise create_member_not_found_error()
        # The removal also stops a delayed request from creating the member afterwards.
        if session.get(MemberRemovalModel, (user_id, member_id)) is None:
            check_removal_limit(session, settings, user_id)
            session.add(MemberRemovalModel(user_id=user_id, member_id=member_id))
        return []
    require_owner(member, user_id)
    if is_only_self_member(session, member):
        message = "The caller's own member is deleted only with the account."
        raise ApiError(ErrorCode.OWN_MEMBER_REQUIRED, message)
    return _delete_member(session, member)


def remove_all_members(session: Session, user_id: UUID) -> list[UUID]:
    """Delete the members that the user owns, and unlink the user from the others."""
    file_ids = []
    for member in list_accessible_members(session, user_id, for_update=True):
        if member.owner_user_id == user_id:
            file_ids += _delete_member(session, member)
        else:
            remove_link(session, member, should_copy_for_patient=False)
    return file_ids


def _delete_member(session: Session, member: MemberModel) -> list[UUID]:
    remove_link(session, member)
    file_ids = list_file_ids(session, member.id)
    member.increment_version()
    publish_member_change(session, member)
    session.add(MemberRemovalModel(user_id=member.owner_user_id, member_id=member.id))
    session.delete(member)
    return file_ids
