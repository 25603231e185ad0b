"""The side of the person who enters a family code."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dosefolio.auth.rate_limits import HOUR, RateLimit, consume_limits
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.links.family_codes import hash_family_code
from dosefolio.links.invitations import delete_invitation, publish_claim_change
from dosefolio.links.models import InvitationModel
from dosefolio.links.schemas import ClaimRequest, InvitationClaim
from dosefolio.members.limits import check_member_limit
from dosefolio.members.schemas import Relation
from dosefolio.schemas import convert_to_epoch_milliseconds
from dosefolio.settings import Settings
from dosefolio.users.service import lock_user


def consume_claim_attempt(
    session: Session, settings: Settings, user_id: UUID, client_address: str
) -> None:
    limits = [
        RateLimit("claim", str(user_id), settings.claim_attempts_per_user_per_hour, HOUR),
        RateLimit("claim", client_address, settings.claim_attempts_per_address_per_hour, HOUR),
    ]
    consume_limits(session, settings, limits)


def create_claim(
    session: Session, settings: Settings, user_id: UUID, request: ClaimRequest
) -> InvitationClaim:
    """A repeated claim returns the first one unchanged, since the owner may be reviewing it."""
    if lock_user(session, user_id).display_name is None:
        raise ApiError(ErrorCode.DISPLAY_NAME_REQUIRED, "The caller has no displayName.")
    invitation = session.scalar(
        select(InvitationModel)
        .where(
            InvitationModel.code_hash == hash_family_code(settings, request.code),
            InvitationModel.expires_at > func.now(),
            ~InvitationModel.is_declined,
        )
        .with_for_update()
    )
    if invitation is None or invitation.claimant_user_id not in (None, user_id):
        raise ApiError(ErrorCode.FAMILY_CODE_INVALID, "code is unknown, expired or already used.")
    member = invitation.member
    if member.owner_user_id == user_id:
        raise ApiError(ErrorCode.OWN_FAMILY_CODE, "code was created by the caller.")
    if invitation.claimant_user_id is None:
        invitation.claimant_user_id = user_id
        # A patient keeps a copy after unlinking, which must not happen to the owner's own data.
        invitation.is_claimant_patient = request.is_patient and member.relation is not Relation.SELF
        if invitation.is_claimant_patient:
            # Checked now, because unlinking must never be refused.
            check_member_limit(session, settings, user_id, added_count=1)
        publish_claim_change(session, invitation)
    return _serialize_claim(invitation)


def list_unexpired_claims(session: Session, user_id: UUID) -> list[InvitationClaim]:
    invitations = session.scalars(
        select(InvitationModel)
        .where(InvitationModel.claimant_user_id == user_id, InvitationModel.expires_at > func.now())
        .order_by(InvitationModel.expires_at)
    )
    return [_serialize_claim(invitation) for invitation in invitations]


def delete_claim(session: Session, user_id: UUID, invitation_id: UUID) -> None:
    """Delete the whole invitation, because its code is single-use."""
    invitation = session.scalar(
        select(InvitationModel)
        .filter_by(id=invitation_id, claimant_user_id=user_id)
        .with_for_update()
    )
    if invitation is not None:
        delete_invitation(session, invitation)


def _serialize_claim(invitation: InvitationModel) -> InvitationClaim:
    return InvitationClaim(
        invitation_id=invitation.id,
        member_id=invitation.member_id,
        owner_name=invitation.member.owner.display_name or "",
        is_patient=invitation.is_claimant_patient,
        status="declined" if invitation.is_declined else "pending",
        expires_at=convert_to_epoch_milliseconds(invitation.expires_at),
    )
