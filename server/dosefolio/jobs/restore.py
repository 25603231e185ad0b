from sqlalchemy import delete, update
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.auth.models import AuthSessionModel
from dosefolio.members.models import MemberModel

# Must exceed the changes to one member between a backup and its restore. At 35 doses a day,
# this is more than a year.
VERSION_INCREMENT = 20_000


def reset_sessions_and_cursors(session_factory: sessionmaker[Session]) -> None:
    """Prepare a restored database for phones that synced after its backup was made.

    Their cursors exceed the restored versions, so they would skip new changes. The backup can
    also contain sessions that were revoked since.
    """
    with session_factory.begin() as session:
        session.execute(update(MemberModel).values(version=MemberModel.version + VERSION_INCREMENT))
        session.execute(delete(AuthSessionModel))
