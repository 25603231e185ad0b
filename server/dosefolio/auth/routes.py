from fastapi import APIRouter

from dosefolio.auth.dependencies import CodeSenders, CurrentCaller, RequestCodeService
from dosefolio.auth.destinations import normalize_destination
from dosefolio.auth.models import AuthSessionModel
from dosefolio.auth.schemas import (
    Channel,
    CodeDelivery,
    CodeRequest,
    CodeVerification,
    RefreshRequest,
    SignInMethods,
    SignInResult,
    TokenPair,
)
from dosefolio.auth.sessions import revoke_sessions, rotate_tokens, start_session
from dosefolio.database import SessionFactory
from dosefolio.errors import ApiError, ErrorCode
from dosefolio.settings import AppSettings
from dosefolio.users.service import get_or_create_user, serialize_user

router = APIRouter()


@router.get("/auth/methods")
async def get_sign_in_methods(code_senders: CodeSenders) -> SignInMethods:
    return SignInMethods(is_phone_enabled=code_senders[Channel.PHONE] is not None)


@router.post("/auth/code/request")
async def request_code(
    body: CodeRequest, code_senders: CodeSenders, code_service: RequestCodeService
) -> CodeDelivery:
    """Send a code for signing in, adding a contact or deleting the account."""
    sender = code_senders[body.channel]
    if sender is None:
        raise ApiError(ErrorCode.PHONE_DISABLED, "This server has no SMS gateway.")
    destination = normalize_destination(body.channel, body.destination, body.region_code)
    await code_service.issue_code(sender, destination)
    return CodeDelivery(destination=destination)


@router.post("/auth/code/verify")
def verify_code(
    body: CodeVerification,
    code_service: RequestCodeService,
    session_factory: SessionFactory,
    settings: AppSettings,
) -> SignInResult:
    """Sign in, creating the account if the destination has none."""
    destination = normalize_destination(body.channel, body.destination)
    code_service.consume_code(destination, body.code)
    with session_factory.begin() as session:
        user = get_or_create_user(session, body.channel, destination)
        tokens = start_session(session, settings, user.id)
        return SignInResult(tokens=tokens, user=serialize_user(user))


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshRequest, session_factory: SessionFactory, settings: AppSettings
) -> TokenPair:
    with session_factory.begin() as session:
        tokens = rotate_tokens(session, settings, body.refresh_token)
    # Raised after the commit, so that a revocation is not rolled back.
    if tokens is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refreshToken is invalid or expired.")
    return tokens


@router.post("/auth/sign-out", status_code=204)
def sign_out(caller: CurrentCaller) -> None:
    with caller.begin_transaction() as session:
        revoke_sessions(session, AuthSessionModel.id == caller.auth_session_id)


@router.post("/auth/sign-out-others", status_code=204)
def sign_out_others(caller: CurrentCaller) -> None:
    is_same_user = AuthSessionModel.user_id == caller.user_id
    with caller.begin_transaction() as session:
        revoke_sessions(session, is_same_user & (AuthSessionModel.id != caller.auth_session_id))
