from collections.abc import Callable, Iterable
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from app.media_store import MediaStore
from app.publishing.catalog_file import load_catalog
from app.publishing.example_spans import complete_example_details
from app.publishing.release import PublishResult, StoredMediaFile, save_release
from app.schemas import MediaKind, Term


def copy_media_file(
    source_path: Path, term: Term, kind: MediaKind, media_store: MediaStore
) -> StoredMediaFile:
    content = source_path.read_bytes()
    stored_path = media_store.save_media(term, source_path.suffix.lower(), content)
    return StoredMediaFile(term.id, kind, stored_path, len(content))


def publish_catalog(
    catalog_path: Path,
    engine: Engine,
    media_store: MediaStore,
    track_progress: Callable[[list[Term]], Iterable[Term]] = iter,
) -> PublishResult:
    """Validate and publish the catalog at catalog_path.

    Stored files have new names and the database commit comes last, so a failure at any step
    leaves the live release intact.
    """
    catalog = load_catalog(catalog_path)
    media_files: list[StoredMediaFile] = []
    for term in track_progress(catalog.terms):
        image = copy_media_file(catalog_path.parent / term.image_path, term, "image", media_store)
        audio = copy_media_file(catalog_path.parent / term.audio_path, term, "audio", media_store)
        media_files += [image, audio]
        term.image_path, term.audio_path = image.path, audio.path
        term.example_details = complete_example_details(term)
    with Session(engine) as session, session.begin():
        return save_release(session, media_store, catalog, media_files)
