import json
import shutil
from pathlib import Path

from sqlalchemy import Engine

from app.media_store import MediaStore
from app.publishing.publish import publish_catalog
from app.publishing.release import PublishResult

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"


class CatalogSource:
    """An editable copy of the format 1 catalog fixture and its media."""

    def __init__(self, directory: Path, engine: Engine, media_store: MediaStore) -> None:
        shutil.copytree(FIXTURES_DIRECTORY / "catalog-format-1", directory)
        self.directory = directory
        self.engine = engine
        self.media_store = media_store
        self.path = directory / "catalog.json"
        self.document = json.loads(self.path.read_bytes())
        self.topic = self.document["topics"][0]
        # full_term has every optional field; minimal_term has none.
        self.full_term, self.minimal_term = self.document["terms"]

    def save_document(self) -> None:
        self.path.write_text(json.dumps(self.document), encoding="utf-8")

    def publish_file(self, track_progress=iter) -> PublishResult:
        return publish_catalog(self.path, self.engine, self.media_store, track_progress)

    def publish_document(self) -> PublishResult:
        self.save_document()
        return self.publish_file()
