"""Authenticates a device by the vault id in the path and its device id as the bearer token."""

import hashlib
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.dependencies import DatabaseSession
from app.errors import UnauthorizedError
from app.models import Device, Vault
from app.vaults.schemas import VaultIdPath

bearer_scheme = HTTPBearer(scheme_name="deviceId", auto_error=False)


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
    statement = (
        select(Vault)
        .join(Device)
        .where(Vault.id == device.vault_id, Device.device_id_hash == device.device_id_hash)
    )
    if for_update:
        statement = statement.with_for_update(of=Vault)
    vault = session.scalar(statement)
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
        get_authorized_vault(session, device)
    return device


CurrentDevice = Annotated[DeviceCredentials, Depends(require_device)]
