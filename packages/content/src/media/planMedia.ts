import type { ContentPaths } from '../contentPaths';
import { createFinding, type Finding, getErrorMessage } from '../findings';
import type { Card, Topic } from '../topics/topicSchema';
import { getFileTermId, listMediaFiles, type MediaKind } from './mediaFiles';
import {
  type AudioSource,
  getAudioSource,
  getPictureSource,
  type PictureSource,
} from './mediaSources';
import type { PictureRenderer } from './pictureRenderer';

interface MediaItem<Source> {
  card: Card;
  source: Source;
}

/** The difference between a topic's cards and its rendered files of one kind. */
export interface MediaPlan<Source> {
  topicId: string;
  missingItems: MediaItem<Source>[];
  staleFileNames: string[];
  findings: Finding[];
}

function planMedia<Source extends { fileName: string }>(
  topic: Topic,
  paths: ContentPaths,
  kind: MediaKind,
  getSource: (card: Card) => Source,
): MediaPlan<Source> {
  const items: MediaItem<Source>[] = [];
  const findings: Finding[] = [];
  for (const card of topic.cards) {
    try {
      items.push({ card, source: getSource(card) });
    } catch (error) {
      const checkName = kind === 'audio' ? 'invalid-ipa' : 'invalid-picture';
      findings.push(createFinding(card, checkName, getErrorMessage(error)));
    }
  }

  const existingNames = listMediaFiles(paths, topic.id, kind);
  const expectedNames = new Map(items.map(({ card, source }) => [card.id, source.fileName]));
  const staleFileNames = existingNames.filter((fileName) => {
    const termId = getFileTermId(fileName);
    const expectedName = expectedNames.get(termId);
    // An invalid card has no expected name and keeps its last rendered file.
    return expectedName ? fileName !== expectedName : !topic.declaredTermIds.includes(termId);
  });
  const missingItems = items.filter(({ source }) => !existingNames.includes(source.fileName));
  return { topicId: topic.id, missingItems, staleFileNames, findings };
}

export function planAudio(topic: Topic, paths: ContentPaths): MediaPlan<AudioSource> {
  return planMedia(topic, paths, 'audio', (card) => getAudioSource(card, paths.customDirectory));
}

export function planPictures(
  topic: Topic,
  paths: ContentPaths,
  renderer: PictureRenderer,
): MediaPlan<PictureSource> {
  return planMedia(topic, paths, 'pictures', (card) =>
    getPictureSource(card, paths.customDirectory, renderer),
  );
}
