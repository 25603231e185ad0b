"""Probes for a supervisor or a load balancer."""

from http import HTTPStatus

import structlog
from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from dosefolio.database import SessionFactory
from dosefolio.users.models import UserModel

HEALTH_PATH = "/health"
READINESS_PATH = "/ready"

logger = structlog.stdlib.get_logger(__name__)
router = APIRouter(include_in_schema=False)


@router.get(HEALTH_PATH)
async def check_health() -> Response:
    return Response()


@router.get(READINESS_PATH)
def check_readiness(session_factory: SessionFactory) -> Response:
    """Check only the database, because doses still sync without mail and page storage."""
    try:
        with session_factory.begin() as session:
            session.execute(select(UserModel.id).limit(1))
    except SQLAlchemyError:
        logger.exception("database_unavailable")
        return Response(status_code=HTTPStatus.SERVICE_UNAVAILABLE)
    return Response()
