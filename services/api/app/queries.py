from sqlalchemy import select
from sqlalchemy.orm import Session

from app.models import MediaFileRow, ReleaseRow, TermRow, TopicRow


def find_live_release(session: Session) -> ReleaseRow | None:
    return session.scalar(select(ReleaseRow).order_by(ReleaseRow.version.desc()).limit(1))


def find_topic_media(session: Session, topic_id: str) -> list[MediaFileRow] | None:
    """Return the topic's files in teaching order, or None if topic_id is unknown."""
    # PostgreSQL rejects U+0000 in a parameter, and no published id contains it.
    if "\0" in topic_id or session.get(TopicRow, topic_id) is None:
        return None
    statement = (
        select(MediaFileRow)
        .join(TermRow)
        .where(TermRow.topic_id == topic_id)
        .order_by(TermRow.frequency_rank, TermRow.id, MediaFileRow.kind.desc())
    )
    return list(session.scalars(statement))
