"""Create the release, topic, term and media file tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    publish_lock = op.create_table(
        "publish_lock", sa.Column("id", sa.Integer, primary_key=True, autoincrement=False)
    )
    op.bulk_insert(publish_lock, [{"id": 1}])
    op.create_table(
        "releases",
        sa.Column("version", sa.BigInteger, primary_key=True, autoincrement=False),
        sa.Column("content_hash", sa.String, nullable=False),
        sa.Column("published_at", sa.String, nullable=False),
    )
    op.create_table(
        "topics",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("document", sa.JSON, nullable=False),
    )
    op.create_table(
        "terms",
        sa.Column("id", sa.String, primary_key=True),
        sa.Column("topic_id", sa.String, sa.ForeignKey("topics.id"), nullable=False, index=True),
        sa.Column("frequency_rank", sa.BigInteger, nullable=False),
        sa.Column("document", sa.JSON, nullable=False),
    )
    op.create_table(
        "media_files",
        sa.Column("term_id", sa.String, sa.ForeignKey("terms.id"), primary_key=True),
        sa.Column("kind", sa.String, primary_key=True),
        sa.Column("path", sa.String, nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
    )


def downgrade() -> None:
    for table_name in ("media_files", "terms", "topics", "releases", "publish_lock"):
        op.drop_table(table_name)
