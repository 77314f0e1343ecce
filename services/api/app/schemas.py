"""The catalog format and the API's response bodies."""

import re
import unicodedata
from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from app.limits import MAX_ID_LENGTH, MAX_TEXT_LENGTH

JAVASCRIPT_MAX_SAFE_INTEGER = 2**53 - 1
# The ISO 8601 forms that JavaScript parses. Python accepts more.
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?")


def normalize_text(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be blank")
    if "\0" in text:
        raise ValueError("must not contain U+0000")
    return unicodedata.normalize("NFC", text).replace("\N{NO-BREAK SPACE}", " ")


def validate_iso_date(text: str) -> str:
    if not ISO_DATE_PATTERN.fullmatch(text):
        raise ValueError(f"must be a date such as 2027-01-31 or 2027-01-31T08:00:00Z, not {text!r}")
    datetime.fromisoformat(text)
    return text


def convert_whole_float(value: object) -> object:
    return int(value) if isinstance(value, float) and value.is_integer() else value


Id = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_ID_LENGTH),
    AfterValidator(normalize_text),
]
Text = Annotated[str, Field(max_length=MAX_TEXT_LENGTH), AfterValidator(normalize_text)]
IsoDate = Annotated[Text, AfterValidator(validate_iso_date)]
SafeInteger = Annotated[
    int,
    Field(strict=True, ge=0, le=JAVASCRIPT_MAX_SAFE_INTEGER),
    BeforeValidator(convert_whole_float),
]
Language = Literal[
    "en", "es", "pt", "fr", "de", "ru", "it", "tr", "pl", "hi", "ko", "vi", "id", "ar"
]
MediaKind = Literal["image", "audio"]


def remove_null_types(json_schema: dict[str, Any]) -> None:
    """Describe optional fields as absent, never null, which is how responses send them."""
    for field_schema in json_schema["properties"].values():
        match field_schema:
            case {"anyOf": [value_schema, {"type": "null"}]}:
                del field_schema["anyOf"]
                field_schema.update(value_schema)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        json_schema_extra=remove_null_types,
    )

    def to_document(self) -> dict[str, Any]:
        return self.model_dump(by_alias=True, exclude_none=True)


class Variant(Schema):
    kind: Literal["us", "abbreviation", "fullForm", "medicalName"]
    text: Text


class WordPart(Schema):
    text: Text
    meaning: Text


class ExampleDetail(Schema):
    """An example's speaker and the term's span in UTF-16 code units; endIndex is exclusive."""

    speaker: Literal["fromPatient", "toPatient", "toColleague", "inNotes"] | None = None
    start_index: SafeInteger | None = None
    end_index: SafeInteger | None = None


class Term(Schema):
    id: Id
    topic_id: Id
    term: Text
    ipa: Text | None = None
    part_of_speech: (
        Literal["noun", "verb", "adjective", "adverb", "phrase", "abbreviation"] | None
    ) = None
    definition: Text
    variants: list[Variant] | None = None
    lay_term: Text | None = None
    word_parts: list[WordPart] | None = None
    synonym_ids: list[Id] | None = None
    translations: dict[Language, Text]
    examples: Annotated[list[Text], Field(min_length=3, max_length=3)]
    example_details: Annotated[list[ExampleDetail], Field(min_length=3, max_length=3)] | None = None
    image_path: Text
    audio_path: Text
    frequency_rank: SafeInteger


class Topic(Schema):
    id: Id
    group: Id
    titles: dict[Language, Text]
    order: SafeInteger
    term_ids: list[Id]
    roles: list[Literal["doctor", "nurse", "student", "other"]] | None = None
    exams: list[Literal["OET", "NCLEX", "USMLE", "PLAB", "IELTS"]] | None = None
    cover_term_id: Id | None = None


class Catalog(Schema):
    version: SafeInteger
    published_at: IsoDate
    topics: list[Topic]
    terms: list[Term]


class CatalogVersion(Schema):
    version: int


class MediaFile(Schema):
    term_id: str
    kind: MediaKind
    path: str = Field(description="Equals the term's imagePath or audioPath in the catalog.")
    url: str = Field(description="Absolute URL of the file.")
    size_bytes: int


class TopicMedia(Schema):
    topic_id: str
    files: list[MediaFile]


class Health(Schema):
    status: Literal["ok"]


class ErrorResponse(Schema):
    detail: str
