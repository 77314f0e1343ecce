from alembic import context
from sqlalchemy import Connection

from app.database import open_engine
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
    with open_engine(Settings()) as engine, engine.begin() as new_connection:
        run_migrations(new_connection)
