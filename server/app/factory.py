"""Assembles the FastAPI application from its settings."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from app.database import create_database_engine
from app.diagnostics.endpoints import router as diagnostics_router
from app.error_handlers import add_error_handlers
from app.errors import InternalError, RequestTooLargeError, ServiceUnavailableError, declare_errors
from app.health.endpoints import router as health_router
from app.middleware import BodyLimitMiddleware, NoStoreMiddleware
from app.rate_limit import RateLimiter
from app.records.endpoints import router as records_router
from app.settings import Settings
from app.vaults.endpoints import router as vaults_router


@asynccontextmanager
async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def create_app(settings: Settings) -> FastAPI:
    app = FastAPI(
        title="RangeTally sync API",
        summary="Stores records that the app has encrypted. It receives no key or passphrase.",
        version="1.0.0",
        # The documentation pages load scripts from a third party.
        docs_url=None,
        redoc_url=None,
        lifespan=dispose_engine_on_shutdown,
        redirect_slashes=False,
        responses=declare_errors(RequestTooLargeError, InternalError, ServiceUnavailableError),
        # OpenTelemetry spans and logs would hold request paths and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.engine = create_database_engine(settings)
    app.state.rate_limiter = RateLimiter(settings)

    for router in (vaults_router, records_router, diagnostics_router, health_router):
        app.include_router(router)
    add_error_handlers(app)

    # The last middleware added runs first, so a 413 gets the cache and CORS headers too.
    app.add_middleware(BodyLimitMiddleware, max_bytes=settings.max_request_bytes)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "POST", "PUT", "DELETE"],
            allow_headers=["Authorization"],
            expose_headers=["Retry-After"],
        )
    return app
