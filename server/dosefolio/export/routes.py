from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from dosefolio.auth.dependencies import CurrentCaller
from dosefolio.export.archive import stream_archive
from dosefolio.members.access import MemberId, get_member
from dosefolio.pages.storage import AppPageStorage
from dosefolio.schemas import BINARY_SCHEMA

router = APIRouter()


@router.get(
    "/members/{memberId}/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {"schema": BINARY_SCHEMA}}}},
)
def export_member(
    member_id: MemberId, caller: CurrentCaller, storage: AppPageStorage
) -> StreamingResponse:
    """Stream a ZIP archive of the member's pages and of CSV files with all other data."""
    with caller.begin_transaction(is_snapshot=True) as session:
        chunks = stream_archive(session, storage, get_member(session, caller.user_id, member_id))
    return StreamingResponse(
        chunks,
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="dosefolio-export.zip"'},
    )
