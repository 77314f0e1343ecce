import pytest
from pydantic import ValidationError

from app.settings import Settings


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_urls_use_psycopg(scheme):
    settings = Settings(database_url=f"{scheme}://user:p%40ss@db.example/wardspeak")

    assert settings.database_url == "postgresql+psycopg://user:p%40ss@db.example/wardspeak"


def test_empty_database_url_selects_sqlite(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "")

    assert Settings().database_url.startswith("sqlite:///")


def test_unsupported_scheme_is_refused_without_the_password():
    with pytest.raises(ValidationError, match="not mysql") as exception_info:
        Settings(database_url="mysql://user:secret@db.example/wardspeak")

    assert "secret" not in str(exception_info.value)
