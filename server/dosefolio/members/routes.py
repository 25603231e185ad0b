from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dosefolio.members.schemas import Member, MemberList, MemberProfile

router = APIRouter()


@router.get("/members")
def list_members() -> MemberList:
    raise NotImplementedError


@router.put("/members/{memberId}")
def create_member(
    member_id: Annotated[UUID, Path(alias="memberId")], body: MemberProfile
) -> Member:
    raise NotImplementedError


@router.delete("/members/{memberId}", status_code=204)
def delete_member(member_id: Annotated[UUID, Path(alias="memberId")]) -> None:
    raise NotImplementedError
