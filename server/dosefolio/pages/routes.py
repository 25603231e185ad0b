from itertools import chain
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Request
from fastapi.responses import StreamingResponse

from dosefolio.auth.dependencies import CurrentCaller
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import get_member
from dosefolio.pages.access import get_stored_page
from dosefolio.pages.cleanup import delete_unreferenced_files
from dosefolio.pages.multipart import stream_file_part
from dosefolio.pages.schemas import StoredPage
from dosefolio.pages.storage import AppPageStorage
from dosefolio.pages.upload import PageUpload
from dosefolio.records.schemas import MAX_PAGE_BYTES, PageMimeType
from dosefolio.schemas import BINARY_SCHEMA
from dosefolio.settings import AppSettings
from dosefolio.sync.rows import delete_row

MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
FORM_SCHEMA = {"type": "object", "required": ["file"], "properties": {"file": BINARY_SCHEMA}}

StorageKey = Annotated[UUID, Path(alias="storageKey")]

router = APIRouter()


# An UploadFile parameter would make FastAPI read the whole body before authentication.
@router.post(
    "/records/{recordId}/pages",
    max_body_size=MAX_PAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": FORM_SCHEMA}},
        }
    },
)
async def upload_page(
    record_id: Annotated[UUID, Path(alias="recordId")],
    member_id: Annotated[UUID, Query(alias="memberId")],
    page_id: Annotated[UUID, Query(alias="pageId")],
    request: Request,
    caller: CurrentCaller,
    storage: AppPageStorage,
    settings: AppSettings,
) -> StoredPage:
    """Store the file of a page whose row was pushed before. Idempotent by `pageId`."""
    upload = PageUpload(caller, storage, settings, member_id, record_id, page_id)
    chunks = stream_file_part(request.headers.get("Content-Type", ""), request.stream())
    return StoredPage(storage_key=await upload.store_file(chunks))


@router.get(
    "/pages/{storageKey}",
    response_class=StreamingResponse,
    responses={
        200: {"content": {mime_type: {"schema": BINARY_SCHEMA} for mime_type in PageMimeType}}
    },
)
def download_page(
    storage_key: StorageKey, caller: CurrentCaller, storage: AppPageStorage
) -> StreamingResponse:
    with caller.begin_transaction() as session:
        page, file_id = get_stored_page(session, caller.user_id, storage_key)
    chunks = storage.read_file(file_id)
    # Read before the status line is sent, so that an unreadable file gives 500 and not 200.
    first_chunk = next(chunks)
    return StreamingResponse(
        chain([first_chunk], chunks),
        media_type=page.mime_type,
        headers={"Content-Length": str(page.size_bytes)},
    )


@router.delete("/pages/{storageKey}", status_code=204)
def delete_page(storage_key: StorageKey, caller: CurrentCaller, storage: AppPageStorage) -> None:
    """Delete the page's row and its file, as a `delete` mutation does."""
    with caller.begin_transaction() as session:
        page, _ = get_stored_page(session, caller.user_id, storage_key)
        member = get_member(session, caller.user_id, page.member_id, for_update=True)
        file_ids = delete_row(session, member, "recordPages", page.id)
        publish_member_change(session, member)
    delete_unreferenced_files(caller.session_factory, storage, file_ids)
