from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.auth.models import AuthSessionModel, RateLimitEventModel, SignInCodeModel
from dosefolio.links.models import InvitationModel
from dosefolio.pages.cleanup import list_referenced_file_ids
from dosefolio.pages.storage import PageStorage
from dosefolio.pages.upload import UPLOAD_TIMEOUT
from dosefolio.users.models import UserModel

# A file is unreferenced until its upload commits. The margin covers clock differences.
MIN_ORPHAN_AGE = UPLOAD_TIMEOUT + timedelta(hours=22)


def delete_expired_rows(session_factory: sessionmaker[Session]) -> dict[str, int]:
    """Return the number of deleted rows by table name."""
    row_counts = {}
    for model in (SignInCodeModel, AuthSessionModel, InvitationModel, RateLimitEventModel):
        statement = delete(model).where(model.expires_at <= func.now())
        with session_factory.begin() as session:
            row_counts[model.__tablename__] = session.connection().execute(statement).rowcount
    return row_counts


def delete_orphaned_files(session_factory: sessionmaker[Session], storage: PageStorage) -> int:
    """Delete files left by an interrupted upload or deletion, and return their number."""
    with session_factory.begin() as session:
        referenced_ids = list_referenced_file_ids(session)
        first_account_time = session.scalar(select(func.min(UserModel.created_at)))
    # A file older than every account is kept, so that a DATABASE_URL that names a new or
    # not yet restored database cannot erase the storage.
    if first_account_time is None:
        return 0
    cutoff_time = datetime.now(UTC) - MIN_ORPHAN_AGE
    file_count = 0
    for file_id in storage.list_file_ids() - referenced_ids:
        modified_time = storage.find_modified_time(file_id)
        if modified_time is not None and first_account_time < modified_time < cutoff_time:
            storage.delete_file(file_id)
            file_count += 1
    return file_count
