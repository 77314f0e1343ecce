import time
from collections.abc import Callable, Iterable
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from app.media_store import MediaStore, write_file_if_changed
from app.publishing.catalog_file import load_catalog
from app.publishing.example_spans import complete_example_details
from app.publishing.manifest import (
    PublishManifest,
    find_unchanged_version,
    has_reliable_timestamps,
    read_database_state,
    read_file_states,
)
from app.publishing.media_sources import list_media_paths
from app.publishing.release import PublishResult, StoredMediaFile, save_release
from app.schemas import MediaKind, Term
from app.settings import SERVICE_DIRECTORY


def copy_media_file(
    source_path: Path, term: Term, kind: MediaKind, media_store: MediaStore
) -> StoredMediaFile:
    content = source_path.read_bytes()
    stored_path = media_store.save_media(term, source_path.suffix.lower(), content)
    return StoredMediaFile(term.id, kind, stored_path, len(content))


def store_media(
    terms: Iterable[Term], source_directory: Path, media_store: MediaStore
) -> list[StoredMediaFile]:
    """Copy the media of terms to media_store, and replace their paths with the stored ones."""
    media_files: list[StoredMediaFile] = []
    for term in terms:
        image = copy_media_file(source_directory / term.image_path, term, "image", media_store)
        audio = copy_media_file(source_directory / term.audio_path, term, "audio", media_store)
        media_files += [image, audio]
        term.image_path, term.audio_path = image.path, audio.path
    return media_files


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
    catalog_path = catalog_path.absolute()
    source_directory = catalog_path.parent
    with Session(engine) as session:
        version = find_unchanged_version(media_store.manifest_path, catalog_path, session)
    if version is not None:
        return PublishResult(version, is_changed=False)

    # Each input's state is read before its content, so the next publish detects a concurrent edit.
    start_time_ns = time.time_ns()
    input_states = read_file_states([catalog_path, *SERVICE_DIRECTORY.glob("app/**/*.py")])
    catalog = load_catalog(catalog_path)
    input_states |= read_file_states(
        [source_directory / path for path in list_media_paths(catalog.terms)]
    )
    media_files = store_media(track_progress(catalog.terms), source_directory, media_store)
    for term in catalog.terms:
        term.example_details = complete_example_details(term)

    with Session(engine) as session, session.begin():
        result = save_release(session, media_store, catalog, media_files)
        if has_reliable_timestamps(input_states, start_time_ns):
            output_paths = [
                *(media_store.get_media_path(media_file.path) for media_file in media_files),
                *media_store.list_catalog_paths(result.version),
            ]
            manifest = PublishManifest(
                catalog_path=catalog_path,
                database_state=read_database_state(session),
                file_states=input_states | read_file_states(output_paths),
            )
            write_file_if_changed(media_store.manifest_path, manifest.model_dump_json().encode())
    return result
