from typing import Literal
from uuid import UUID

from pydantic import Field

from dosefolio.auth.schemas import TypedCode
from dosefolio.schemas import ApiModel, EpochMilliseconds


class FamilyCode(ApiModel):
    invitation_id: UUID
    code: str = Field(description="Eight letters, as in `KMRT-WXBD`. Returned only once.")
    expires_at: EpochMilliseconds


class Claimant(ApiModel):
    name: str
    is_patient: bool


class MemberInvitation(ApiModel):
    """An open invitation, as its owner sees it."""

    id: UUID
    member_id: UUID
    expires_at: EpochMilliseconds
    claimant: Claimant | None = Field(description="Null until somebody enters the code.")


class InvitationList(ApiModel):
    invitations: list[MemberInvitation]


class ClaimRequest(ApiModel):
    code: TypedCode = Field(description="Case, spaces and dashes are ignored.")
    is_patient: bool = Field(description="Whether the member is the caller.")


class InvitationClaim(ApiModel):
    """An invitation, as its claimant sees it. Approval replaces it with a member."""

    invitation_id: UUID
    member_id: UUID
    owner_name: str
    is_patient: bool
    status: Literal["pending", "declined"]
    expires_at: EpochMilliseconds


class ClaimList(ApiModel):
    claims: list[InvitationClaim]
