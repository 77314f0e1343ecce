import errno
from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from app.cli import OPENAPI_PATH, cli
from tests.catalog_source import FIXTURES_DIRECTORY

PUBLISH_FIXTURE_ARGUMENTS = ["publish", str(FIXTURES_DIRECTORY / "catalog-format-1/catalog.json")]


@pytest.fixture
def cli_runner(settings):
    return CliRunner(
        env={
            "DATABASE_URL": settings.database_url,
            "MEDIA_DIRECTORY": str(settings.media_directory),
        }
    )


def test_migrate_then_publish_serves_the_catalog(cli_runner, client):
    cli_runner.invoke(cli, ["migrate"])

    result = cli_runner.invoke(cli, PUBLISH_FIXTURE_ARGUMENTS)

    assert (result.exit_code, result.stdout) == (0, "Published version 1.\n")
    assert client.get("/catalog?version").json() == {"version": 1}


@pytest.mark.usefixtures("engine")
def test_publish_reports_progress(cli_runner):
    assert "100%" in cli_runner.invoke(cli, PUBLISH_FIXTURE_ARGUMENTS).stderr


@pytest.mark.usefixtures("engine")
def test_publish_reports_a_full_disk(cli_runner, monkeypatch):
    error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr("pathlib.Path.write_bytes", Mock(side_effect=error))

    result = cli_runner.invoke(cli, PUBLISH_FIXTURE_ARGUMENTS)

    assert result.exit_code == 1
    assert f"File system error: {error}" in result.stderr


def test_publish_before_migrate_names_the_missing_step(cli_runner):
    result = cli_runner.invoke(cli, PUBLISH_FIXTURE_ARGUMENTS)

    assert result.exit_code == 1
    assert "migrate command" in result.stderr


def test_publish_prints_faults(cli_runner, source):
    del source.minimal_term["definition"]
    source.save_document()

    result = cli_runner.invoke(cli, ["publish", str(source.path)])

    assert result.exit_code == 1
    assert "term oedema: definition: Field required" in result.stderr


def test_invalid_setting_is_named(cli_runner):
    result = cli_runner.invoke(cli, ["migrate"], env={"DATABASE_URL": "not a URL"})

    assert result.exit_code == 1
    assert result.stderr.startswith("DATABASE_URL: must be a URL")


def test_committed_openapi_document_is_current(cli_runner, tmp_path):
    output_path = tmp_path / "openapi.json"

    cli_runner.invoke(cli, ["export-openapi", str(output_path)])

    assert output_path.read_text() == OPENAPI_PATH.read_text()
