"""The media files that a catalog file refers to."""

from collections.abc import Iterator
from pathlib import Path

from app import limits
from app.media_store import CONTENT_TYPES
from app.publishing.faults import Fault
from app.schemas import MediaKind, Term


def get_media_paths(term: Term) -> dict[MediaKind, str]:
    return {"image": term.image_path, "audio": term.audio_path}


def list_media_paths(terms: list[Term]) -> list[str]:
    return [path for term in terms for path in get_media_paths(term).values()]


def validate_media_file(catalog_directory: Path, media_path: str, kind: MediaKind) -> int:
    """Return the file's size in bytes, or raise ValueError. catalog_directory is resolved."""
    if Path(media_path).suffix.lower() not in CONTENT_TYPES[kind]:
        raise ValueError(f"must end in one of {', '.join(CONTENT_TYPES[kind])}")
    resolved_path = (catalog_directory / media_path).resolve()
    if resolved_path.parts[: len(catalog_directory.parts)] != catalog_directory.parts:
        raise ValueError("is outside the catalog file's directory")
    if not resolved_path.is_file():
        raise ValueError("does not exist or is not a regular file")
    size_bytes = resolved_path.stat().st_size
    if not 0 < size_bytes <= limits.MAX_MEDIA_FILE_BYTES:
        raise ValueError(f"has {size_bytes} bytes, expected 1 to {limits.MAX_MEDIA_FILE_BYTES}")
    return size_bytes


def check_media(terms: list[Term], catalog_directory: Path) -> Iterator[Fault]:
    resolved_directory = catalog_directory.resolve()
    total_bytes = 0
    for term in terms:
        for kind, media_path in get_media_paths(term).items():
            try:
                total_bytes += validate_media_file(resolved_directory, media_path, kind)
            # Path.resolve raises RuntimeError on a symbolic link loop.
            except (ValueError, OSError, RuntimeError) as error:
                yield Fault(f"term {term.id}", f"{kind}Path", f"{media_path!r} {error}")
    if total_bytes > limits.MAX_TOTAL_MEDIA_BYTES:
        message = f"media totals {total_bytes} bytes; the limit is {limits.MAX_TOTAL_MEDIA_BYTES}"
        yield Fault("catalog", "terms", message)
