"""Database tables. releases keeps every release; the content tables hold only the live one."""

from typing import Any

from sqlalchemy import JSON, BigInteger, ForeignKey
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class PublishLockRow(Base):
    """A single row. Updating it serializes publish transactions on PostgreSQL and SQLite."""

    __tablename__ = "publish_lock"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)


class ReleaseRow(Base):
    """The row with the highest version is the live release."""

    __tablename__ = "releases"

    version: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    content_hash: Mapped[str]
    published_at: Mapped[str]


class TopicRow(Base):
    __tablename__ = "topics"

    id: Mapped[str] = mapped_column(primary_key=True)
    document: Mapped[dict[str, Any]] = mapped_column(JSON)


class TermRow(Base):
    __tablename__ = "terms"

    id: Mapped[str] = mapped_column(primary_key=True)
    topic_id: Mapped[str] = mapped_column(ForeignKey("topics.id"), index=True)
    frequency_rank: Mapped[int] = mapped_column(BigInteger)
    document: Mapped[dict[str, Any]] = mapped_column(JSON)


class MediaFileRow(Base):
    __tablename__ = "media_files"

    term_id: Mapped[str] = mapped_column(ForeignKey("terms.id"), primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    path: Mapped[str]
    size_bytes: Mapped[int]


# In deletion order: each table references the next.
CONTENT_TABLES = (MediaFileRow, TermRow, TopicRow)
