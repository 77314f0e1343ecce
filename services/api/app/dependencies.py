from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, HTTPException, Request, status
from sqlalchemy.orm import Session, sessionmaker

from app.media_store import MediaStore
from app.models import ReleaseRow
from app.queries import find_live_release
from app.settings import Settings


@dataclass(frozen=True)
class Services:
    settings: Settings
    # Routes close each session before responding, so a slow download holds no connection.
    session_factory: sessionmaker[Session]
    media_store: MediaStore


async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]


def get_live_release(services: ServicesDependency) -> ReleaseRow:
    with services.session_factory() as session:
        release = find_live_release(session)
    if release is None:
        raise HTTPException(status.HTTP_503_SERVICE_UNAVAILABLE, "No catalog has been published.")
    return release


LiveReleaseDependency = Annotated[ReleaseRow, Depends(get_live_release)]
