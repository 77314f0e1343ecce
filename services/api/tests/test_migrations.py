import json
import shutil

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, Table, inspect

from app.migrate import create_alembic_config, upgrade_database
from app.models import Base
from tests.catalog_source import FIXTURES_DIRECTORY


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_downgrade_removes_every_table(engine):
    with engine.begin() as connection:
        command.downgrade(create_alembic_config(connection), "base")

    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_revision_1_release_is_served_after_upgrade(empty_engine, settings, client):
    fixture_directory = FIXTURES_DIRECTORY / "database-revision-1"
    rows_by_table = json.loads((fixture_directory / "rows.json").read_bytes())
    shutil.copytree(fixture_directory / "catalogs", settings.media_directory / "catalogs")
    upgrade_database(empty_engine, "0001")
    with empty_engine.begin() as connection:
        for table_name, rows in rows_by_table.items():
            table = Table(table_name, MetaData(), autoload_with=connection)
            connection.execute(table.insert(), rows)

    upgrade_database(empty_engine)

    terms = client.get("/catalog").json()["terms"]
    assert [term["id"] for term in terms] == ["tachycardia", "oedema"]
    assert client.get("/media/vital-signs").json()["files"][0]["path"] == terms[0]["imagePath"]
