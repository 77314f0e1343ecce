import os
import re
import shutil
import threading
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from app import limits
from app.publishing.faults import InvalidCatalogError
from app.publishing.release import PublishResult
from tests.catalog_source import CatalogSource

UNCHANGED = PublishResult(version=1, is_changed=False)


def get_modification_times(media_store):
    paths = [*media_store.topics_directory.rglob("*"), *media_store.catalogs_directory.iterdir()]
    return {path: path.stat().st_mtime_ns for path in paths}


def publish_concurrently(catalog_sources):
    barrier = threading.Barrier(len(catalog_sources))

    def wait_before_transaction(terms):
        yield from terms
        barrier.wait(timeout=60)

    def publish_source(source):
        source.save_document()
        return source.publish_file(wait_before_transaction)

    with ThreadPoolExecutor(len(catalog_sources)) as executor:
        return list(executor.map(publish_source, catalog_sources))


@pytest.fixture
def catalog_sources(source, tmp_path):
    return [
        CatalogSource(tmp_path / f"source-{index}", source.engine, source.media_store)
        for index in range(4)
    ]


def test_unchanged_content_rewrites_no_served_file(source):
    source.publish_document()
    expected_times = get_modification_times(source.media_store)
    source.document.update(version=9, publishedAt="2027-02-01T08:00:00Z")

    assert source.publish_document() == UNCHANGED
    assert get_modification_times(source.media_store) == expected_times


@pytest.mark.parametrize(("file_version", "expected_version"), [(1, 2), (2**40, 2**40)])
def test_version_is_the_greater_of_file_and_next(source, file_version, expected_version):
    source.publish_document()
    source.document["version"] = file_version
    source.full_term["layTerm"] = "a fast pulse"

    assert source.publish_document() == PublishResult(expected_version, is_changed=True)


@pytest.mark.parametrize(
    "transform_text",
    [
        lambda text: "\ufeff" + text,
        lambda text: text.replace("\n", "\r\n"),
        lambda text: unicodedata.normalize("NFD", text),
        lambda text: text.replace("racing heart", "racing\N{NO-BREAK SPACE}heart"),
        lambda text: text.replace('"order": 1', '"order": 1.0'),
    ],
    ids=["byte-order mark", "CRLF", "decomposed accents", "no-break space", "whole float"],
)
def test_equivalent_encodings_give_the_same_catalog(source, transform_text):
    source.publish_file()
    source.path.write_bytes(transform_text(source.path.read_text(encoding="utf-8")).encode())

    assert source.publish_file() == UNCHANGED


def test_changed_media_gets_a_new_path_and_keeps_the_old_one(client, source):
    source.publish_document()
    old_path = client.get("/catalog").json()["terms"][0]["imagePath"]
    (source.directory / source.full_term["imagePath"]).write_bytes(b"new picture")
    source.publish_document()

    new_path = client.get("/catalog").json()["terms"][0]["imagePath"]

    assert client.get(new_path).content == b"new picture"
    assert client.get(old_path).content.startswith(b"RIFF")


def test_stored_paths_have_only_safe_characters(client, source):
    source.topic["id"] = source.full_term["topicId"] = source.minimal_term["topicId"] = "Vitals #1"
    source.topic["termIds"][1] = source.minimal_term["id"] = "../Ödem?"
    source.publish_document()

    file = client.get("/media/Vitals%20%231").json()["files"][2]

    assert re.fullmatch(r"media/vitals-1/dem\.[0-9a-f]{16}\.png", file["path"])
    assert client.get(file["url"]).status_code == 200


def test_removed_term_is_absent_from_the_media_list(client, source):
    source.publish_document()
    source.document["terms"].pop()
    source.topic["termIds"].pop()
    source.publish_document()

    files = client.get("/media/vital-signs").json()["files"]

    assert {file["termId"] for file in files} == {"tachycardia"}


def test_missing_spans_are_whole_word_matches_in_utf16_units(client, source):
    source.minimal_term["examples"][1] = "🦶 oedema"
    source.publish_document()

    assert client.get("/catalog").json()["terms"][1]["exampleDetails"] == [
        {"startIndex": 0, "endIndex": 6},
        {"startIndex": 3, "endIndex": 9},
        {},
    ]


def test_unchanged_publish_restores_a_deleted_media_directory(client, source, settings):
    source.publish_document()
    expected_catalog = client.get("/catalog").json()
    shutil.rmtree(settings.media_directory)
    source.document["publishedAt"] = "2028-01-01"

    assert source.publish_document() == UNCHANGED
    assert client.get("/catalog").json() == expected_catalog
    assert client.get(expected_catalog["terms"][0]["audioPath"]).status_code == 200


def test_unchanged_publish_repairs_the_catalog_of_a_running_server(client, source):
    source.publish_document()
    for path in source.media_store.catalogs_directory.iterdir():
        os.truncate(path, 100)
    client.head("/catalog")

    source.publish_document()

    assert client.get("/catalog").json()["version"] == 1


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"imagePath": "../outside.png"}, id="path outside the directory"),
        pytest.param({"definition": "x" * (limits.MAX_TEXT_LENGTH + 1)}, id="past a size limit"),
    ],
)
def test_refused_catalog_leaves_the_live_release(client, source, tmp_path, changes):
    (tmp_path / "outside.png").write_bytes(b"outside")
    source.publish_document()
    expected_catalog = client.get("/catalog").json()
    source.full_term.update(changes)

    with pytest.raises(InvalidCatalogError):
        source.publish_document()

    assert client.get("/catalog").json() == expected_catalog


@pytest.mark.parametrize("error_type", [OSError, KeyboardInterrupt])
@pytest.mark.parametrize(
    "failing_function",
    [
        "pathlib.Path.replace",
        "app.media_store.MediaStore.save_catalog",
        "sqlalchemy.engine.RootTransaction.commit",
    ],
)
def test_failed_publish_leaves_the_live_release(client, source, failing_function, error_type):
    source.publish_document()
    paths = ["/catalog", "/media/vital-signs"]
    expected_bodies = [client.get(path).json() for path in paths]
    (source.directory / source.full_term["imagePath"]).write_bytes(b"new picture")

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(failing_function, Mock(side_effect=error_type))
        with pytest.raises(error_type):
            source.publish_file()

    assert [client.get(path).json() for path in paths] == expected_bodies
    assert source.publish_file() == PublishResult(version=2, is_changed=True)


def test_concurrent_publishes_get_consecutive_versions(client, catalog_sources):
    for index, source in enumerate(catalog_sources):
        source.full_term["layTerm"] = f"lay term {index}"

    versions = [result.version for result in publish_concurrently(catalog_sources)]

    assert sorted(versions) == [1, 2, 3, 4]
    assert client.get("/catalog").json()["terms"][0]["layTerm"] == f"lay term {versions.index(4)}"


def test_concurrent_publishes_of_equal_content_create_one_release(catalog_sources):
    assert publish_concurrently(catalog_sources).count(UNCHANGED) == len(catalog_sources) - 1
