import logging

from fastapi import APIRouter, Depends

from app.diagnostics.schemas import DiagnosticRequest
from app.errors import InvalidRequestError, RateLimitedError, declare_errors
from app.rate_limit import enforce_rate_limit

logger = logging.getLogger(__name__)

router = APIRouter(tags=["diagnostics"])


@router.post(
    "/diagnostics",
    operation_id="reportDiagnostic",
    status_code=204,
    dependencies=[Depends(enforce_rate_limit)],
    responses=declare_errors(InvalidRequestError, RateLimitedError),
)
def report_diagnostic(body: DiagnosticRequest) -> None:
    """Write an anonymous error report to the server's log."""
    logger.info(
        "Diagnostic errorCode=%s appVersion=%s platform=%s",
        body.error_code,
        body.app_version,
        body.platform,
    )
