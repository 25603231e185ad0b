from collections.abc import AsyncIterable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import anyio
import filetype
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dosefolio.auth.dependencies import Caller
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import get_member
from dosefolio.members.models import MemberModel
from dosefolio.pages.storage import PageStorage
from dosefolio.records.models import RecordPageModel
from dosefolio.records.schemas import MAX_PAGE_BYTES, PageMimeType
from dosefolio.settings import Settings

UPLOAD_TIMEOUT = timedelta(hours=2)
HEADER_BYTES = 1024
PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True)
class ReceivedFile:
    id: UUID
    mime_type: PageMimeType
    size_bytes: int


@dataclass(frozen=True)
class PageUpload:
    """Attaches a file to an existing page row. No transaction is open during file I/O."""

    caller: Caller
    storage: PageStorage
    settings: Settings
    member_id: UUID
    record_id: UUID
    page_id: UUID

    async def store_file(self, chunks: AsyncIterable[bytes]) -> UUID:
        """Return the page's storage key. A page that already has a file keeps it."""
        await run_in_threadpool(self._check_access_and_quota)
        file = await _receive_file(self.storage, chunks)
        return await run_in_threadpool(self._attach_file, file)

    def _check_access_and_quota(self) -> None:
        """Refuse before the body is read, by the size that the page's row declares."""
        with self.caller.begin_transaction() as session:
            member, page = self._lock_page(session)
            if page.storage_key is None:
                _check_storage_quota(session, self.settings, member, page.size_bytes)

    def _attach_file(self, file: ReceivedFile) -> UUID:
        try:
            with self.caller.begin_transaction() as session:
                member, page = self._lock_page(session)
                if page.storage_key is None:
                    _check_storage_quota(session, self.settings, member, file.size_bytes)
                    page.storage_key = uuid4()
                    page.file_id = file.id
                    page.mime_type = file.mime_type
                    page.size_bytes = file.size_bytes
                    page.version = member.increment_version()
                    publish_member_change(session, member)
        except ApiError:
            # After any other error the commit may have succeeded, so the file must stay.
            self.storage.delete_file(file.id)
            raise
        if page.file_id != file.id:
            self.storage.delete_file(file.id)
        return page.storage_key

    def _lock_page(self, session: Session) -> tuple[MemberModel, RecordPageModel]:
        member = get_member(session, self.caller.user_id, self.member_id, for_update=True)
        page = session.get(RecordPageModel, (self.member_id, self.page_id))
        if page is None or page.record_id != self.record_id:
            raise ApiError(ErrorCode.NOT_FOUND, "pageId matches no page of recordId.")
        return member, page


async def _receive_file(storage: PageStorage, chunks: AsyncIterable[bytes]) -> ReceivedFile:
    """Encrypt `chunks` into a new file. A worker thread is held only while a chunk is written."""
    file_id = uuid4()
    header = b""
    size_bytes = 0
    async with contextmanager_in_threadpool(storage.create_file(file_id)) as write_chunk:
        with anyio.move_on_after(UPLOAD_TIMEOUT.total_seconds()):
            async for chunk in chunks:
                size_bytes += len(chunk)
                if size_bytes > MAX_PAGE_BYTES:
                    raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_PAGE_BYTES=}.")
                header += chunk[: HEADER_BYTES - len(header)]
                await run_in_threadpool(write_chunk, chunk)
            return ReceivedFile(file_id, _detect_mime_type(header), size_bytes)
        message = f"The upload exceeded UPLOAD_TIMEOUT={UPLOAD_TIMEOUT}."
        raise ApiError(ErrorCode.INVALID_REQUEST, message)


def _detect_mime_type(header: bytes) -> PageMimeType:
    mime_type = filetype.guess_mime(header)
    # PDF readers accept leading bytes before the signature, and some web portals emit them.
    if mime_type is None and PDF_SIGNATURE in header:
        return PageMimeType.PDF
    try:
        return PageMimeType(mime_type)
    except ValueError:
        message = "The content of file is not JPEG, PNG or PDF."
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message) from None


def _check_storage_quota(
    session: Session, settings: Settings, member: MemberModel, size_bytes: int
) -> None:
    used_bytes = session.execute(
        select(func.coalesce(func.sum(RecordPageModel.size_bytes), 0))
        .join_from(RecordPageModel, MemberModel)
        .where(
            MemberModel.owner_user_id == member.owner_user_id, RecordPageModel.file_id.is_not(None)
        )
    ).scalar_one()
    max_bytes = settings.max_page_bytes_per_account
    if used_bytes + size_bytes > max_bytes:
        message = f"{size_bytes=} would exceed MAX_PAGE_BYTES_PER_ACCOUNT={max_bytes}."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
