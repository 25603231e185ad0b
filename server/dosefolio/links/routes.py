from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dosefolio.links.schemas import (
    ClaimList,
    ClaimRequest,
    FamilyCode,
    InvitationClaim,
    InvitationList,
)
from dosefolio.members.schemas import Member

router = APIRouter()


@router.post("/members/{memberId}/invitations")
def create_invitation(member_id: Annotated[UUID, Path(alias="memberId")]) -> FamilyCode:
    raise NotImplementedError


@router.get("/invitations")
def list_invitations() -> InvitationList:
    raise NotImplementedError


@router.delete("/invitations/{invitationId}", status_code=204)
def cancel_invitation(invitation_id: Annotated[UUID, Path(alias="invitationId")]) -> None:
    raise NotImplementedError


@router.post("/invitations/{invitationId}/approve")
def approve_claim(invitation_id: Annotated[UUID, Path(alias="invitationId")]) -> Member:
    raise NotImplementedError


@router.post("/invitations/{invitationId}/decline", status_code=204)
def decline_claim(invitation_id: Annotated[UUID, Path(alias="invitationId")]) -> None:
    raise NotImplementedError


@router.post("/claims")
def claim_invitation(body: ClaimRequest) -> InvitationClaim:
    raise NotImplementedError


@router.get("/claims")
def list_claims() -> ClaimList:
    raise NotImplementedError


@router.delete("/claims/{invitationId}", status_code=204)
def withdraw_claim(invitation_id: Annotated[UUID, Path(alias="invitationId")]) -> None:
    raise NotImplementedError


@router.delete("/members/{memberId}/link", status_code=204)
def unlink_member(member_id: Annotated[UUID, Path(alias="memberId")]) -> None:
    raise NotImplementedError
