import re
from collections.abc import AsyncIterator
from functools import lru_cache
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response, status
from fastapi.responses import JSONResponse, StreamingResponse

from app.dependencies import LiveReleaseDependency, ServicesDependency
from app.schemas import Catalog, CatalogVersion

router = APIRouter()

REVALIDATION_HEADERS = {"Cache-Control": "public, no-cache"}
CHUNK_BYTES = 256 * 1024


# Two entries hold the live release's gzip and identity encodings.
@lru_cache(maxsize=2)
def read_catalog_file(path: Path, _mtime_ns: int) -> memoryview:
    """_mtime_ns is part of the cache key, so a file that publish has repaired is read again."""
    return memoryview(path.read_bytes())


async def iterate_chunks(content: memoryview) -> AsyncIterator[memoryview]:
    """Yield slices of content, so a slow connection buffers one chunk instead of a full copy."""
    for offset in range(0, len(content), CHUNK_BYTES):
        yield content[offset : offset + CHUNK_BYTES]


def accepts_gzip(accept_encoding: str) -> bool:
    codings = accept_encoding.lower().replace(" ", "").split(",")
    return any(re.fullmatch(r"gzip(;q=[0.]*[1-9][\d.]*)?", coding) for coding in codings)


def matches_etag(if_none_match: str, etag: str) -> bool:
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return "*" in candidates or etag.removeprefix("W/") in candidates


@router.head("/catalog", include_in_schema=False)
@router.get(
    "/catalog",
    response_model=Catalog | CatalogVersion,
    responses={304: {"description": "If-None-Match equals the live release's ETag."}},
)
async def get_catalog(
    request: Request,
    services: ServicesDependency,
    release: LiveReleaseDependency,
    version: Annotated[
        str | None, Query(description="If present, with any value, only the version is returned.")
    ] = None,
) -> Response:
    """Return the live catalog, or only its version."""
    if version is not None:
        document = CatalogVersion(version=release.version).to_document()
        return JSONResponse(document, headers=REVALIDATION_HEADERS)

    # The ETag is weak because the gzip and identity encodings share it.
    etag = f'W/"{release.version}-{release.content_hash}"'
    headers = {**REVALIDATION_HEADERS, "ETag": etag, "Vary": "Accept-Encoding"}
    if matches_etag(request.headers.get("If-None-Match", ""), etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)

    compressed = accepts_gzip(request.headers.get("Accept-Encoding", ""))
    path = services.media_store.get_catalog_path(release, compressed=compressed)
    if not path.is_file():
        raise HTTPException(
            status.HTTP_503_SERVICE_UNAVAILABLE,
            f"Catalog version {release.version} is missing from MEDIA_DIRECTORY; publish it again.",
        )
    if compressed:
        headers["Content-Encoding"] = "gzip"
    # Read on the event loop, once per release: threads would each load a copy on a cache miss.
    content = read_catalog_file(path, path.stat().st_mtime_ns)
    headers["Content-Length"] = str(len(content))
    return StreamingResponse(
        iterate_chunks(content), media_type="application/json", headers=headers
    )
