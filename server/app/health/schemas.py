from typing import Literal

from app.schemas import ResponseModel


class HealthResponse(ResponseModel):
    status: Literal["ok"]
