from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import get_member
from dosefolio.members.limits import check_member_limit, check_removal_limit
from dosefolio.members.models import MemberModel, MemberRemovalModel
from dosefolio.members.schemas import Member, MemberLink, MemberProfile, MemberRemoval, Relation
from dosefolio.schemas import convert_to_epoch_milliseconds
from dosefolio.settings import Settings
from dosefolio.users.service import lock_user


def serialize_member(member: MemberModel, viewer_user_id: UUID) -> Member:
    return Member(
        **{name: getattr(member, name) for name in MemberProfile.model_fields},
        id=member.id,
        owner_user_id=member.owner_user_id,
        link_status=member.link_status,
        link=_serialize_link(member, viewer_user_id),
        version=member.version,
        created_at=convert_to_epoch_milliseconds(member.created_at),
    )


def list_removals(session: Session, user_id: UUID) -> list[MemberRemoval]:
    removals = session.scalars(select(MemberRemovalModel).filter_by(user_id=user_id))
    return [MemberRemoval.model_validate(removal) for removal in removals]


def get_or_create_member(
    session: Session, settings: Settings, user_id: UUID, member_id: UUID, profile: MemberProfile
) -> MemberModel:
    lock_user(session, user_id)
    member = session.scalar(
        insert(MemberModel)
        .values(id=member_id, owner_user_id=user_id, **dict(profile))
        .on_conflict_do_nothing()
        .returning(MemberModel)
    )
    if member is None:
        return get_member(session, user_id, member_id)
    # Checked after the insert, which waits for a concurrent deletion of the same id to commit.
    if session.get(MemberRemovalModel, (user_id, member_id)) is not None:
        raise ApiError(ErrorCode.MEMBER_DELETED, "memberId belongs to a deleted member.")
    check_member_limit(session, settings, user_id, added_count=0)
    check_removal_limit(session, settings, user_id)
    publish_member_change(session, member)
    return member


def is_only_self_member(session: Session, member: MemberModel) -> bool:
    """An account has a second member of relation `self` after it receives a patient's copy."""
    self_member_ids = session.scalars(
        select(MemberModel.id).filter_by(owner_user_id=member.owner_user_id, relation=Relation.SELF)
    )
    return list(self_member_ids) == [member.id]


def _serialize_link(member: MemberModel, viewer_user_id: UUID) -> MemberLink | None:
    if member.linked_user is None:
        return None
    if viewer_user_id == member.owner_user_id:
        synced_version, synced_at = member.linked_user_synced_version, member.linked_user_synced_at
    else:
        synced_version, synced_at = member.owner_synced_version, member.owner_synced_at
    return MemberLink(
        owner_name=member.owner.display_name or "",
        linked_user_id=member.linked_user.id,
        linked_user_name=member.linked_user.display_name or "",
        is_linked_user_patient=member.is_linked_user_patient,
        peer_synced_version=synced_version,
        peer_synced_at=convert_to_epoch_milliseconds(synced_at) if synced_at else None,
    )
