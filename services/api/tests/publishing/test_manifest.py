import os
import shutil
from unittest.mock import Mock

import pytest
from sqlalchemy import delete

from app.models import CONTENT_TABLES, ReleaseRow
from app.publishing import manifest
from app.publishing.faults import InvalidCatalogError
from app.publishing.release import PublishResult
from tests.catalog_source import CatalogSource

SECOND_RELEASE = PublishResult(version=2, is_changed=True)


@pytest.fixture(autouse=True)
def trust_recent_timestamps(monkeypatch):
    monkeypatch.setattr(manifest, "TIMESTAMP_RESOLUTION_NS", 0)


def is_publish_skipped(source):
    track_progress = Mock(side_effect=iter)
    source.publish_file(track_progress)
    return not track_progress.called


def edit_preserving_size_and_mtime(path):
    status = path.stat()
    path.write_bytes(path.read_bytes()[::-1])
    os.utime(path, ns=(status.st_atime_ns, status.st_mtime_ns))


def test_repeated_publish_is_skipped(source):
    source.publish_file()

    assert is_publish_skipped(source)


def test_inputs_within_the_timestamp_resolution_are_read_again(source, monkeypatch):
    monkeypatch.setattr(manifest, "TIMESTAMP_RESOLUTION_NS", 10**18)
    source.publish_file()

    assert not is_publish_skipped(source)


def test_corrupt_manifest_is_ignored(source):
    source.publish_file()
    source.media_store.manifest_path.write_bytes(b"{")

    assert not is_publish_skipped(source)


def test_edited_catalog_is_published(source):
    source.publish_file()
    source.full_term["layTerm"] = "a fast pulse"

    assert source.publish_document() == SECOND_RELEASE


def test_media_edit_that_preserves_size_and_mtime_is_published(source):
    source.publish_file()
    edit_preserving_size_and_mtime(source.directory / source.full_term["audioPath"])

    assert source.publish_file() == SECOND_RELEASE


def test_media_edit_during_a_publish_is_published_by_the_next(source):
    def edit_after_copying(terms):
        yield from terms
        (source.directory / source.full_term["imagePath"]).write_bytes(b"new picture")

    source.publish_file(edit_after_copying)

    assert source.publish_file() == SECOND_RELEASE


def test_deleted_source_media_is_refused(source):
    source.publish_file()
    (source.directory / source.full_term["audioPath"]).unlink()

    with pytest.raises(InvalidCatalogError, match="does not exist"):
        source.publish_file()


def test_catalog_at_another_path_is_published(source, tmp_path):
    source.publish_file()
    other_source = CatalogSource(tmp_path / "other", source.engine, source.media_store)
    other_source.full_term["layTerm"] = "a fast pulse"

    assert other_source.publish_document() == SECOND_RELEASE


@pytest.mark.parametrize(
    "tables", [CONTENT_TABLES, (*CONTENT_TABLES, ReleaseRow)], ids=["content", "all"]
)
def test_emptied_tables_are_restored(client, source, engine, tables):
    source.publish_file()
    expected_body = client.get("/media/vital-signs").json()
    with engine.begin() as connection:
        for table in tables:
            connection.execute(delete(table))

    source.publish_file()

    assert client.get("/media/vital-signs").json() == expected_body


@pytest.mark.parametrize("directory_name", ["topics", "catalogs"])
def test_deleted_store_directory_is_restored(source, settings, directory_name):
    source.publish_file()
    directory = settings.media_directory / directory_name
    expected_paths = set(directory.rglob("*"))
    shutil.rmtree(directory)

    source.publish_file()

    assert set(directory.rglob("*")) == expected_paths


@pytest.mark.parametrize("pattern", ["*.webp", "*.json.gz"])
def test_corrupt_stored_file_is_restored(source, settings, tmp_path, pattern):
    source.publish_file()
    [path] = settings.media_directory.rglob(pattern)
    expected_content = path.read_bytes()
    corrupt_path = shutil.copy2(path, tmp_path / "corrupt")
    edit_preserving_size_and_mtime(corrupt_path)
    corrupt_path.replace(path)

    source.publish_file()

    assert path.read_bytes() == expected_content
