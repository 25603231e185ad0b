from fastapi import APIRouter

from dosefolio.auth.dependencies import CurrentCaller
from dosefolio.members.access import MemberId, list_accessible_members
from dosefolio.members.deletion import delete_owned_member
from dosefolio.members.schemas import Member, MemberList, MemberProfile
from dosefolio.members.service import get_or_create_member, list_removals, serialize_member
from dosefolio.pages.cleanup import delete_unreferenced_files
from dosefolio.pages.storage import AppPageStorage
from dosefolio.settings import AppSettings

router = APIRouter()


@router.get("/members")
def list_members(caller: CurrentCaller) -> MemberList:
    with caller.begin_transaction(is_snapshot=True) as session:
        members = list_accessible_members(session, caller.user_id)
        return MemberList(
            members=[serialize_member(member, caller.user_id) for member in members],
            removals=list_removals(session, caller.user_id),
        )


@router.put("/members/{memberId}")
def create_member(
    member_id: MemberId, body: MemberProfile, caller: CurrentCaller, settings: AppSettings
) -> Member:
    """An existing member is returned unchanged, so a resend cannot overwrite a later edit."""
    with caller.begin_transaction() as session:
        member = get_or_create_member(session, settings, caller.user_id, member_id, body)
        return serialize_member(member, caller.user_id)


@router.delete("/members/{memberId}", status_code=204)
def delete_member(
    member_id: MemberId, caller: CurrentCaller, storage: AppPageStorage, settings: AppSettings
) -> None:
    """Unlink the member, then delete its rows and files. Idempotent."""
    with caller.begin_transaction() as session:
        file_ids = delete_owned_member(session, settings, caller.user_id, member_id)
    delete_unreferenced_files(caller.session_factory, storage, file_ids)
