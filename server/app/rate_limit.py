"""The limit on unauthenticated calls, per client address and route."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi import Request
from limits import RateLimitItemPerHour
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from app.errors import RateLimitedError
from app.settings import Settings

STORAGE_TIMEOUT_SECONDS = 2

# One subscriber controls every address of an IPv6 /64.
IPV6_PREFIX_LENGTH = 64


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        storage = storage_from_string(
            settings.rate_limit_storage_url,
            wrap_exceptions=True,
            socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
            socket_timeout=STORAGE_TIMEOUT_SECONDS,
        )
        self.strategy = FixedWindowRateLimiter(storage)
        self.limit = RateLimitItemPerHour(settings.rate_limit_per_hour)

    def count_request(self, route_name: str, client_key: str) -> None:
        if not self.strategy.hit(self.limit, route_name, client_key):
            window = self.strategy.get_window_stats(self.limit, route_name, client_key)
            raise RateLimitedError(max(1, math.ceil(window.reset_time - time.time())))


def get_client_key(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


def enforce_rate_limit(request: Request) -> None:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    # uvicorn takes the client from X-Forwarded-For only when the peer is a trusted proxy.
    host = request.client.host if request.client else "unknown"
    rate_limiter.count_request(request.scope["route"].name, get_client_key(host))
