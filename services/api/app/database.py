from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from app.settings import Settings

# Shorter than the app's 10 s request timeout, so the app receives the 503.
POSTGRESQL_CONNECT_TIMEOUT_SECONDS = 3
SQLITE_LOCK_TIMEOUT_SECONDS = 120


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url)
    if url.get_backend_name() == "sqlite":
        Path(url.database or "").parent.mkdir(parents=True, exist_ok=True)
        return create_engine(url, connect_args={"timeout": SQLITE_LOCK_TIMEOUT_SECONDS})
    return create_engine(
        url,
        pool_pre_ping=True,
        connect_args={"connect_timeout": POSTGRESQL_CONNECT_TIMEOUT_SECONDS},
    )


@contextmanager
def open_engine(settings: Settings) -> Iterator[Engine]:
    engine = create_database_engine(settings.database_url)
    try:
        yield engine
    finally:
        engine.dispose()


def describe_database_error(error: SQLAlchemyError) -> str:
    """Return the cause of error without host names, user names or SQL."""
    if isinstance(error, DBAPIError) and error.statement and not error.connection_invalidated:
        return "A database query failed; check that the migrate command has been run."
    return "The database is unreachable."
