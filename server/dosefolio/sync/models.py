from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from dosefolio.database import Base
from dosefolio.members.models import MemberModel


def create_version_index() -> Index:
    return Index(None, "member_id", "version", unique=True)


def create_parent_key(column_name: str, parent_table: str) -> tuple[ForeignKeyConstraint, Index]:
    """Tie a row to a parent row of the same member, whose deletion cascades to it."""
    parent_columns = [f"{parent_table}.member_id", f"{parent_table}.id"]
    return (
        ForeignKeyConstraint(["member_id", column_name], parent_columns, ondelete="CASCADE"),
        Index(None, "member_id", column_name),
    )


class SyncedRowModel(Base):
    """A row that phones sync. Its instants are epoch milliseconds from the phone's clock."""

    __abstract__ = True

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberModel.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    version: Mapped[int] = mapped_column(sort_order=-1)


class TombstoneModel(Base):
    """All that remains of a deleted row."""

    __tablename__ = "tombstones"
    __table_args__ = (create_version_index(),)

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberModel.id, ondelete="CASCADE"), primary_key=True
    )
    entity_type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null for a row deleted with its parent: a pull returns only the parent's tombstone.
    version: Mapped[int | None]
