from typing import Literal

from pydantic import Field

from app.schemas import RequestModel


class DiagnosticRequest(RequestModel):
    # These values are logged, so the patterns exclude sentences, hex ids and serial numbers.
    error_code: str = Field(
        pattern=r"^[A-Za-z][A-Za-z_.-]{0,59}[0-9]{0,3}$",
        description="Up to 60 letters, `_`, `.` or `-`, then up to 3 digits.",
        examples=["sync_failed"],
    )
    app_version: str = Field(pattern=r"^[0-9]{1,4}\.[0-9]{1,4}\.[0-9]{1,4}$", examples=["1.0.0"])
    platform: Literal["ios", "android", "web"]
