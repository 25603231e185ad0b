from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dosefolio.database import Base
from dosefolio.members.schemas import LinkStatus, Relation
from dosefolio.users.models import UserModel


class MemberModel(Base):
    """The unit of access and of sync. Every write to a member's data locks this row first."""

    __tablename__ = "members"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_user_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserModel.id, ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    relation: Mapped[Relation]
    birth_year: Mapped[int | None]
    time_zone: Mapped[str]
    allergies: Mapped[str | None]
    conditions: Mapped[str | None]
    emergency_contact: Mapped[str | None]
    version: Mapped[int] = mapped_column(default=1)
    # Includes tombstones, since they take space too.
    row_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    link_status: Mapped[LinkStatus] = mapped_column(default=LinkStatus.NONE)
    linked_user_id: Mapped[UUID | None] = mapped_column(ForeignKey(UserModel.id), index=True)
    is_linked_user_patient: Mapped[bool] = mapped_column(default=False)
    owner_synced_version: Mapped[int] = mapped_column(default=0)
    owner_synced_at: Mapped[datetime | None]
    linked_user_synced_version: Mapped[int] = mapped_column(default=0)
    linked_user_synced_at: Mapped[datetime | None]

    owner: Mapped[UserModel] = relationship(foreign_keys=owner_user_id)
    linked_user: Mapped[UserModel | None] = relationship(foreign_keys=linked_user_id)

    def increment_version(self) -> int:
        """Return the next version. The row must be locked, so that versions commit in order."""
        self.version += 1
        return self.version

    def list_user_ids(self) -> list[UUID]:
        return [user_id for user_id in (self.owner_user_id, self.linked_user_id) if user_id]


class MemberRemovalModel(Base):
    """Tells a user's phones to drop a member, and keeps a deleted id from being created again."""

    __tablename__ = "member_removals"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserModel.id, ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    replaced_by_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(MemberModel.id, ondelete="SET NULL"), index=True
    )
