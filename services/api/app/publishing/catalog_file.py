"""Reads and validates an editor's catalog file."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated

from pydantic import Field, ValidationError
from pydantic_core import from_json

from app import limits
from app.publishing.example_spans import check_example_spans
from app.publishing.faults import Fault, InvalidCatalogError, convert_validation_error
from app.publishing.media_sources import check_media
from app.publishing.references import check_terms, check_topics
from app.schemas import Catalog, Schema, Term, Topic


class CatalogItems(Schema, extra="ignore"):
    """Unvalidated items. Each is validated separately, so one fault does not hide the others."""

    topics: Annotated[list[object], Field(min_length=1, max_length=limits.MAX_TOPIC_COUNT)]
    terms: Annotated[list[object], Field(min_length=1, max_length=limits.MAX_TERM_COUNT)]


@dataclass
class ValidatedItems[Item]:
    valid: list[Item] = field(default_factory=list)
    invalid_ids: set[str] = field(default_factory=set)
    faults: list[Fault] = field(default_factory=list)


def validate_items[Item: Schema](
    model: type[Item], documents: list[object]
) -> ValidatedItems[Item]:
    items = ValidatedItems[Item]()
    for index, document in enumerate(documents):
        try:
            items.valid.append(model.model_validate(document))
        except ValidationError as error:
            item_id = document.get("id") if isinstance(document, dict) else None
            label = str(item_id or f"at index {index}")[: limits.MAX_ID_LENGTH]
            items.invalid_ids.add(label)
            items.faults += convert_validation_error(f"{model.__name__.lower()} {label}", error)
    return items


def read_json_object(path: Path) -> dict[str, object]:
    size_bytes = path.stat().st_size
    if size_bytes > limits.MAX_CATALOG_BYTES:
        raise ValueError(f"has {size_bytes} bytes; the limit is {limits.MAX_CATALOG_BYTES}")
    try:
        document = from_json(path.read_text(encoding="utf-8-sig"))
    except ValueError as error:
        raise ValueError(f"is not valid UTF-8 JSON: {error}") from error
    if not isinstance(document, dict):
        raise ValueError("must contain a JSON object")
    return document


def load_catalog(path: Path) -> Catalog:
    """Return the catalog at path, or raise InvalidCatalogError with every fault in it."""
    try:
        document = read_json_object(path)
        items = CatalogItems.model_validate(document)
    except ValidationError as error:
        raise InvalidCatalogError(convert_validation_error("catalog", error)) from error
    except ValueError as error:
        raise InvalidCatalogError([Fault(path.name, "", str(error))]) from error

    topics = validate_items(Topic, items.topics)
    terms = validate_items(Term, items.terms)
    faults = [
        *topics.faults,
        *terms.faults,
        *check_topics(topics.valid, terms.valid, terms.invalid_ids),
        *check_terms(topics.valid, terms.valid, topics.invalid_ids, terms.invalid_ids),
        *(fault for term in terms.valid for fault in check_example_spans(term)),
        *check_media(terms.valid, path.parent),
    ]
    try:
        catalog = Catalog.model_validate({**document, "topics": topics.valid, "terms": terms.valid})
    except ValidationError as error:
        raise InvalidCatalogError(convert_validation_error("catalog", error) + faults) from error
    if faults:
        raise InvalidCatalogError(faults)
    return catalog
