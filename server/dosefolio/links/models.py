from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dosefolio.database import Base
from dosefolio.members.models import MemberModel
from dosefolio.users.models import UserModel


class InvitationModel(Base):
    """A member's family code and, once somebody has entered it, that person's claim."""

    __tablename__ = "member_invitations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    member_id: Mapped[UUID] = mapped_column(
        ForeignKey(MemberModel.id, ondelete="CASCADE"), unique=True
    )
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
    claimant_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(UserModel.id, ondelete="CASCADE"), index=True
    )
    is_claimant_patient: Mapped[bool] = mapped_column(default=False)
    is_declined: Mapped[bool] = mapped_column(default=False)

    member: Mapped[MemberModel] = relationship()
    claimant: Mapped[UserModel | None] = relationship()
