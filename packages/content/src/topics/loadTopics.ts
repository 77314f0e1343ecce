import path from 'node:path';

import { z } from 'zod';

import { listDirectory } from '../fileSystem';
import { type Finding, type FindingLocation, getErrorMessage } from '../findings';
import { assertKnownName } from '../nameLookup';
import { readYamlFile } from '../yamlFiles';
import { type Card, cardSchema, type Topic, topicSchema } from './topicSchema';

interface LoadedTopics {
  topics: Topic[];
  findings: Finding[];
}

const TOPIC_EXTENSION = '.yaml';
const cardIdSchema = z.object({ id: z.string().min(1) });
const PARSE_CONTEXT: z.core.ParseContext<z.core.$ZodIssue> = {
  error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
};

export function listTopicIds(topicsDirectory: string): string[] {
  return listDirectory(topicsDirectory)
    .filter((fileName) => fileName.endsWith(TOPIC_EXTENSION))
    .map((fileName) => path.basename(fileName, TOPIC_EXTENSION));
}

export function getTopicPath(topicsDirectory: string, topicId: string): string {
  return path.join(topicsDirectory, topicId + TOPIC_EXTENSION);
}

/** Returns requestedIds, or every topic id when it is empty. Throws on an id without a file. */
export function selectTopicIds(topicsDirectory: string, requestedIds: string[]): string[] {
  const topicIds = listTopicIds(topicsDirectory);
  for (const topicId of requestedIds) assertKnownName('topic id', topicId, topicIds);
  return requestedIds.length > 0 ? [...new Set(requestedIds)] : topicIds;
}

function convertIssues(error: z.ZodError, location: FindingLocation): Finding[] {
  return error.issues.map((issue) => ({
    ...location,
    checkName: 'invalid-field',
    message: [z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': '),
  }));
}

function parseTopic(document: unknown, topicId: string): LoadedTopics {
  const header = topicSchema.safeParse(document, PARSE_CONTEXT);
  if (!header.success) return { topics: [], findings: convertIssues(header.error, { topicId }) };
  const { terms, ...fields } = header.data;
  if (fields.id !== topicId) {
    const message = `id: "${fields.id}" must equal the file name "${topicId}"`;
    return { topics: [], findings: [{ topicId, checkName: 'invalid-field', message }] };
  }

  const cards: Card[] = [];
  const declaredTermIds: string[] = [];
  const findings: Finding[] = [];
  for (const [index, term] of terms.entries()) {
    const termId = cardIdSchema.safeParse(term).data?.id ?? `terms[${index}]`;
    const card = cardSchema.safeParse(term, PARSE_CONTEXT);
    declaredTermIds.push(termId);
    if (card.success) cards.push({ ...card.data, topicId });
    else findings.push(...convertIssues(card.error, { topicId, termId }));
  }
  return { topics: [{ ...fields, cards, declaredTermIds }], findings };
}

function loadTopic(topicsDirectory: string, topicId: string): LoadedTopics {
  let document: unknown;
  try {
    document = readYamlFile(getTopicPath(topicsDirectory, topicId));
  } catch (error) {
    const message = getErrorMessage(error);
    return { topics: [], findings: [{ topicId, checkName: 'unreadable-file', message }] };
  }
  return parseTopic(document, topicId);
}

/** Loads the valid topics and cards in intake order, with a finding for each invalid one. */
export function loadTopics(
  topicsDirectory: string,
  topicIds: string[] = listTopicIds(topicsDirectory),
): LoadedTopics {
  const results = topicIds.map((topicId) => loadTopic(topicsDirectory, topicId));
  return {
    topics: results.flatMap(({ topics }) => topics).sort((a, b) => a.order - b.order),
    findings: results.flatMap(({ findings }) => findings),
  };
}
