from dataclasses import dataclass

from pydantic import Field, field_validator

from app.schemas import Base64Text, RequestModel, ResponseModel, SafeInteger

# Only the canonical form: recordId is part of the ciphertext's associated data, so a record whose
# id came back in another spelling could not be decrypted.
UUID_PATTERN = r"^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$"


class UploadedRecord(RequestModel):
    record_id: str = Field(pattern=UUID_PATTERN, description="A UUID in lower case.")
    updated_at: SafeInteger = Field(description="Milliseconds since the Unix epoch.")
    deleted: bool
    ciphertext: Base64Text = Field(description="Standard base64 with padding.")


class PutRecordsRequest(RequestModel):
    records: list[UploadedRecord] = Field(fail_fast=True)

    @field_validator("records")
    @classmethod
    def validate_unique_ids(cls, records: list[UploadedRecord]) -> list[UploadedRecord]:
        record_ids: set[str] = set()
        for record in records:
            if record.record_id in record_ids:
                raise ValueError(f"recordId={record.record_id} occurs more than once")
            record_ids.add(record.record_id)
        return records


class PutRecordsResponse(ResponseModel):
    stale_record_ids: list[str] = Field(
        description="The records whose updatedAt was not greater than the stored one."
    )


# A dataclass, because validating 500 models takes as long as the query that reads them.
# The fields are in the column order of SELECT_PAGE_SQL.
@dataclass(slots=True)
class StoredRecord:
    record_id: str
    updated_at: int
    deleted: bool
    ciphertext: str
    version: int


class ChangesResponse(ResponseModel):
    records: list[StoredRecord]
    has_more: bool = Field(description="If true, repeat with the last record's version as since.")
    latest_version: int = Field(description="The vault's version counter.")
