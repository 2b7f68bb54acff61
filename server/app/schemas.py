"""The base model and field types that several features share."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

# JavaScript's Number.MAX_SAFE_INTEGER: the app would round anything greater.
MAX_SAFE_INTEGER = 2**53 - 1

MAX_FIELD_COUNT = 32

BASE64_PATTERN = r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$"

SafeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Base64Text = Annotated[str, Field(min_length=4, pattern=BASE64_PATTERN)]


class RequestModel(BaseModel):
    # Strict, because a coerced value would no longer match the ciphertext's associated data.
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", strict=True)

    @model_validator(mode="before")
    @classmethod
    def validate_field_count(cls, data: object) -> object:
        # Each unknown field becomes an error object; 2 MiB of them would block a worker for 1 s.
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(f"field_count={len(data)} exceeds {MAX_FIELD_COUNT}")
        return data


class ResponseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)
