"""Gives a second account access to a member, and ends that access."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from dosefolio.links.patient_copy import create_patient_copy
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import find_member
from dosefolio.members.models import MemberModel, MemberRemovalModel
from dosefolio.members.schemas import LinkStatus
from dosefolio.users.models import UserModel


def add_link(session: Session, member: MemberModel, user: UserModel, *, is_patient: bool) -> None:
    """Link `user` to the locked `member`."""
    member.link_status = LinkStatus.LINKED
    member.linked_user = user
    member.is_linked_user_patient = is_patient
    member.increment_version()
    session.execute(delete(MemberRemovalModel).filter_by(user_id=user.id, member_id=member.id))
    publish_member_change(session, member, [member.owner_user_id, user.id])


def remove_link(
    session: Session, member: MemberModel, *, should_copy_for_patient: bool = True
) -> None:
    """Unlink the locked `member`, if it is linked. A linked patient receives a complete copy."""
    linked_user_id = member.linked_user_id
    if linked_user_id is None:
        return
    removal = MemberRemovalModel(user_id=linked_user_id, member_id=member.id)
    if member.is_linked_user_patient and should_copy_for_patient:
        removal.replaced_by_member_id = create_patient_copy(session, member, linked_user_id).id
    session.add(removal)

    member.link_status = LinkStatus.UNLINKED
    member.linked_user = None
    member.is_linked_user_patient = False
    member.owner_synced_version = member.linked_user_synced_version = 0
    member.owner_synced_at = member.linked_user_synced_at = None
    member.increment_version()
    publish_member_change(session, member, [member.owner_user_id, linked_user_id])


def record_sync_progress(session: Session, user_id: UUID, member_id: UUID, version: int) -> None:
    member = find_member(session, user_id, member_id, for_update=True)
    if member is None or member.linked_user_id is None:
        return
    if user_id == member.owner_user_id:
        peer_user_id, previous_version = member.linked_user_id, member.owner_synced_version
        member.owner_synced_version = max(previous_version, version)
        member.owner_synced_at = datetime.now(UTC)
    else:
        peer_user_id, previous_version = member.owner_user_id, member.linked_user_synced_version
        member.linked_user_synced_version = max(previous_version, version)
        member.linked_user_synced_at = datetime.now(UTC)
    # An event makes the peer pull, so publishing one for every pull would never end.
    if version > previous_version:
        publish_member_change(session, member, [peer_user_id])
