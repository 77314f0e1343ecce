"""Records a publish's inputs and outputs, so that an identical publish can be skipped."""

from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel, ValidationError
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.models import CONTENT_TABLES
from app.queries import find_live_release

# Two writes within this interval can give a file the same timestamps.
TIMESTAMP_RESOLUTION_NS = 1_000_000_000


class FileState(NamedTuple):
    inode: int
    size_bytes: int
    mtime_ns: int
    # Unlike mtime, a copy or an archive tool cannot preserve ctime.
    ctime_ns: int


class DatabaseState(NamedTuple):
    version: int
    content_hash: str
    row_counts: list[int]


class PublishManifest(BaseModel):
    catalog_path: Path
    database_state: DatabaseState | None
    file_states: dict[Path, FileState]


def read_file_state(path: Path) -> FileState:
    status = path.stat()
    return FileState(status.st_ino, status.st_size, status.st_mtime_ns, status.st_ctime_ns)


def read_file_states(paths: list[Path]) -> dict[Path, FileState]:
    return {path.absolute(): read_file_state(path) for path in paths}


def has_reliable_timestamps(file_states: dict[Path, FileState], read_time_ns: int) -> bool:
    """Return whether any write after read_time_ns is certain to change file_states."""
    return all(
        max(state.mtime_ns, state.ctime_ns) + TIMESTAMP_RESOLUTION_NS < read_time_ns
        for state in file_states.values()
    )


def read_database_state(session: Session) -> DatabaseState | None:
    release = find_live_release(session)
    if release is None:
        return None
    row_counts = [
        session.scalars(select(func.count()).select_from(table)).one() for table in CONTENT_TABLES
    ]
    return DatabaseState(release.version, release.content_hash, row_counts)


def find_unchanged_version(manifest_path: Path, catalog_path: Path, session: Session) -> int | None:
    """Return the live version if it came from catalog_path and every recorded state is current."""
    try:
        manifest = PublishManifest.model_validate_json(manifest_path.read_bytes())
        has_current_files = manifest.catalog_path == catalog_path and all(
            read_file_state(path) == state for path, state in manifest.file_states.items()
        )
    except (OSError, ValidationError):
        return None
    database_state = read_database_state(session)
    if has_current_files and database_state and database_state == manifest.database_state:
        return database_state.version
    return None
