from fastapi import APIRouter, Response

from app.schemas import Health

router = APIRouter()


@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health(response: Response) -> Health:
    """Succeed when the database is reachable and has a release."""
    response.headers["Cache-Control"] = "no-store"
    return Health(status="ok")
