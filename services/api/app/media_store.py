"""The media directory: term media under topics/, and each release's catalog under catalogs/."""

import gzip
import hashlib
import re
import uuid
from pathlib import Path

from app.models import ReleaseRow
from app.schemas import MediaKind, Term

MEDIA_URL_PREFIX = "media"
CONTENT_TYPES: dict[MediaKind, dict[str, str]] = {
    "image": {
        ".webp": "image/webp",
        ".png": "image/png",
        ".jpg": "image/jpeg",
        ".jpeg": "image/jpeg",
        ".svg": "image/svg+xml",
    },
    "audio": {".mp3": "audio/mpeg", ".m4a": "audio/mp4", ".wav": "audio/wav"},
}
GZIP_LEVEL = 6
HASH_LENGTH = 16
MAX_SLUG_LENGTH = 64


def hash_content(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()[:HASH_LENGTH]


def create_slug(identifier: str) -> str:
    return re.sub(r"[^a-z0-9]+", "-", identifier.lower()).strip("-")[:MAX_SLUG_LENGTH] or "item"


def write_file_if_changed(path: Path, content: bytes) -> None:
    """Replace path atomically, unless its bytes already equal content."""
    if path.is_file() and path.read_bytes() == content:
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f".{uuid.uuid4().hex}.tmp")
    try:
        temporary_path.write_bytes(content)
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)


class MediaStore:
    def __init__(self, directory: Path) -> None:
        self.topics_directory = directory / "topics"
        self.catalogs_directory = directory / "catalogs"
        self.manifest_path = directory / "publish-manifest.json"

    def save_media(self, term: Term, extension: str, content: bytes) -> str:
        """Store content under a hashed name and return its path relative to the API's root URL."""
        file_name = f"{create_slug(term.id)}.{hash_content(content)}{extension}"
        relative_path = f"{create_slug(term.topic_id)}/{file_name}"
        write_file_if_changed(self.topics_directory / relative_path, content)
        return f"{MEDIA_URL_PREFIX}/{relative_path}"

    def get_media_path(self, url_path: str) -> Path:
        """Return the file for url_path, a result of save_media."""
        return self.topics_directory / url_path.removeprefix(f"{MEDIA_URL_PREFIX}/")

    def list_catalog_paths(self, version: int) -> list[Path]:
        return list(self.catalogs_directory.glob(f"{version}.*"))

    def get_catalog_path(self, release: ReleaseRow, *, compressed: bool) -> Path:
        extension = "json.gz" if compressed else "json"
        return self.catalogs_directory / f"{release.version}.{release.content_hash}.{extension}"

    def save_catalog(self, release: ReleaseRow, content: bytes) -> None:
        gzip_content = gzip.compress(content, compresslevel=GZIP_LEVEL, mtime=0)
        write_file_if_changed(self.get_catalog_path(release, compressed=False), content)
        write_file_if_changed(self.get_catalog_path(release, compressed=True), gzip_content)
