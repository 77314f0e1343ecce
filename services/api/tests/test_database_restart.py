"""Tests that stop and start the PostgreSQL server at TEST_DATABASE_URL."""

import os
import shlex
import subprocess
from contextlib import ExitStack, contextmanager

import pytest
from sqlalchemy.exc import OperationalError

from app.media_store import MediaStore

REQUIRED_VARIABLES = {
    "TEST_DATABASE_URL",
    "TEST_DATABASE_STOP_COMMAND",
    "TEST_DATABASE_START_COMMAND",
}

pytestmark = pytest.mark.skipif(
    not REQUIRED_VARIABLES.issubset(os.environ), reason=f"requires {sorted(REQUIRED_VARIABLES)}"
)


@contextmanager
def stop_database():
    subprocess.run(shlex.split(os.environ["TEST_DATABASE_STOP_COMMAND"]), check=True)
    try:
        yield
    finally:
        subprocess.run(shlex.split(os.environ["TEST_DATABASE_START_COMMAND"]), check=True)


def test_stopped_database_returns_503(client, source):
    source.publish_document()
    client.get("/catalog")

    with stop_database():
        response = client.get("/catalog")

    assert response.status_code == 503
    assert response.json() == {"detail": "The database is unreachable."}


def test_first_request_after_a_restart_returns_the_same_catalog(client, source):
    source.publish_document()
    expected_catalog = client.get("/catalog").json()

    with stop_database():
        pass

    assert client.get("/catalog").json() == expected_catalog


def test_stop_before_the_commit_of_a_publish_leaves_the_live_release(client, source, monkeypatch):
    source.publish_document()
    expected_catalog = client.get("/catalog").json()
    source.minimal_term["definition"] = "A changed definition."

    with ExitStack() as exit_stack:
        monkeypatch.setattr(
            MediaStore, "save_catalog", lambda *_: exit_stack.enter_context(stop_database())
        )
        with pytest.raises(OperationalError):
            source.publish_document()

    assert client.get("/catalog").json() == expected_catalog
