"""Makes a validated catalog, whose media is already stored, the live release."""

import json
from dataclasses import asdict, dataclass
from typing import Any

from sqlalchemy import delete, insert, update
from sqlalchemy.orm import Session

from app.media_store import MediaStore, hash_content
from app.models import CONTENT_TABLES, MediaFileRow, PublishLockRow, ReleaseRow, TermRow, TopicRow
from app.queries import find_live_release
from app.schemas import Catalog, MediaKind


@dataclass(frozen=True)
class StoredMediaFile:
    term_id: str
    kind: MediaKind
    path: str
    size_bytes: int


@dataclass(frozen=True)
class PublishResult:
    version: int
    is_changed: bool


def serialize_document(document: dict[str, Any]) -> bytes:
    return json.dumps(document, ensure_ascii=False, separators=(",", ":"), sort_keys=True).encode()


def replace_content(
    session: Session, content: dict[str, Any], media_files: list[StoredMediaFile]
) -> None:
    for table in CONTENT_TABLES:
        session.execute(delete(table))
    topic_rows = [{"id": topic["id"], "document": topic} for topic in content["topics"]]
    term_rows = [
        {
            "id": term["id"],
            "topic_id": term["topicId"],
            "frequency_rank": term["frequencyRank"],
            "document": term,
        }
        for term in content["terms"]
    ]
    session.execute(insert(TopicRow), topic_rows)
    session.execute(insert(TermRow), term_rows)
    session.execute(insert(MediaFileRow), [asdict(media_file) for media_file in media_files])


def save_release(
    session: Session, media_store: MediaStore, catalog: Catalog, media_files: list[StoredMediaFile]
) -> PublishResult:
    """Write the catalog's files and rows. The release becomes live when session commits."""
    document = catalog.to_document()
    content = {"topics": document["topics"], "terms": document["terms"]}
    content_hash = hash_content(serialize_document(content))

    session.execute(update(PublishLockRow).values(id=PublishLockRow.id))
    release = live_release = find_live_release(session)
    if release is None or release.content_hash != content_hash:
        release = ReleaseRow(
            version=max(catalog.version, live_release.version + 1 if live_release else 1),
            content_hash=content_hash,
            published_at=catalog.published_at,
        )
        session.add(release)

    # For unchanged content this only restores missing or corrupt rows and catalog files.
    replace_content(session, content, media_files)
    header = {"version": release.version, "publishedAt": release.published_at}
    media_store.save_catalog(release, serialize_document(header | content))
    return PublishResult(release.version, is_changed=release is not live_release)
