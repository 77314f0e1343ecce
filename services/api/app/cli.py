"""Administration commands: python -m app.cli --help

Alembic and FastAPI are imported by the commands that use them, which shortens start-up.
"""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from rich.console import Console
from rich.progress import track
from sqlalchemy.exc import DBAPIError

from app.database import describe_database_error, open_engine
from app.media_store import MediaStore
from app.publishing.faults import InvalidCatalogError, convert_validation_error
from app.publishing.publish import publish_catalog
from app.settings import SERVICE_DIRECTORY, Settings

OPENAPI_PATH = SERVICE_DIRECTORY / "openapi.json"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        faults = convert_validation_error("environment", error)
        exit_with_error("\n".join(f"{fault.field.upper()}: {fault.message}" for fault in faults))


@contextmanager
def report_errors() -> Iterator[None]:
    try:
        yield
    except InvalidCatalogError as error:
        exit_with_error(f"{error}\nNothing was published. Faults: {len(error.faults)}")
    except DBAPIError as error:
        exit_with_error(f"{describe_database_error(error)}\n{error.orig}")
    except OSError as error:
        exit_with_error(f"File system error: {error}")


@cli.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    from app.migrate import upgrade_database

    with report_errors(), open_engine(load_settings()) as engine:
        upgrade_database(engine)
    typer.echo("The database schema is up to date.")


@cli.command("publish")
def run_publish(
    catalog_path: Annotated[
        Path,
        typer.Argument(exists=True, dir_okay=False, help="Media paths are relative to this file."),
    ],
) -> None:
    """Validate a catalog file and its media, and make it the live release."""
    settings = load_settings()
    media_store = MediaStore(settings.media_directory)
    track_progress = partial(track, description="Storing media", console=Console(stderr=True))
    with report_errors(), open_engine(settings) as engine:
        result = publish_catalog(catalog_path, engine, media_store, track_progress)
    if result.is_changed:
        typer.echo(f"Published version {result.version}.")
    else:
        typer.echo(f"The content is unchanged; version {result.version} stays live.")


@cli.command("export-openapi")
def export_openapi(output_path: Annotated[Path, typer.Argument()] = OPENAPI_PATH) -> None:
    """Write the OpenAPI document. Needs no server or database."""
    from app.application import create_app

    document = create_app(load_settings()).openapi()
    with report_errors():
        output_path.write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
    typer.echo(f"Wrote {output_path}.")


if __name__ == "__main__":
    cli()
