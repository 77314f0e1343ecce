"""Spans of a term in its examples, in the UTF-16 code units that JavaScript strings use."""

import re
from collections.abc import Iterator

from app.publishing.faults import Fault
from app.schemas import ExampleDetail, Term


def count_utf16_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def check_example_spans(term: Term) -> Iterator[Fault]:
    for index, detail in enumerate(term.example_details or []):
        start, end = detail.start_index, detail.end_index
        if start is None and end is None:
            continue
        length = count_utf16_units(term.examples[index])
        if start is None or end is None or not start < end <= length:
            message = f"expected startIndex < endIndex <= {length}, got {start} and {end}"
            yield Fault(f"term {term.id}", f"exampleDetails.{index}", message)


def add_missing_span(term: Term, example: str, detail: ExampleDetail) -> ExampleDetail:
    if detail.start_index is not None:
        return detail
    # An upper-case abbreviation such as "OR" must not match the word "or".
    flags = re.NOFLAG if term.term.isupper() else re.IGNORECASE
    match = re.search(rf"(?<!\w){re.escape(term.term)}(?!\w)", example, flags)
    if match is None:
        return detail
    return ExampleDetail(
        speaker=detail.speaker,
        start_index=count_utf16_units(example[: match.start()]),
        end_index=count_utf16_units(example[: match.end()]),
    )


def complete_example_details(term: Term) -> list[ExampleDetail]:
    """Return one detail per example, finding each missing span by a whole-word match."""
    details = term.example_details or [ExampleDetail() for _ in term.examples]
    return [
        add_missing_span(term, example, detail)
        for example, detail in zip(term.examples, details, strict=True)
    ]
