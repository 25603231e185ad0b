from uuid import UUID

import structlog
from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.pages.storage import PageStorage
from dosefolio.records.models import RecordPageModel

logger = structlog.stdlib.get_logger(__name__)


def list_file_ids(
    session: Session, member_id: UUID, *conditions: ColumnElement[bool]
) -> list[UUID]:
    is_members_page = RecordPageModel.member_id == member_id
    return list(list_referenced_file_ids(session, is_members_page, *conditions))


def list_referenced_file_ids(session: Session, *conditions: ColumnElement[bool]) -> set[UUID]:
    """Search all members, because a patient's copy of a page shares its file."""
    file_ids = session.scalars(select(RecordPageModel.file_id).where(*conditions))
    return {file_id for file_id in file_ids if file_id is not None}


def delete_unreferenced_files(
    session_factory: sessionmaker[Session], storage: PageStorage, file_ids: list[UUID]
) -> None:
    """Delete those of `file_ids` that no page references.

    Call it after the commit that deleted the pages, so that a rollback cannot lose a file.
    """
    if not file_ids:
        return
    is_candidate = RecordPageModel.file_id == any_(literal(file_ids, ARRAY(Uuid)))
    with session_factory.begin() as session:
        referenced_ids = list_referenced_file_ids(session, is_candidate)
    for file_id in set(file_ids) - referenced_ids:
        try:
            storage.delete_file(file_id)
        except OSError:
            # The request has succeeded, and `delete_orphaned_files` tries again.
            logger.exception("file_deletion_failed", file_id=file_id)
