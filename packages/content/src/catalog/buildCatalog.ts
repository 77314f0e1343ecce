import fs from 'node:fs';
import path from 'node:path';

import { checkSpans } from '../checks/checkExamples';
import { RENDER_HINT } from '../checks/checkMedia';
import { checkReferences, checkSynonymIds } from '../checks/checkReferences';
import type { ContentPaths } from '../contentPaths';
import { writeFileAtomically } from '../fileSystem';
import { createFinding, type Finding } from '../findings';
import { groupBy } from '../groupBy';
import { getFileTermId, listMediaPaths, MEDIA_EXTENSIONS } from '../media/mediaFiles';
import { loadTopics } from '../topics/loadTopics';
import { loadWordParts } from '../topics/loadWordParts';
import type { Card } from '../topics/topicSchema';
import { type CardWithMedia, createCatalog } from './createCatalog';
import { getBuildFingerprint } from './getBuildFingerprint';

export interface BuildOptions {
  outputDirectory: string;
  publishedAt: Date;
  /** Omits invalid cards and cards without media, instead of failing. */
  skipIncomplete?: boolean;
}

export type BuildResult =
  | { status: 'unchanged' }
  | { status: 'built'; topicCount: number; termCount: number }
  | { status: 'failed'; findings: Finding[] };

export const CATALOG_FILE_NAME = 'catalog.json';
const FINGERPRINT_FILE_NAME = '.fingerprint';

function attachMedia(
  cards: Card[],
  mediaDirectory: string,
): { cardsWithMedia: CardWithMedia[]; findings: Finding[] } {
  const pathsByKey = groupBy(listMediaPaths(mediaDirectory), (mediaPath) => {
    const { dir, base, ext } = path.posix.parse(mediaPath);
    return `${dir}/${getFileTermId(base)}.*${ext}`;
  });
  const findings: Finding[] = [];
  const findPath = (card: Card, extension: string): string | undefined => {
    const key = `${card.topicId}/${card.id}.*${extension}`;
    const matches = pathsByKey.get(key) ?? [];
    if (matches.length === 1) return `media/${matches[0]}`;
    const message = `media/${key} matches ${matches.length} files, expected 1; ${RENDER_HINT}`;
    findings.push(createFinding(card, 'media', message));
    return undefined;
  };
  const cardsWithMedia = cards.flatMap((card): CardWithMedia[] => {
    const imagePath = findPath(card, MEDIA_EXTENSIONS.pictures);
    const audioPath = findPath(card, MEDIA_EXTENSIONS.audio);
    return imagePath && audioPath ? [{ ...card, imagePath, audioPath }] : [];
  });
  return { cardsWithMedia, findings };
}

function syncMedia(cards: CardWithMedia[], mediaDirectory: string, outputDirectory: string): void {
  const targetDirectory = path.join(outputDirectory, 'media');
  const unusedPaths = new Set(listMediaPaths(targetDirectory));
  for (const catalogMediaPath of cards.flatMap((card) => [card.imagePath, card.audioPath])) {
    const mediaPath = path.posix.relative('media', catalogMediaPath);
    if (unusedPaths.delete(mediaPath)) continue;
    const content = fs.readFileSync(path.join(mediaDirectory, mediaPath));
    writeFileAtomically(path.join(targetDirectory, mediaPath), content);
  }
  for (const mediaPath of unusedPaths) fs.rmSync(path.join(targetDirectory, mediaPath));
}

/** Writes catalog.json and its media to outputDirectory. A failed build writes nothing. */
export function buildCatalog(paths: ContentPaths, options: BuildOptions): BuildResult {
  const { outputDirectory, publishedAt, skipIncomplete } = options;
  if (path.resolve(outputDirectory, 'media') === path.resolve(paths.mediaDirectory)) {
    throw new Error(`outputDirectory must not be the content directory: ${outputDirectory}`);
  }
  const catalogPath = path.join(outputDirectory, CATALOG_FILE_NAME);
  const fingerprintPath = path.join(outputDirectory, FINGERPRINT_FILE_NAME);
  if (
    fs.existsSync(fingerprintPath) &&
    fs.readFileSync(fingerprintPath, 'utf8') === getBuildFingerprint(paths, catalogPath)
  ) {
    return { status: 'unchanged' };
  }

  const wordParts = loadWordParts(paths.wordPartsFile);
  const { topics, findings: loadFindings } = loadTopics(paths.topicsDirectory);
  const cards = topics.flatMap((topic) => topic.cards);
  const { cardsWithMedia, findings: mediaFindings } = attachMedia(
    cards.filter((card) => checkSpans(card).length === 0),
    paths.mediaDirectory,
  );
  const omissions = [
    loadFindings,
    cards.flatMap(checkSpans),
    checkSynonymIds(topics),
    mediaFindings,
  ].flat();
  const findings = [...checkReferences(topics, wordParts), ...(skipIncomplete ? [] : omissions)];
  if (findings.length > 0) return { status: 'failed', findings };
  if (cardsWithMedia.length === 0) throw new Error(`${paths.topicsDirectory} has no complete card`);

  const catalog = createCatalog(topics, cardsWithMedia, wordParts, publishedAt);
  syncMedia(cardsWithMedia, paths.mediaDirectory, outputDirectory);
  writeFileAtomically(catalogPath, JSON.stringify(catalog));
  // A partial build has no fingerprint, so a later full build still reports the omissions.
  if (omissions.length === 0) {
    writeFileAtomically(fingerprintPath, getBuildFingerprint(paths, catalogPath));
  }
  return { status: 'built', topicCount: catalog.topics.length, termCount: catalog.terms.length };
}
