from fastapi import APIRouter

from app.dependencies import DatabaseSession
from app.health import service
from app.health.schemas import HealthResponse

router = APIRouter(tags=["health"])


@router.get("/health", operation_id="getHealth")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Report whether this worker can query the database."""
    service.check_database(session)
    return HealthResponse(status="ok")
