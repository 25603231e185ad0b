from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from dosefolio.database import Base
from dosefolio.users.schemas import TextSize


class UserModel(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    text_size: Mapped[TextSize] = mapped_column(default=TextSize.LARGE)
    disclaimer_accepted_at: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
