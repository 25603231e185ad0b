from fastapi import APIRouter

from dosefolio.auth.schemas import (
    CodeDelivery,
    CodeRequest,
    CodeVerification,
    RefreshRequest,
    SignInMethods,
    SignInResult,
    TokenPair,
)

router = APIRouter()


@router.get("/auth/methods")
def get_sign_in_methods() -> SignInMethods:
    raise NotImplementedError


@router.post("/auth/code/request")
def request_code(body: CodeRequest) -> CodeDelivery:
    raise NotImplementedError


@router.post("/auth/code/verify")
def verify_code(body: CodeVerification) -> SignInResult:
    raise NotImplementedError


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshRequest) -> TokenPair:
    raise NotImplementedError


@router.post("/auth/sign-out", status_code=204)
def sign_out() -> None:
    raise NotImplementedError


@router.post("/auth/sign-out-others", status_code=204)
def sign_out_others() -> None:
    raise NotImplementedError
