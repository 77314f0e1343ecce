from pathlib import Path

from pydantic import HttpUrl, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVICE_DIRECTORY = Path(__file__).resolve().parent.parent


class Settings(BaseSettings):
    """Read from environment variables with the upper-case field names."""

    # DATABASE_URL may hold a password, so validation errors omit the input.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = f"sqlite:///{SERVICE_DIRECTORY / 'var' / 'wardspeak.sqlite3'}"
    media_directory: Path = SERVICE_DIRECTORY / "var" / "media"
    media_base_url: HttpUrl | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except ArgumentError as error:
            raise ValueError("must be a URL such as postgresql://user@host/database") from error
        if url.get_backend_name() == "sqlite":
            return database_url
        if url.get_backend_name() not in ("postgres", "postgresql"):
            raise ValueError(f"scheme must be postgresql or sqlite, not {url.drivername}")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)
