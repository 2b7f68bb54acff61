"""The errors of the API, and their declaration in OpenAPI."""

from typing import Any, ClassVar, Literal

from app.schemas import ResponseModel

ErrorCode = Literal[
    "unauthorized",
    "join_refused",
    "vault_not_found",
    "route_not_found",
    "method_not_allowed",
    "vault_exists",
    "request_too_large",
    "vault_full",
    "invalid_request",
    "rate_limited",
    "internal_error",
    "service_unavailable",
]


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    description: ClassVar[str]
    openapi_headers: ClassVar[dict[str, Any]] = {}

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message or self.description)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    description = "The bearer token is missing or is not a deviceId of this vaultId."

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class JoinRefusedError(ApiError):
    status_code = 403
    code = "join_refused"
    description = "No vault has this vaultId and joinToken."


class VaultNotFoundError(ApiError):
    status_code = 404
    code = "vault_not_found"
    description = "No vault has this vaultId."


class RouteNotFoundError(ApiError):
    status_code = 404
    code = "route_not_found"
    description = "No route has this path."


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    description = "The route does not accept this HTTP method."


class VaultExistsError(ApiError):
    status_code = 409
    code = "vault_exists"
    description = "A vault with this vaultId exists with another joinToken."


class RequestTooLargeError(ApiError):
    status_code = 413
    code = "request_too_large"
    description = "The request body exceeds MAX_REQUEST_BYTES."


class VaultFullError(ApiError):
    status_code = 413
    code = "vault_full"
    description = "The batch would take the vault past MAX_VAULT_BYTES; nothing was stored."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    description = "The body or a parameter is invalid."


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    description = "The client address exceeded RATE_LIMIT_PER_HOUR on this route."
    openapi_headers: ClassVar[dict[str, Any]] = {
        "Retry-After": {
            "description": "Seconds until the limit resets.",
            "schema": {"type": "integer"},
        }
    }

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"
    description = "The server failed unexpectedly. Repeat the request later."


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    description = "The database or rate limit storage is unavailable. Repeat the request later."


def declare_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument. Errors with one status code share an entry."""
    responses: dict[int | str, dict[str, Any]] = {}
    for error_class in error_classes:
        description = f"`{error_class.code}`: {error_class.description}"
        if error_class.status_code in responses:
            responses[error_class.status_code]["description"] += f" {description}"
        else:
            responses[error_class.status_code] = {
                "model": ErrorResponse,
                "description": description,
                "headers": error_class.openapi_headers or None,
            }
    return responses
