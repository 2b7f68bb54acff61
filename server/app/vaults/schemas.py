from typing import Annotated

from fastapi import Path
from pydantic import Field

from app.schemas import Base64Text, RequestModel, ResponseModel

MAX_ENCRYPTED_JOIN_TOKEN_LENGTH = 1024

VaultId = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]
VaultIdPath = Annotated[VaultId, Path(alias="vaultId")]
HexSecret = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]


class JoinVaultRequest(RequestModel):
    vault_id: VaultId
    device_id: HexSecret
    join_token: HexSecret


class CreateVaultRequest(JoinVaultRequest):
    encrypted_join_token: Base64Text = Field(max_length=MAX_ENCRYPTED_JOIN_TOKEN_LENGTH)


class JoinTokenResponse(ResponseModel):
    encrypted_join_token: str
