"""Consistency of the ids that link topics and terms."""

from collections import Counter
from collections.abc import Iterator

from app.publishing.faults import Fault
from app.schemas import Term, Topic


def find_duplicates(ids: list[str]) -> list[str]:
    return [identifier for identifier, count in Counter(ids).items() if count > 1]


def check_topics(
    topics: list[Topic], terms: list[Term], invalid_term_ids: set[str]
) -> Iterator[Fault]:
    """References to invalid_term_ids are skipped, because those terms have their own faults."""
    topic_ids_by_term_id = {term.id: term.topic_id for term in terms}
    for topic_id in find_duplicates([topic.id for topic in topics]):
        yield Fault(f"topic {topic_id}", "id", "is used by more than one topic")
    for topic in topics:
        subject = f"topic {topic.id}"
        if "/" in topic.id or topic.id in (".", ".."):
            yield Fault(subject, "id", "must be usable as one URL path segment")
        if "en" not in topic.titles:
            yield Fault(subject, "titles.en", "Field required")
        if topic.cover_term_id is not None and topic.cover_term_id not in topic.term_ids:
            yield Fault(subject, "coverTermId", f"{topic.cover_term_id!r} is not in termIds")
        for term_id in find_duplicates(topic.term_ids):
            yield Fault(subject, "termIds", f"{term_id!r} is listed more than once")
        for term_id in topic.term_ids:
            if term_id not in invalid_term_ids and topic_ids_by_term_id.get(term_id) != topic.id:
                yield Fault(subject, "termIds", f"no term of this topic has id {term_id!r}")


def check_terms(
    topics: list[Topic], terms: list[Term], invalid_topic_ids: set[str], invalid_term_ids: set[str]
) -> Iterator[Fault]:
    term_ids_by_topic_id = {topic.id: set(topic.term_ids) for topic in topics}
    term_ids = {term.id for term in terms} | invalid_term_ids
    for term_id in find_duplicates([term.id for term in terms]):
        yield Fault(f"term {term_id}", "id", "is used by more than one term")
    for term in terms:
        subject = f"term {term.id}"
        listed_ids = term_ids_by_topic_id.get(term.topic_id)
        if listed_ids is None and term.topic_id not in invalid_topic_ids:
            yield Fault(subject, "topicId", f"no topic has id {term.topic_id!r}")
        if listed_ids is not None and term.id not in listed_ids:
            yield Fault(subject, "topicId", f"termIds of topic {term.topic_id!r} omits this term")
        for synonym_id in term.synonym_ids or []:
            if synonym_id not in term_ids:
                yield Fault(subject, "synonymIds", f"no term has id {synonym_id!r}")
