from fastapi import APIRouter

from dosefolio.auth.dependencies import CurrentCaller, RequestCodeService
from dosefolio.auth.destinations import normalize_destination
from dosefolio.auth.models import AuthSessionModel
from dosefolio.auth.schemas import CodeVerification
from dosefolio.auth.sessions import revoke_sessions
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.members.deletion import remove_all_members
from dosefolio.pages.cleanup import delete_unreferenced_files
from dosefolio.pages.storage import AppPageStorage
from dosefolio.users.models import UserModel
from dosefolio.users.schemas import User, UserUpdate
from dosefolio.users.service import lock_user, serialize_user, set_contact

router = APIRouter()


@router.get("/users/me")
def get_user(caller: CurrentCaller) -> User:
    with caller.begin_transaction(is_snapshot=True) as session:
        return serialize_user(session.get_one(UserModel, caller.user_id))


@router.patch("/users/me")
def update_user(body: UserUpdate, caller: CurrentCaller) -> User:
    with caller.begin_transaction() as session:
        user = lock_user(session, caller.user_id)
        user.assign_fields(body)
        return serialize_user(user)


@router.delete("/users/me", status_code=204)
def delete_user(
    body: CodeVerification,
    caller: CurrentCaller,
    code_service: RequestCodeService,
    storage: AppPageStorage,
) -> None:
    """Delete the account and its members, given a fresh code for one of its contacts."""
    user = get_user(caller)
    destination = normalize_destination(body.channel, body.destination)
    if destination not in (user.email, user.phone):
        raise ApiError(ErrorCode.INVALID_DESTINATION, "destination is not the caller's contact.")
    code_service.consume_code(destination, body.code)
    with caller.begin_transaction() as session:
        locked_user = lock_user(session, caller.user_id)
        file_ids = remove_all_members(session, caller.user_id)
        revoke_sessions(session, AuthSessionModel.user_id == caller.user_id)
        session.delete(locked_user)
    delete_unreferenced_files(caller.session_factory, storage, file_ids)


@router.post("/users/me/contacts")
def add_contact(
    body: CodeVerification, caller: CurrentCaller, code_service: RequestCodeService
) -> User:
    """Set the account's e-mail address or phone number, given a code that was sent to it."""
    user = get_user(caller)
    destination = normalize_destination(body.channel, body.destination)
    if destination in (user.email, user.phone):
        return user
    code_service.consume_code(destination, body.code)
    with caller.begin_transaction() as session:
        locked_user = lock_user(session, caller.user_id)
        set_contact(session, locked_user, body.channel, destination)
        return serialize_user(locked_user)
