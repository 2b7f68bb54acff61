"""Vault membership. Each public function is one committed transaction."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.errors import JoinRefusedError, VaultExistsError, VaultNotFoundError
from app.models import Device, Vault
from app.vaults.auth import DeviceCredentials, get_authorized_vault, hash_secret
from app.vaults.schemas import CreateVaultRequest, JoinVaultRequest


def create_vault(session: Session, request: CreateVaultRequest) -> None:
    join_token_hash = hash_secret(request.join_token)
    statement = (
        insert(Vault)
        .values(
            id=request.vault_id,
            join_token_hash=join_token_hash,
            encrypted_join_token=request.encrypted_join_token,
        )
        # The update changes no value. Unlike DO NOTHING, it locks and returns the existing row.
        .on_conflict_do_update(
            index_elements=[Vault.id],
            set_={Vault.join_token_hash: join_token_hash},
            where=Vault.join_token_hash == join_token_hash,
        )
        .returning(Vault.id)
    )
    with session.begin():
        if session.scalar(statement) is None:
            raise VaultExistsError
        _register_device(session, request)


def get_encrypted_join_token(session: Session, vault_id: str) -> str:
    with session.begin():
        vault = session.get(Vault, vault_id)
        if vault is None:
            raise VaultNotFoundError
        return vault.encrypted_join_token


def join_vault(session: Session, request: JoinVaultRequest) -> None:
    join_token_hash = hash_secret(request.join_token)
    statement = (
        select(Vault.id)
        .where(Vault.id == request.vault_id, Vault.join_token_hash == join_token_hash)
        # Without the lock, a concurrent delete would fail the device's foreign key.
        .with_for_update(read=True)
    )
    with session.begin():
        if session.scalar(statement) is None:
            raise JoinRefusedError
        _register_device(session, request)


def leave_vault(session: Session, device: DeviceCredentials) -> None:
    with session.begin():
        vault = get_authorized_vault(session, device)
        session.execute(
            delete(Device).where(
                Device.vault_id == vault.id, Device.device_id_hash == device.device_id_hash
            )
        )


def delete_vault(session: Session, device: DeviceCredentials) -> None:
    with session.begin():
        session.delete(get_authorized_vault(session, device, for_update=True))


def _register_device(session: Session, request: JoinVaultRequest) -> None:
    session.execute(
        insert(Device)
        .values(vault_id=request.vault_id, device_id_hash=hash_secret(request.device_id))
        .on_conflict_do_nothing()
    )
