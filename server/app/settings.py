"""Server settings, each read from the environment variable of the same name."""

import sys
from typing import Annotated, TypeVar

from pydantic import Field, PositiveInt, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

KIB = 1024
MIB = 1024 * KIB

# uvicorn restarts a worker that exits with any other status.
STARTUP_FAILURE_EXIT_STATUS = 3

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: PositiveInt = 10
    database_timeout_seconds: PositiveInt = 5

    max_record_bytes: PositiveInt = 256 * KIB
    max_request_records: PositiveInt = 500
    max_request_bytes: PositiveInt = 2 * MIB
    max_page_records: PositiveInt = 500
    max_page_bytes: PositiveInt = 4 * MIB
    max_vault_bytes: PositiveInt = 100 * MIB

    rate_limit_per_hour: PositiveInt = 60
    rate_limit_storage_url: str = Field("memory://", pattern=r"^(memory|rediss?)://", repr=False)

    cors_origins: Annotated[list[str], NoDecode] = []

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("expected the form postgresql://user:password@host:5432/database")
        try:
            make_url(value)
        except ArgumentError:
            # The parser's own message can quote a part of the password.
            raise ValueError("expected a numeric port and a percent-encoded password") from None
        return value

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_cors_origins(cls, value: str | list[str]) -> list[str]:
        if isinstance(value, str):
            return [origin.strip() for origin in value.split(",")]
        return value


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            variable_name = str(detail["loc"][0]).upper()
            reason = "not set" if detail["type"] == "missing" else f"invalid: {detail['msg']}"
            print(f"Environment variable {variable_name} is {reason}.", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_EXIT_STATUS)
