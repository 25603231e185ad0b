from dataclasses import dataclass

import structlog
from cryptography.exceptions import InvalidTag
from sqlalchemy.orm import Session, sessionmaker

from dosefolio.pages.cleanup import list_referenced_file_ids
from dosefolio.pages.storage import PageStorage

logger = structlog.stdlib.get_logger(__name__)


@dataclass(frozen=True)
class ReencryptionResult:
    reencrypted_count: int
    failed_count: int


def reencrypt_page_files(
    session_factory: sessionmaker[Session], storage: PageStorage
) -> ReencryptionResult:
    """Move every page file to the current key. Safe to interrupt, and to run beside the API."""
    with session_factory.begin() as session:
        file_ids = list_referenced_file_ids(session)
    reencrypted_count = 0
    failed_ids = set()
    for file_id in file_ids:
        try:
            if not storage.has_current_key(file_id):
                storage.reencrypt_file(file_id)
                reencrypted_count += 1
        except (OSError, LookupError, InvalidTag):
            logger.exception("reencryption_failed", file_id=file_id)
            failed_ids.add(file_id)
    # A file whose page was deleted during the run needs no key.
    with session_factory.begin() as session:
        failed_ids &= list_referenced_file_ids(session)
    return ReencryptionResult(reencrypted_count, len(failed_ids))
