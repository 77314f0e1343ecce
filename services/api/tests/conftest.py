import os
from collections.abc import Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import Engine

from app.application import create_app
from app.database import open_engine
from app.media_store import MediaStore
from app.migrate import upgrade_database
from app.settings import Settings
from tests.catalog_source import CatalogSource
from tests.temporary_schema import create_temporary_schema


@pytest.fixture
def database_url(tmp_path: Path) -> Iterator[str]:
    """An empty SQLite file, or an empty schema in the PostgreSQL database at TEST_DATABASE_URL."""
    postgresql_url = os.environ.get("TEST_DATABASE_URL")
    if not postgresql_url:
        yield f"sqlite:///{tmp_path / 'test.sqlite3'}"
        return
    with create_temporary_schema(postgresql_url) as schema_url:
        yield schema_url


@pytest.fixture
def settings(database_url: str, tmp_path: Path) -> Settings:
    return Settings(
        database_url=database_url, media_directory=tmp_path / "store", media_base_url=None
    )


@pytest.fixture
def empty_engine(settings: Settings) -> Iterator[Engine]:
    with open_engine(settings) as engine:
        yield engine


@pytest.fixture
def engine(empty_engine: Engine) -> Engine:
    upgrade_database(empty_engine)
    return empty_engine


@pytest.fixture
def source(engine: Engine, settings: Settings, tmp_path: Path) -> CatalogSource:
    return CatalogSource(tmp_path / "source", engine, MediaStore(settings.media_directory))


@pytest.fixture
def client(settings: Settings) -> Iterator[TestClient]:
    with TestClient(create_app(settings)) as test_client:
        yield test_client
