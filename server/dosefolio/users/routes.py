from fastapi import APIRouter

from dosefolio.auth.schemas import CodeVerification
from dosefolio.users.schemas import User, UserUpdate

router = APIRouter()


@router.get("/users/me")
def get_user() -> User:
    raise NotImplementedError


@router.patch("/users/me")
def update_user(body: UserUpdate) -> User:
    raise NotImplementedError


@router.delete("/users/me", status_code=204)
def delete_user(body: CodeVerification) -> None:
    raise NotImplementedError


@router.post("/users/me/contacts")
def add_contact(body: CodeVerification) -> User:
    raise NotImplementedError
