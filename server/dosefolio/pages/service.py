import os
from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID, uuid4

import filetype
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dosefolio.auth.dependencies import Caller
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.live.events import publish_member_change
from dosefolio.members.access import IS_ACCESSIBLE, get_member
from dosefolio.members.models import MemberModel
from dosefolio.pages.storage import PageStorage
from dosefolio.records.models import RecordPageModel
from dosefolio.records.schemas import MAX_PAGE_BYTES, PageMimeType
from dosefolio.settings import Settings

HEADER_BYTES = 1024
PDF_SIGNATURE = b"%PDF-"


@dataclass(frozen=True)
class PageUpload:
    """Attaches a file to an existing page row. No transaction is open during file I/O."""

    caller: Caller
    member_id: UUID
    record_id: UUID
    page_id: UUID

    def check_access(self) -> None:
        with self.caller.begin_transaction() as session:
            self._lock_page(session)

    def store_file(self, storage: PageStorage, settings: Settings, file: BinaryIO) -> UUID:
        """Return the page's storage key. A page that already has a file keeps it."""
        size_bytes = _measure_size(file)
        mime_type = _detect_mime_type(file)
        file_id = uuid4()
        file.seek(0)
        storage.write_file(file_id, file)
        try:
            with self.caller.begin_transaction() as session:
                member, page = self._lock_page(session)
                if page.storage_key is None:
                    _check_storage_quota(session, settings, member.owner_user_id, size_bytes)
                    page.storage_key = uuid4()
                    page.file_id = file_id
                    page.mime_type = mime_type
                    page.size_bytes = size_bytes
                    page.version = member.increment_version()
                    publish_member_change(session, member)
        except ApiError:
            # After any other error the commit may have succeeded, so the file must stay.
            storage.delete_file(file_id)
            raise
        if page.file_id != file_id:
            storage.delete_file(file_id)
        return page.storage_key

    def _lock_page(self, session: Session) -> tuple[MemberModel, RecordPageModel]:
        member = get_member(session, self.caller.user_id, self.member_id, for_update=True)
        page = session.get(RecordPageModel, (self.member_id, self.page_id))
        if page is None or page.record_id != self.record_id:
            raise ApiError(ErrorCode.NOT_FOUND, "pageId matches no page of recordId.")
        return member, page


def get_stored_page(
    session: Session, user_id: UUID, storage_key: UUID
) -> tuple[RecordPageModel, UUID]:
    """Return the page and its file id."""
    page = session.scalar(
        select(RecordPageModel)
        .join(MemberModel)
        .where(RecordPageModel.storage_key == storage_key, IS_ACCESSIBLE),
        {"user_id": user_id},
    )
    if page is None or page.file_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, "storageKey matches none of the caller's pages.")
    return page, page.file_id


def _measure_size(file: BinaryIO) -> int:
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_PAGE_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"{size_bytes=} exceeds {MAX_PAGE_BYTES=}.")
    return size_bytes


def _detect_mime_type(file: BinaryIO) -> PageMimeType:
    file.seek(0)
    header = file.read(HEADER_BYTES)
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
    session: Session, settings: Settings, owner_user_id: UUID, size_bytes: int
) -> None:
    used_bytes = session.execute(
        select(func.coalesce(func.sum(RecordPageModel.size_bytes), 0))
        .join_from(RecordPageModel, MemberModel)
        .where(MemberModel.owner_user_id == owner_user_id, RecordPageModel.file_id.is_not(None))
    ).scalar_one()
    max_bytes = settings.max_page_bytes_per_account
    if used_bytes + size_bytes > max_bytes:
        message = f"{size_bytes=} would exceed MAX_PAGE_BYTES_PER_ACCOUNT={max_bytes}."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)
