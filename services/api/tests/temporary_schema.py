import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.schema import CreateSchema, DropSchema

from app.database import open_engine
from app.settings import Settings


@contextmanager
def create_temporary_schema(postgresql_url: str) -> Iterator[str]:
    """Yield a URL confined to a new schema, so existing tables are never touched."""
    schema_name = f"test_{uuid.uuid4().hex}"
    with open_engine(Settings(database_url=postgresql_url)) as engine:
        with engine.begin() as connection:
            connection.execute(CreateSchema(schema_name))
        query = {"options": f"-csearch_path={schema_name}"}
        yield engine.url.update_query_dict(query).render_as_string(hide_password=False)
        with engine.begin() as connection:
            connection.execute(DropSchema(schema_name, cascade=True))
