"""The owner's side of an invitation."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.links.family_codes import generate_family_code, hash_family_code
from dosefolio.links.models import InvitationModel
from dosefolio.links.schemas import Claimant, FamilyCode, MemberInvitation
from dosefolio.links.service import add_link
from dosefolio.live.events import publish_member_change
from dosefolio.members.models import MemberModel
from dosefolio.schemas import convert_to_epoch_milliseconds
from dosefolio.settings import Settings
from dosefolio.users.models import UserModel

INVITATION_LIFETIME = timedelta(hours=24)


def replace_invitation(session: Session, settings: Settings, member: MemberModel) -> FamilyCode:
    """Create a family code for the locked `member`, and cancel its previous one."""
    if member.linked_user_id is not None:
        raise ApiError(ErrorCode.ALREADY_LINKED, "The member is already linked to an account.")
    previous_invitation = session.scalar(
        select(InvitationModel).filter_by(member_id=member.id).with_for_update()
    )
    if previous_invitation is not None:
        delete_invitation(session, previous_invitation)
        session.flush()
    code = generate_family_code()
    invitation = InvitationModel(
        member=member,
        code_hash=hash_family_code(settings, code),
        expires_at=datetime.now(UTC) + INVITATION_LIFETIME,
    )
    session.add(invitation)
    session.flush()
    expires_at = convert_to_epoch_milliseconds(invitation.expires_at)
    return FamilyCode(invitation_id=invitation.id, code=code, expires_at=expires_at)


def list_open_invitations(session: Session, owner_user_id: UUID) -> list[MemberInvitation]:
    invitations = session.scalars(
        select(InvitationModel)
        .join(InvitationModel.member)
        .where(
            MemberModel.owner_user_id == owner_user_id,
            InvitationModel.expires_at > func.now(),
            ~InvitationModel.is_declined,
        )
        .order_by(InvitationModel.expires_at)
    )
    return [_serialize_invitation(invitation) for invitation in invitations]


def lock_owned_invitation(
    session: Session, owner_user_id: UUID, invitation_id: UUID
) -> InvitationModel | None:
    # The member is locked before the invitation, in the same order as when a member is deleted.
    member = session.scalar(
        select(MemberModel)
        .join(InvitationModel)
        .where(InvitationModel.id == invitation_id, MemberModel.owner_user_id == owner_user_id)
        .with_for_update(of=MemberModel)
    )
    return session.get(InvitationModel, invitation_id, with_for_update=True) if member else None


def link_claimant(session: Session, owner_user_id: UUID, invitation_id: UUID) -> MemberModel:
    invitation, claimant = _lock_pending_claim(session, owner_user_id, invitation_id)
    member = invitation.member
    add_link(session, member, claimant, is_patient=invitation.is_claimant_patient)
    session.delete(invitation)
    return member


def decline_claimant(session: Session, owner_user_id: UUID, invitation_id: UUID) -> None:
    invitation, _ = _lock_pending_claim(session, owner_user_id, invitation_id)
    invitation.is_declined = True
    publish_claim_change(session, invitation)


def delete_invitation(session: Session, invitation: InvitationModel) -> None:
    publish_claim_change(session, invitation)
    session.delete(invitation)


def publish_claim_change(session: Session, invitation: InvitationModel) -> None:
    if invitation.claimant_user_id is not None:
        member = invitation.member
        publish_member_change(session, member, [member.owner_user_id, invitation.claimant_user_id])


def _lock_pending_claim(
    session: Session, owner_user_id: UUID, invitation_id: UUID
) -> tuple[InvitationModel, UserModel]:
    invitation = lock_owned_invitation(session, owner_user_id, invitation_id)
    if (
        invitation is None
        or invitation.claimant is None
        or invitation.is_declined
        or invitation.expires_at <= datetime.now(UTC)
    ):
        raise ApiError(ErrorCode.NOT_FOUND, "invitationId matches no pending claim.")
    return invitation, invitation.claimant


def _serialize_invitation(invitation: InvitationModel) -> MemberInvitation:
    claimant = None
    if invitation.claimant is not None:
        name = invitation.claimant.display_name or ""
        claimant = Claimant(name=name, is_patient=invitation.is_claimant_patient)
    return MemberInvitation(
        id=invitation.id,
        member_id=invitation.member_id,
        expires_at=convert_to_epoch_milliseconds(invitation.expires_at),
        claimant=claimant,
    )
