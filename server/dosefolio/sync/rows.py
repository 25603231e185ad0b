"""Writes a member's rows. The caller holds the member's lock."""

from uuid import UUID

from sqlalchemy import Executable, bindparam, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dosefolio.medicines.models import MedicineModel
from dosefolio.members.models import MemberModel
from dosefolio.pages.cleanup import list_file_ids
from dosefolio.records.models import RecordPageModel
from dosefolio.sync.entities import ENTITIES
from dosefolio.sync.models import SyncedRowModel, TombstoneModel
from dosefolio.sync.schemas import EntityType


def _build_insert(entity_type: EntityType) -> Executable:
    entity = ENTITIES[entity_type]
    column_names = ["member_id", "version", *entity.schema.model_fields]
    parameters = {name: bindparam(name, type_=entity.table.c[name].type) for name in column_names}
    new_row = select(*parameters.values()).where(
        ~exists().where(
            TombstoneModel.member_id == parameters["member_id"],
            TombstoneModel.entity_type == entity_type,
            TombstoneModel.id == parameters["id"],
        )
    )
    if entity.parent is not None:
        parent_model = ENTITIES[entity.parent.entity_type].model
        new_row = new_row.where(
            exists().where(
                parent_model.member_id == parameters["member_id"],
                parent_model.id == parameters[entity.parent.column_name],
            )
        )
    return (
        insert(entity.table)
        .from_select(column_names, new_row)
        .on_conflict_do_nothing(index_elements=["member_id", "id"])
        .returning(entity.table.c.id)
    )


INSERT_STATEMENTS = {entity_type: _build_insert(entity_type) for entity_type in ENTITIES}


def insert_row(
    session: Session, member: MemberModel, entity_type: EntityType, values: dict[str, object]
) -> bool:
    """Return False without inserting if the id exists or was deleted, or the parent is absent."""
    parameters = values | {"member_id": member.id, "version": member.version + 1}
    if session.connection().scalar(INSERT_STATEMENTS[entity_type], parameters) is None:
        return False
    member.increment_version()
    member.row_count += 1
    return True


def find_row(
    session: Session, member: MemberModel, entity_type: EntityType, row_id: UUID
) -> SyncedRowModel | None:
    # Session.get could return a cached row that a cascade has deleted since.
    model = ENTITIES[entity_type].model
    return session.scalar(select(model).filter_by(member_id=member.id, id=row_id))


def has_tombstone(
    session: Session, member: MemberModel, entity_type: EntityType, row_id: UUID
) -> bool:
    return session.get(TombstoneModel, (member.id, entity_type, row_id)) is not None


def delete_row(
    session: Session, member: MemberModel, entity_type: EntityType, row_id: UUID
) -> list[UUID]:
    """Replace a row and its children with tombstones, and return the ids of their page files.

    An unknown id gets a tombstone too, so that a delayed create cannot undo the deletion.
    """
    if has_tombstone(session, member, entity_type, row_id):
        return []
    file_ids = []
    if entity_type == "recordPages":
        file_ids = list_file_ids(session, member.id, RecordPageModel.id == row_id)
    elif entity_type == "records":
        file_ids = list_file_ids(session, member.id, RecordPageModel.record_id == row_id)
        _detach_medicines(session, member, row_id)

    row = find_row(session, member, entity_type, row_id)
    if row is None:
        member.row_count += 1
    else:
        _insert_child_tombstones(session, member, entity_type, row_id)
        session.delete(row)
    version = member.increment_version()
    session.add(
        TombstoneModel(member_id=member.id, entity_type=entity_type, id=row_id, version=version)
    )
    # insert_row bypasses autoflush and must see the tombstone.
    session.flush()
    return file_ids


def _detach_medicines(session: Session, member: MemberModel, record_id: UUID) -> None:
    statement = select(MedicineModel).filter_by(member_id=member.id, record_id=record_id)
    for medicine in session.scalars(statement):
        medicine.record_id = None
        medicine.version = member.increment_version()


def _insert_child_tombstones(
    session: Session, member: MemberModel, parent_type: EntityType, parent_id: UUID
) -> None:
    for child_type, child in ENTITIES.items():
        if child.parent is not None and child.parent.entity_type == parent_type:
            columns = child.table.c
            children = select(columns.member_id, literal(child_type), columns.id).where(
                columns.member_id == member.id, columns[child.parent.column_name] == parent_id
            )
            session.execute(
                insert(TombstoneModel).from_select(["member_id", "entity_type", "id"], children)
            )
