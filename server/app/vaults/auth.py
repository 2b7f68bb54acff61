"""Authenticates a device by the vault id in the path and its device id as the bearer token."""

import hashlib
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from app.dependencies import DatabaseSession
from app.errors import UnauthorizedError
from app.models import Device, Vault
from app.vaults.schemas import VaultIdPath

bearer_scheme = HTTPBearer(scheme_name="deviceId", auto_error=False)

# Built once, because every device call runs them.
SELECT_AUTHORIZED_VAULT = (
    select(Vault)
    .join(Device)
    .where(Vault.id == bindparam("vault_id"), Device.device_id_hash == bindparam("device_id_hash"))
)
LOCK_AUTHORIZED_VAULT = SELECT_AUTHORIZED_VAULT.with_for_update(of=Vault)


@dataclass(frozen=True)
class DeviceCredentials:
    vault_id: str
    device_id_hash: bytes


def hash_secret(secret: str) -> bytes:
    # The secrets are 256 random bits, so they need no salt or slow hash.
    return hashlib.sha256(secret.encode()).digest()


def get_authorized_vault(
    session: Session, device: DeviceCredentials, *, for_update: bool = False
) -> Vault:
    """Return the device's vault, or raise the same error for an unknown device or vault.

    Services call this inside their own transaction, because the vault can be deleted after
    `require_device` has passed.
    """
    vault = session.scalar(
        LOCK_AUTHORIZED_VAULT if for_update else SELECT_AUTHORIZED_VAULT,
        {"vault_id": device.vault_id, "device_id_hash": device.device_id_hash},
    )
    if vault is None:
        raise UnauthorizedError
    return vault


def require_device(
    vault_id: VaultIdPath,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    session: DatabaseSession,
) -> DeviceCredentials:
    if bearer is None:
        raise UnauthorizedError
    device = DeviceCredentials(vault_id, hash_secret(bearer.credentials))
    with session.begin():
        # One SELECT needs no BEGIN and COMMIT round trips.
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        get_authorized_vault(session, device)
    return device


CurrentDevice = Annotated[DeviceCredentials, Depends(require_device)]
