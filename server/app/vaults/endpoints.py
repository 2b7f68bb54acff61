from fastapi import APIRouter, Depends, Response

from app.dependencies import DatabaseSession
from app.errors import (
    InvalidRequestError,
    JoinRefusedError,
    RateLimitedError,
    UnauthorizedError,
    VaultExistsError,
    VaultNotFoundError,
    declare_errors,
)
from app.rate_limit import enforce_rate_limit
from app.vaults import service
from app.vaults.auth import CurrentDevice
from app.vaults.schemas import CreateVaultRequest, JoinTokenResponse, JoinVaultRequest, VaultIdPath

router = APIRouter(prefix="/vaults", tags=["vaults"], responses=declare_errors(InvalidRequestError))


@router.post(
    "",
    operation_id="createVault",
    status_code=201,
    response_class=Response,
    dependencies=[Depends(enforce_rate_limit)],
    responses=declare_errors(VaultExistsError, RateLimitedError),
)
def create_vault(body: CreateVaultRequest, session: DatabaseSession) -> None:
    """Create the vault, unless it exists with the same joinToken, and register the device."""
    service.create_vault(session, body)


@router.get(
    "/{vaultId}/join-token",
    operation_id="getJoinToken",
    dependencies=[Depends(enforce_rate_limit)],
    responses=declare_errors(VaultNotFoundError, RateLimitedError),
)
def get_join_token(vault_id: VaultIdPath, session: DatabaseSession) -> JoinTokenResponse:
    """Return the joinToken as the creating device encrypted it."""
    return JoinTokenResponse(
        encrypted_join_token=service.get_encrypted_join_token(session, vault_id)
    )


@router.post(
    "/join",
    operation_id="joinVault",
    response_class=Response,
    dependencies=[Depends(enforce_rate_limit)],
    responses=declare_errors(JoinRefusedError, RateLimitedError),
)
def join_vault(body: JoinVaultRequest, session: DatabaseSession) -> None:
    """Register the device in an existing vault."""
    service.join_vault(session, body)


@router.delete(
    "/{vaultId}/devices/current",
    operation_id="leaveVault",
    status_code=204,
    responses=declare_errors(UnauthorizedError),
)
def leave_vault(device: CurrentDevice, session: DatabaseSession) -> None:
    """Revoke the calling device. The records and the other devices stay."""
    service.leave_vault(session, device)


@router.delete(
    "/{vaultId}",
    operation_id="deleteVault",
    status_code=204,
    responses=declare_errors(UnauthorizedError),
)
def delete_vault(device: CurrentDevice, session: DatabaseSession) -> None:
    """Erase the vault with its records and devices."""
    service.delete_vault(session, device)
