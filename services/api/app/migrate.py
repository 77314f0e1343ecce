from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine

from app.settings import SERVICE_DIRECTORY


def create_alembic_config(connection: Connection) -> Config:
    return Config(
        toml_file=SERVICE_DIRECTORY / "pyproject.toml", attributes={"connection": connection}
    )


def upgrade_database(engine: Engine, revision: str = "head") -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), revision)
