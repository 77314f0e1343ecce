import pytest
from fastapi.testclient import TestClient

from app.application import create_app


@pytest.fixture
def media_files(client, source):
    source.publish_document()
    return client.get("/media/vital-signs").json()["files"]


def test_paths_equal_the_catalog_paths(client, media_files):
    expected = [
        (term["id"], kind, term[f"{kind}Path"])
        for term in client.get("/catalog").json()["terms"]
        for kind in ("image", "audio")
    ]

    assert [(file["termId"], file["kind"], file["path"]) for file in media_files] == expected


def test_url_serves_the_source_file(client, source, media_files):
    expected_content = (source.directory / source.full_term["audioPath"]).read_bytes()

    assert media_files[1]["url"] == f"http://testserver/{media_files[1]['path']}"
    assert media_files[1]["sizeBytes"] == len(expected_content)
    assert client.get(media_files[1]["url"]).content == expected_content


def test_files_have_their_content_types(client, media_files):
    content_types = [client.get(file["url"]).headers["Content-Type"] for file in media_files]

    assert content_types == ["image/webp", "audio/mpeg", "image/png", "audio/mpeg"]


def test_files_are_immutable(client, media_files):
    assert "immutable" in client.get(media_files[0]["url"]).headers["Cache-Control"]


def test_audio_supports_range_requests(client, media_files):
    response = client.get(media_files[1]["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.content)) == (206, 2)


def test_urls_use_media_base_url(settings, media_files):
    cdn_settings = settings.model_copy(update={"media_base_url": "https://cdn.example/v1/"})

    with TestClient(create_app(cdn_settings)) as cdn_client:
        url = cdn_client.get("/media/vital-signs").json()["files"][0]["url"]

    assert url == f"https://cdn.example/v1/{media_files[0]['path']}"


@pytest.mark.usefixtures("media_files")
@pytest.mark.parametrize(
    "path",
    [
        "/media/unknown",
        "/media/%00",
        "/media/vital-signs/unknown.mp3",
        "/media/%2E%2E/%2E%2E/source/catalog.json",
    ],
)
def test_unknown_topic_or_file_returns_404(client, path):
    assert client.get(path).status_code == 404
