from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dosefolio.auth.dependencies import ClientAddress, CurrentCaller
from dosefolio.links import claims, invitations
from dosefolio.links.schemas import (
    ClaimList,
    ClaimRequest,
    FamilyCode,
    InvitationClaim,
    InvitationList,
)
from dosefolio.links.service import remove_link
from dosefolio.members.access import MemberId, get_member, require_owner
from dosefolio.members.schemas import Member
from dosefolio.members.service import serialize_member
from dosefolio.settings import AppSettings

InvitationId = Annotated[UUID, Path(alias="invitationId")]

router = APIRouter()


@router.post("/members/{memberId}/invitations")
def create_invitation(
    member_id: MemberId, caller: CurrentCaller, settings: AppSettings
) -> FamilyCode:
    """Create a single-use family code that replaces the member's previous one."""
    with caller.begin_transaction() as session:
        member = get_member(session, caller.user_id, member_id, for_update=True)
        require_owner(member, caller.user_id)
        return invitations.replace_invitation(session, settings, member)


@router.get("/invitations")
def list_invitations(caller: CurrentCaller) -> InvitationList:
    with caller.begin_transaction(is_snapshot=True) as session:
        return InvitationList(
            invitations=invitations.list_open_invitations(session, caller.user_id)
        )


@router.delete("/invitations/{invitationId}", status_code=204)
def cancel_invitation(invitation_id: InvitationId, caller: CurrentCaller) -> None:
    with caller.begin_transaction() as session:
        invitation = invitations.lock_owned_invitation(session, caller.user_id, invitation_id)
        if invitation is not None:
            invitations.delete_invitation(session, invitation)


@router.post("/invitations/{invitationId}/approve")
def approve_claim(invitation_id: InvitationId, caller: CurrentCaller) -> Member:
    with caller.begin_transaction() as session:
        member = invitations.link_claimant(session, caller.user_id, invitation_id)
        return serialize_member(member, caller.user_id)


@router.post("/invitations/{invitationId}/decline", status_code=204)
def decline_claim(invitation_id: InvitationId, caller: CurrentCaller) -> None:
    with caller.begin_transaction() as session:
        invitations.decline_claimant(session, caller.user_id, invitation_id)


@router.post("/claims")
def claim_invitation(
    body: ClaimRequest, caller: CurrentCaller, settings: AppSettings, client_address: ClientAddress
) -> InvitationClaim:
    """Enter a family code. Nothing of the member is shared until its owner approves."""
    # The attempt is committed first, so that it counts when the claim fails.
    with caller.begin_transaction() as session:
        claims.consume_claim_attempt(session, settings, caller.user_id, client_address)
    with caller.begin_transaction() as session:
        return claims.create_claim(session, settings, caller.user_id, body)


@router.get("/claims")
def list_claims(caller: CurrentCaller) -> ClaimList:
    with caller.begin_transaction(is_snapshot=True) as session:
        return ClaimList(claims=claims.list_unexpired_claims(session, caller.user_id))


@router.delete("/claims/{invitationId}", status_code=204)
def withdraw_claim(invitation_id: InvitationId, caller: CurrentCaller) -> None:
    with caller.begin_transaction() as session:
        claims.delete_claim(session, caller.user_id, invitation_id)


@router.delete("/members/{memberId}/link", status_code=204)
def unlink_member(member_id: MemberId, caller: CurrentCaller) -> None:
    """Either side can unlink. The data stays with the owner, and a linked patient gets a copy."""
    with caller.begin_transaction() as session:
        remove_link(session, get_member(session, caller.user_id, member_id, for_update=True))
