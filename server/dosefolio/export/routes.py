from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

router = APIRouter()


@router.get(
    "/members/{memberId}/export",
    response_class=Response,
    responses={
        200: {"content": {"application/zip": {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def export_member(member_id: Annotated[UUID, Path(alias="memberId")]) -> Response:
    raise NotImplementedError
