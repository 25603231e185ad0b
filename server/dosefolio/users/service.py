from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from dosefolio.auth.schemas import Channel
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.schemas import convert_to_epoch_milliseconds
from dosefolio.users.models import UserModel
from dosefolio.users.schemas import User

CONTACT_COLUMNS = {Channel.EMAIL: UserModel.email, Channel.PHONE: UserModel.phone}


def serialize_user(user: UserModel) -> User:
    return User(
        id=user.id,
        email=user.email,
        phone=user.phone,
        display_name=user.display_name,
        text_size=user.text_size,
        disclaimer_accepted_at=user.disclaimer_accepted_at,
        created_at=convert_to_epoch_milliseconds(user.created_at),
    )


def get_or_create_user(session: Session, channel: Channel, destination: str) -> UserModel:
    column = CONTACT_COLUMNS[channel]
    session.execute(insert(UserModel).values({column: destination}).on_conflict_do_nothing())
    return session.scalars(select(UserModel).where(column == destination)).one()


def lock_user(session: Session, user_id: UUID) -> UserModel:
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the user.
    user = session.get(UserModel, user_id, with_for_update={"key_share": True})
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was deleted.")
    return user


def set_contact(session: Session, user: UserModel, channel: Channel, destination: str) -> None:
    values = {CONTACT_COLUMNS[channel]: destination}
    try:
        session.execute(update(UserModel).where(UserModel.id == user.id).values(values))
    except IntegrityError:
        message = "destination belongs to another account."
        raise ApiError(ErrorCode.CONTACT_IN_USE, message) from None
