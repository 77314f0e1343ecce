import mimetypes
from pathlib import Path
from typing import Annotated

import fastapi
from fastapi import APIRouter, HTTPException, Request, Response, status
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

from app.dependencies import ServicesDependency
from app.media_store import CONTENT_TYPES
from app.queries import find_topic_media
from app.routes.catalog import REVALIDATION_HEADERS
from app.schemas import ErrorResponse, MediaFile, TopicMedia

router = APIRouter()


class ImmutableMediaFiles(StaticFiles):
    def __init__(self, directory: Path) -> None:
        super().__init__(directory=directory, check_dir=False)
        # The system's MIME table varies, and may lack WebP.
        for content_types in CONTENT_TYPES.values():
            for extension, content_type in content_types.items():
                mimetypes.add_type(content_type, extension)

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        # Sent without an Origin header too, because caches reuse the response for CORS requests.
        response.headers["Access-Control-Allow-Origin"] = "*"
        return response


@router.get(
    "/media/{topicId}",
    responses={404: {"model": ErrorResponse, "description": "The topic does not exist."}},
)
def get_topic_media(
    topic_id: Annotated[str, fastapi.Path(alias="topicId")],
    request: Request,
    response: Response,
    services: ServicesDependency,
) -> TopicMedia:
    """Return the image and audio URLs of a topic's terms."""
    with services.session_factory() as session:
        rows = find_topic_media(session, topic_id)
    if rows is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"No topic has id {topic_id!r}.")

    base_url = str(services.settings.media_base_url or request.base_url).rstrip("/")
    response.headers.update(REVALIDATION_HEADERS)
    files = [
        MediaFile(
            term_id=row.term_id,
            kind=row.kind,
            path=row.path,
            url=f"{base_url}/{row.path}",
            size_bytes=row.size_bytes,
        )
        for row in rows
    ]
    return TopicMedia(topic_id=topic_id, files=files)
