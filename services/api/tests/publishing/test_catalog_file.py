import os

import pytest

from app import limits
from app.publishing.catalog_file import load_catalog
from app.publishing.faults import InvalidCatalogError


def get_faults(source):
    source.save_document()
    with pytest.raises(InvalidCatalogError) as exception_info:
        load_catalog(source.path)
    return [str(fault) for fault in exception_info.value.faults]


def test_every_fault_is_listed_by_term_and_field(source):
    source.document["publishedAt"] = "2027-13-01"
    del source.full_term["definition"]
    source.full_term["frequencyRank"] = True
    source.minimal_term.update(synonymIds=["unknown"], audioPath="missing.mp3")

    assert [fault.split(": ")[:2] for fault in get_faults(source)] == [
        ["catalog", "publishedAt"],
        ["term tachycardia", "definition"],
        ["term tachycardia", "frequencyRank"],
        ["term oedema", "synonymIds"],
        ["term oedema", "audioPath"],
    ]


@pytest.mark.parametrize(
    ("changes", "expected_fault"),
    [
        ({"term": " "}, "term: must not be blank"),
        ({"ipa": " "}, "ipa: must not be blank"),
        ({"term": "a\0"}, "term: must not contain U+0000"),
        ({"definition": "x" * 1001}, "definition: String should have at most 1000 characters"),
        ({"examples": ["One."]}, "examples: List should have at least 3 items"),
        ({"translations": {"xx": "word"}}, "translations.xx"),
        ({"layterm": "a racing heart"}, "layterm: Extra inputs are not permitted"),
        ({"imagePath": "media/oedema.mp3"}, "imagePath: 'media/oedema.mp3' must end in one of"),
        (
            {"exampleDetails": [{"startIndex": 40, "endIndex": 49}, {}, {}]},
            "exampleDetails.0: expected startIndex < endIndex <= 48, got 40 and 49",
        ),
    ],
)
def test_invalid_term_is_refused(source, changes, expected_fault):
    source.full_term.update(changes)

    [fault] = get_faults(source)

    assert fault.startswith(f"term tachycardia: {expected_fault}")


@pytest.mark.parametrize(
    ("changes", "expected_fault"),
    [
        ({"id": "a/b"}, "topic a/b: id: must be usable as one URL path segment"),
        ({"id": "other"}, "term oedema: topicId: no topic has id 'vital-signs'"),
        ({"titles": {"es": "Signos"}}, "topic vital-signs: titles.en: Field required"),
        ({"coverTermId": "x"}, "topic vital-signs: coverTermId: 'x' is not in termIds"),
        ({"termIds": ["x"]}, "topic vital-signs: termIds: no term of this topic has id 'x'"),
        ({"termIds": ["x", "x"]}, "topic vital-signs: termIds: 'x' is listed more than once"),
        ({"termIds": []}, "term oedema: topicId: termIds of topic 'vital-signs' omits this term"),
    ],
)
def test_invalid_topic_is_refused(source, changes, expected_fault):
    source.topic.update(changes)

    assert expected_fault in get_faults(source)


def test_duplicate_ids_are_refused(source):
    source.document["topics"].append(source.topic)
    source.document["terms"].append(source.minimal_term)

    assert get_faults(source) == [
        "topic vital-signs: id: is used by more than one topic",
        "term oedema: id: is used by more than one term",
    ]


def test_term_without_id_is_named_by_index(source):
    del source.minimal_term["id"]

    assert "term at index 1: id: Field required" in get_faults(source)


@pytest.mark.parametrize(
    "image_path", ["../outside.png", "{parent}/outside.png", "link.png", "parent-link/outside.png"]
)
def test_media_path_outside_the_catalog_directory_is_refused(source, tmp_path, image_path):
    (tmp_path / "outside.png").write_bytes(b"outside")
    (source.directory / "link.png").symlink_to(tmp_path / "outside.png")
    (source.directory / "parent-link").symlink_to(tmp_path)
    source.full_term["imagePath"] = image_path.format(parent=tmp_path)

    [fault] = get_faults(source)

    assert fault.endswith("is outside the catalog file's directory")


@pytest.mark.parametrize("size_bytes", [0, limits.MAX_MEDIA_FILE_BYTES + 1])
def test_empty_or_oversized_media_file_is_refused(source, size_bytes):
    os.truncate(source.directory / source.full_term["audioPath"], size_bytes)

    [fault] = get_faults(source)

    assert f"has {size_bytes} bytes" in fault


def test_oversized_media_total_is_refused(source, monkeypatch):
    monkeypatch.setattr(limits, "MAX_TOTAL_MEDIA_BYTES", 100)

    [fault] = get_faults(source)

    assert fault.endswith("the limit is 100")


@pytest.mark.parametrize(
    ("field", "limit"), [("terms", limits.MAX_TERM_COUNT), ("topics", limits.MAX_TOPIC_COUNT)]
)
def test_excess_items_give_a_single_fault(source, field, limit):
    source.document[field] = [{}] * (limit + 1)

    [fault] = get_faults(source)

    assert f"at most {limit} items" in fault


def test_overlong_id_is_refused(source):
    source.minimal_term["id"] = "x" * (limits.MAX_ID_LENGTH + 1)

    assert f"at most {limits.MAX_ID_LENGTH} characters" in get_faults(source)[0]


@pytest.mark.parametrize("published_at", ["2027-01-09T10:00:00+01", "2027-01-09T100000Z"])
def test_date_that_javascript_cannot_parse_is_refused(source, published_at):
    source.document["publishedAt"] = published_at

    [fault] = get_faults(source)

    assert fault.startswith("catalog: publishedAt: must be a date such as")


def test_oversized_catalog_file_is_refused(source):
    os.truncate(source.path, limits.MAX_CATALOG_BYTES + 1)

    with pytest.raises(InvalidCatalogError, match=f"the limit is {limits.MAX_CATALOG_BYTES}"):
        load_catalog(source.path)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b'{\n"version": }', "line 2", id="syntax error"),
        pytest.param('{"a": "é"}'.encode("latin-1"), "not valid UTF-8", id="Latin-1"),
        pytest.param(b"[]", "must contain a JSON object", id="array"),
        pytest.param(b"[" * 100_000, "recursion limit", id="deep nesting"),
    ],
)
def test_unreadable_file_is_refused(source, content, expected_message):
    source.path.write_bytes(content)

    with pytest.raises(InvalidCatalogError, match=expected_message):
        load_catalog(source.path)
