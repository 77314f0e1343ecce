from alembic import context
from sqlalchemy import Connection

from app.database import create_database_engine
from app.models import Base
from app.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_as_batch=True)
    with context.begin_transaction():
        context.run_migrations()


# app.migrate supplies a connection; the alembic command line does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_database_engine(Settings().database_url).begin() as new_connection:
        run_migrations(new_connection)
