import shutil

import pytest


@pytest.fixture(autouse=True)
def publish_fixture(source):
    source.publish_document()


def test_catalog_keeps_every_field_except_media_paths(client, source):
    catalog = client.get("/catalog").json()

    assert (catalog["version"], catalog["publishedAt"]) == (1, "2027-01-09")
    assert catalog["topics"] == [source.topic]
    term = catalog["terms"][0]
    assert term == source.full_term | {key: term[key] for key in ("imagePath", "audioPath")}


def test_absent_optional_fields_are_omitted(client):
    assert "null" not in client.get("/catalog").text


@pytest.mark.parametrize("query", ["version", "version=", "version=true"])
def test_version_query_returns_only_the_version(client, query):
    assert client.get(f"/catalog?{query}").json() == {"version": 1}


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [
        ("gzip", "gzip"),
        ("br;q=1.0, GZIP; q=0.8", "gzip"),
        ("identity", None),
        ("gzip;q=0", None),
        ("gzip;q=0.0, identity", None),
    ],
)
def test_content_encoding_follows_accept_encoding(client, accept_encoding, expected_encoding):
    response = client.get("/catalog", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert "Accept-Encoding" in response.headers["Vary"]
    assert len(response.json()["terms"]) == 2


def test_matching_etag_returns_304(client):
    etag = client.get("/catalog").headers["ETag"]

    response = client.get("/catalog", headers={"If-None-Match": f'"other", {etag}'})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_new_release_invalidates_etag(client, source):
    etag = client.get("/catalog").headers["ETag"]
    source.full_term["definition"] = "A heart rate above the normal range."
    source.publish_document()

    assert client.get("/catalog", headers={"If-None-Match": etag}).json()["version"] == 2


def test_any_origin_may_read(client):
    response = client.get("/catalog", headers={"Origin": "https://preview.example"})

    assert response.headers["Access-Control-Allow-Origin"] == "*"


def test_post_is_not_allowed(client):
    assert client.post("/catalog", json={}).status_code == 405


def test_missing_catalog_file_returns_503(client, source):
    shutil.rmtree(source.media_store.catalogs_directory)

    response = client.get("/catalog")

    assert response.status_code == 503
    assert "missing from MEDIA_DIRECTORY" in response.json()["detail"]
