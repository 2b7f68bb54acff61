"""The PostgreSQL connection pool."""

from sqlalchemy import URL, Engine, create_engine, make_url

from app.settings import Settings


def get_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> Engine:
    url = get_driver_url(settings.database_url)
    timeout_seconds = settings.database_timeout_seconds
    default_parameters = {
        "connect_timeout": str(timeout_seconds),
        # These detect a database host that stops responding without closing the connection.
        "keepalives_idle": str(timeout_seconds),
        "keepalives_interval": "1",
        "tcp_user_timeout": str(timeout_seconds * 1000),
        # The idle timeout releases the vault lock of a worker that hangs inside a transaction.
        "options": (
            f"-c statement_timeout={timeout_seconds}s "
            f"-c idle_in_transaction_session_timeout={timeout_seconds}s"
        ),
    }
    return create_engine(
        url.set(query={**default_parameters, **url.query}),
        # A prepared statement can keep a sequential scan that was planned on an empty table.
        connect_args={"prepare_threshold": None},
        hide_parameters=True,
        max_overflow=0,
        pool_pre_ping=True,
        pool_size=settings.database_pool_size,
        pool_timeout=timeout_seconds,
    )
