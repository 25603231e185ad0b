import logging
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.pages.storage import PageStorage
from dosefolio.records.models import RecordPageModel

logger = logging.getLogger(__name__)


def list_file_ids(
    session: Session, member_id: UUID, *conditions: ColumnElement[bool]
) -> list[UUID]:
    file_ids = session.scalars(
        select(RecordPageModel.file_id).where(RecordPageModel.member_id == member_id, *conditions)
    )
    return [file_id for file_id in file_ids if file_id is not None]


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
        referenced_ids = set(session.scalars(select(RecordPageModel.file_id).where(is_candidate)))
    for file_id in set(file_ids) - referenced_ids:
        try:
            storage.delete_file(file_id)
        except OSError:
            # The rows are already deleted, so the request has succeeded.
            logger.exception("Could not delete file_id=%s, which is now orphaned", file_id)
