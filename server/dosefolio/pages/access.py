from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dosefolio.errors import ApiError, ErrorCode
from dosefolio.members.access import IS_ACCESSIBLE
from dosefolio.members.models import MemberModel
from dosefolio.records.models import RecordPageModel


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
