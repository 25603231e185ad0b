from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from dosefolio.sync.schemas import ChangesPage, MutationBatch, PushResult

router = APIRouter()


@router.put("/members/{memberId}/changes")
def push_changes(
    member_id: Annotated[UUID, Path(alias="memberId")], body: MutationBatch
) -> PushResult:
    raise NotImplementedError


@router.get("/members/{memberId}/changes")
def pull_changes(member_id: Annotated[UUID, Path(alias="memberId")], since: int) -> ChangesPage:
    raise NotImplementedError
