from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from dosefolio.pages.schemas import StoredPage

router = APIRouter()


@router.post(
    "/records/{recordId}/pages",
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {
                "multipart/form-data": {
                    "schema": {
                        "type": "object",
                        "required": ["file"],
                        "properties": {"file": {"type": "string", "format": "binary"}},
                    }
                }
            },
        }
    },
)
def upload_page(
    record_id: Annotated[UUID, Path(alias="recordId")],
    member_id: Annotated[UUID, Query(alias="memberId")],
    page_id: Annotated[UUID, Query(alias="pageId")],
) -> StoredPage:
    raise NotImplementedError


@router.get(
    "/pages/{storageKey}",
    response_class=Response,
    responses={
        200: {
            "content": {
                "image/jpeg": {"schema": {"type": "string", "format": "binary"}},
                "image/png": {"schema": {"type": "string", "format": "binary"}},
                "application/pdf": {"schema": {"type": "string", "format": "binary"}},
            }
        }
    },
)
def download_page(storage_key: Annotated[UUID, Path(alias="storageKey")]) -> Response:
    raise NotImplementedError


@router.delete("/pages/{storageKey}", status_code=204)
def delete_page(storage_key: Annotated[UUID, Path(alias="storageKey")]) -> None:
    raise NotImplementedError
