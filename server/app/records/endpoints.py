from typing import Annotated

from fastapi import APIRouter, Query

from app.dependencies import CurrentSettings, DatabaseSession
from app.errors import (
    InvalidRequestError,
    RequestTooLargeError,
    UnauthorizedError,
    VaultFullError,
    declare_errors,
)
from app.records import service
from app.records.schemas import ChangesResponse, PutRecordsRequest, PutRecordsResponse
from app.schemas import SafeInteger
from app.vaults.auth import CurrentDevice

router = APIRouter(
    prefix="/vaults/{vaultId}",
    tags=["records"],
    responses=declare_errors(UnauthorizedError, InvalidRequestError),
)


@router.get("/changes", operation_id="getChanges")
def get_changes(
    since: Annotated[SafeInteger, Query(description="Exclusive; 0 returns every record.")],
    device: CurrentDevice,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> ChangesResponse:
    """Return one page of the records with a version greater than since, ordered by version."""
    return service.get_changes(session, settings, device, since)


@router.put(
    "/records",
    operation_id="putRecords",
    responses=declare_errors(RequestTooLargeError, VaultFullError),
)
def put_records(
    body: PutRecordsRequest,
    device: CurrentDevice,
    session: DatabaseSession,
    settings: CurrentSettings,
) -> PutRecordsResponse:
    """Store each record that is new or has a greater updatedAt. A 200 follows the commit."""
    return service.upsert_records(session, settings, device, body)
