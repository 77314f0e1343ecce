import { createFinding, type Finding } from '../findings';
import type { WordParts } from '../topics/loadWordParts';
import type { Card, Topic } from '../topics/topicSchema';
import { findDuplicates } from './checkRepetition';

function checkTopic(topic: Topic, topics: Topic[]): Finding[] {
  const findings: Finding[] = [];
  if (!topic.declaredTermIds.includes(topic.coverTermId)) {
    const message = `coverTermId "${topic.coverTermId}" is not a term of this topic`;
    findings.push({ topicId: topic.id, checkName: 'unknown-reference', message });
  }
  const sameOrderTopic = topics.find((other) => other !== topic && other.order === topic.order);
  if (sameOrderTopic) {
    const message = `same order (${topic.order}) as ${sameOrderTopic.id}`;
    findings.push({ topicId: topic.id, checkName: 'duplicate', message });
  }
  return findings;
}

function checkCard(card: Card, wordParts: WordParts): Finding[] {
  const messages = card.wordParts
    .filter((key) => !wordParts.has(key))
    .map((key) => `wordParts: "${key}" is not a key of word-parts.yaml`);
  if (card.synonymIds.includes(card.id)) messages.push("synonymIds contains the card's own id");
  return messages.map((message) => createFinding(card, 'unknown-reference', message));
}

export function checkReferences(topics: Topic[], wordParts: WordParts): Finding[] {
  const cards = topics.flatMap((topic) => topic.cards);
  const ids = cards.map((card) => ({ card, value: card.id }));
  return [
    ...topics.flatMap((topic) => checkTopic(topic, topics)),
    ...findDuplicates('id', ids),
    ...cards.flatMap((card) => checkCard(card, wordParts)),
  ];
}

/** Needs the complete catalog, since a synonym may be in any topic. */
export function checkSynonymIds(topics: Topic[]): Finding[] {
  const termIds = new Set(topics.flatMap((topic) => topic.declaredTermIds));
  return topics
    .flatMap((topic) => topic.cards)
    .flatMap((card) =>
      card.synonymIds
        .filter((id) => !termIds.has(id))
        .map((id) =>
          createFinding(card, 'unknown-reference', `synonymIds: no term has id "${id}"`),
        ),
    );
}
