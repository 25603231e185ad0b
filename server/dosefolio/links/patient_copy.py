from uuid import UUID, uuid4

from sqlalchemy import insert, literal, select
from sqlalchemy.orm import Session

from dosefolio.database import Base
from dosefolio.members.models import MemberModel
from dosefolio.members.schemas import MemberProfile, Relation
from dosefolio.records.models import RecordPageModel
from dosefolio.sync.entities import ENTITIES
from dosefolio.sync.models import TombstoneModel


def create_patient_copy(
    session: Session, source: MemberModel, patient_user_id: UUID
) -> MemberModel:
    """Copy the locked `source` into the patient's account.

    Row ids and tombstones are kept, so the patient's queued mutations apply to the copy unchanged.
    """
    copy = MemberModel(
        id=uuid4(),
        owner_user_id=patient_user_id,
        version=source.version + 1,
        row_count=source.row_count,
        created_at=source.created_at,
    )
    copy.assign_fields(MemberProfile.model_validate(source))
    copy.relation = Relation.SELF
    session.add(copy)
    session.flush()

    for entity in ENTITIES.values():
        _copy_rows(session, entity.model, source.id, copy.id)
    _copy_rows(session, TombstoneModel, source.id, copy.id)
    _assign_new_storage_keys(session, copy)
    return copy


def _copy_rows(session: Session, model: type[Base], source_id: UUID, target_id: UUID) -> None:
    table = model.__table__
    columns = [column for column in table.c if column.name not in ("member_id", "storage_key")]
    rows = select(literal(target_id), *columns).where(table.c.member_id == source_id)
    column_names = ["member_id", *(column.name for column in columns)]
    session.execute(insert(model).from_select(column_names, rows))


def _assign_new_storage_keys(session: Session, member: MemberModel) -> None:
    uploaded_pages = select(RecordPageModel).where(
        RecordPageModel.member_id == member.id, RecordPageModel.file_id.is_not(None)
    )
    for page in session.scalars(uploaded_pages):
        page.storage_key = uuid4()
        page.version = member.increment_version()
