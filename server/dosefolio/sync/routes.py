from typing import Annotated

from fastapi import APIRouter, Query, Response

from dosefolio.auth.dependencies import CurrentCaller
from dosefolio.links.service import record_sync_progress
from dosefolio.members.access import MemberId, get_member
from dosefolio.members.service import serialize_member
from dosefolio.pages.cleanup import delete_unreferenced_files
from dosefolio.pages.storage import AppPageStorage
from dosefolio.settings import AppSettings
from dosefolio.sync.pull import render_changes_page
from dosefolio.sync.push import MutationWriter
from dosefolio.sync.schemas import ChangesPage, MutationBatch, PushResult

MAX_PUSH_BYTES = 4 * 1024 * 1024
MAX_VERSION = 2**53 - 1

router = APIRouter()


@router.put("/members/{memberId}/changes", max_body_size=MAX_PUSH_BYTES)
def push_changes(
    member_id: MemberId,
    body: MutationBatch,
    caller: CurrentCaller,
    settings: AppSettings,
    storage: AppPageStorage,
) -> PushResult:
    """Apply mutations in order, in one transaction. An invalid mutation is rejected alone."""
    with caller.begin_transaction() as session:
        member = get_member(session, caller.user_id, member_id, for_update=True)
        writer = MutationWriter(session, member, caller.user_id, settings.max_rows_per_member)
        result = writer.apply_mutations(body.mutations)
    delete_unreferenced_files(caller.session_factory, storage, writer.released_file_ids)
    return result


@router.get("/members/{memberId}/changes", response_model=ChangesPage)
def pull_changes(
    member_id: MemberId, since: Annotated[int, Query(ge=0, le=MAX_VERSION)], caller: CurrentCaller
) -> Response:
    """Return up to 1,000 rows and deletions after version `since`, from one snapshot."""
    with caller.begin_transaction(is_snapshot=True) as session:
        member = serialize_member(get_member(session, caller.user_id, member_id), caller.user_id)
        page_json = render_changes_page(session, member, since)
    if member.link is not None:
        # Only `since` is known to be stored on the phone; this response can still be lost.
        stored_version = min(since, member.version)
        # Inside the snapshot, this write would fail whenever a push commits in between.
        with caller.session_factory.begin() as session:
            record_sync_progress(session, caller.user_id, member_id, stored_version)
    return Response(page_json, media_type="application/json")
