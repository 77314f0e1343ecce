from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

PATHS = ["/health", "/catalog", "/catalog?version", "/media/vital-signs"]


@contextmanager
def refuse_database_connections():
    def raise_connection_error(dialect, *_arguments):
        raise dialect.loaded_dbapi.OperationalError("connection to db.internal refused")

    event.listen(Engine, "do_connect", raise_connection_error)
    try:
        yield
    finally:
        event.remove(Engine, "do_connect", raise_connection_error)


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_succeeds_with_a_release(client, source, method):
    source.publish_document()

    assert client.request(method, "/health").status_code == 200


@pytest.mark.usefixtures("engine")
@pytest.mark.parametrize("path", PATHS)
def test_no_release_returns_503(client, path):
    response = client.get(path)

    assert response.status_code == 503
    assert response.json() == {"detail": "No catalog has been published."}


def test_unmigrated_database_returns_503(client):
    response = client.get("/catalog")

    assert response.status_code == 503
    assert "migrate" in response.json()["detail"]


@pytest.mark.parametrize("path", PATHS)
def test_unreachable_database_returns_503_until_it_recovers(client, source, path):
    source.publish_document()

    with refuse_database_connections():
        response = client.get(path)

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unreachable."}
    assert client.get(path).status_code == 200
