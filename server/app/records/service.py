"""Stores and pages a vault's records. Each public function is one committed transaction."""

from sqlalchemy.orm import Session

from app.errors import InvalidRequestError, VaultFullError
from app.records.queries import SELECT_PAGE_SQL, UPSERT_RECORDS_SQL
from app.records.schemas import ChangesResponse, PutRecordsRequest, PutRecordsResponse, StoredRecord
from app.settings import Settings
from app.vaults.auth import DeviceCredentials, get_authorized_vault


def upsert_records(
    session: Session, settings: Settings, device: DeviceCredentials, batch: PutRecordsRequest
) -> PutRecordsResponse:
    _check_batch_limits(settings, batch)
    batch_json = batch.model_dump_json()

    with session.begin():
        # The row lock makes versions commit in order. With a sequence, a reader could move its
        # cursor past a lower version that has not committed yet.
        vault = get_authorized_vault(session, device, for_update=True)
        result = session.connection().exec_driver_sql(
            UPSERT_RECORDS_SQL,
            {
                "vault_id": vault.id,
                "latest_version": vault.latest_version,
                "batch_json": batch_json,
            },
        )
        added_bytes_by_id: dict[str, int] = dict(result.all())
        added_bytes = sum(added_bytes_by_id.values())
        _check_vault_limit(settings, vault.ciphertext_bytes, added_bytes)
        vault.ciphertext_bytes += added_bytes
        vault.latest_version += len(added_bytes_by_id)

    return PutRecordsResponse(
        stale_record_ids=[
            record.record_id
            for record in batch.records
            if record.record_id not in added_bytes_by_id
        ]
    )


def get_changes(
    session: Session, settings: Settings, device: DeviceCredentials, since: int
) -> ChangesResponse:
    with session.begin():
        # One snapshot for both queries: to the app, a latestVersion below a record's version
        # means that the server was restored from a backup.
        connection = session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        latest_version = get_authorized_vault(session, device).latest_version
        rows = connection.exec_driver_sql(
            SELECT_PAGE_SQL,
            {
                "vault_id": device.vault_id,
                "since": since,
                "max_records": settings.max_page_records,
                "max_bytes": settings.max_page_bytes,
            },
        ).all()

    return ChangesResponse(
        records=[StoredRecord(*row) for row in rows],
        has_more=bool(rows) and rows[-1].version < latest_version,
        latest_version=latest_version,
    )


def _check_batch_limits(settings: Settings, batch: PutRecordsRequest) -> None:
    if len(batch.records) > settings.max_request_records:
        raise InvalidRequestError(
            f"body.records: count={len(batch.records)} exceeds "
            f"MAX_REQUEST_RECORDS={settings.max_request_records}"
        )
    for index, record in enumerate(batch.records):
        if len(record.ciphertext) > settings.max_record_bytes:
            raise InvalidRequestError(
                f"body.records.{index}.ciphertext: length={len(record.ciphertext)} exceeds "
                f"MAX_RECORD_BYTES={settings.max_record_bytes}"
            )


def _check_vault_limit(settings: Settings, stored_bytes: int, added_bytes: int) -> None:
    # A vault above a lowered limit still accepts the batches that do not grow it.
    if added_bytes > 0 and stored_bytes + added_bytes > settings.max_vault_bytes:
        raise VaultFullError(
            f"stored_bytes={stored_bytes} plus added_bytes={added_bytes} exceeds "
            f"MAX_VAULT_BYTES={settings.max_vault_bytes}"
        )
