import fs from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';

import type { Syllable } from '../audio/parseIpa';
import type { ContentPaths } from '../contentPaths';
import { writeFileAtomically } from '../fileSystem';
import { type Finding, getErrorMessage } from '../findings';
import { convertCustomPicture } from '../pictures/rasterize';
import { loadTopics, selectTopicIds } from '../topics/loadTopics';
import { getFileTermId, listOrphanedTopicIds } from './mediaFiles';
import type { AudioSource, PictureSource } from './mediaSources';
import type { PictureRenderer } from './pictureRenderer';
import { type MediaPlan, planAudio, planPictures } from './planMedia';

export interface AudioRenderer {
  synthesizeClips(pronunciations: Syllable[][][]): Promise<Buffer[]>;
  encodeRecordings(inputPaths: string[]): Promise<Buffer[]>;
}

interface RenderResult {
  renderedCount: number;
  removedCount: number;
  findings: Finding[];
}

interface RenderOptions {
  /** Topics to render; all when empty. */
  topicIds?: string[];
  /** A kind of media without a renderer is left unchanged. */
  audioRenderer?: AudioRenderer;
  pictureRenderer?: PictureRenderer;
  /** Number of topics rendered concurrently. */
  jobCount?: number;
  onTopicRendered?: (topicId: string, result: RenderResult) => void;
}

/** Files that are rendered by one call, and so succeed or fail together. */
interface Batch {
  fileNames: string[];
  renderFiles: () => Promise<Buffer[]>;
}

function createAudioBatches(plan: MediaPlan<AudioSource>, renderer: AudioRenderer): Batch[] {
  const sources = plan.missingItems.map(({ source }) => source);
  const batches = sources
    .filter((source) => 'customPath' in source)
    .map(({ fileName, customPath }) => ({
      fileNames: [fileName],
      renderFiles: () => renderer.encodeRecordings([customPath]),
    }));
  const ipaSources = sources.filter((source) => 'words' in source);
  if (ipaSources.length > 0) {
    batches.push({
      fileNames: ipaSources.map(({ fileName }) => fileName),
      renderFiles: () => renderer.synthesizeClips(ipaSources.map(({ words }) => words)),
    });
  }
  return batches;
}

function createPictureBatches(plan: MediaPlan<PictureSource>, renderer: PictureRenderer): Batch[] {
  return plan.missingItems.map(({ source }) => ({
    fileNames: [source.fileName],
    renderFiles: async () => [
      await ('composeSvg' in source
        ? renderer.rasterizePicture(source.composeSvg())
        : convertCustomPicture(source.customPath)),
    ],
  }));
}

async function executePlan(
  { topicId, staleFileNames, findings }: MediaPlan<unknown>,
  batches: Batch[],
  paths: ContentPaths,
): Promise<RenderResult> {
  const directory = path.join(paths.mediaDirectory, topicId);
  const failures: Finding[] = [];
  let renderedCount = 0;
  for (const { fileNames, renderFiles } of batches) {
    try {
      const contents = await renderFiles();
      for (const [index, fileName] of fileNames.entries()) {
        const content = contents[index];
        if (!content?.length) throw new Error(`the renderer returned no data for ${fileName}`);
        writeFileAtomically(path.join(directory, fileName), content);
        renderedCount += 1;
      }
    } catch (error) {
      const message = getErrorMessage(error);
      for (const termId of fileNames.map(getFileTermId)) {
        failures.push({ topicId, termId, checkName: 'media', message });
      }
    }
  }
  // A term whose replacement failed keeps its previous file.
  const removableNames = staleFileNames.filter(
    (fileName) => !failures.some(({ termId }) => termId === getFileTermId(fileName)),
  );
  for (const fileName of removableNames) fs.rmSync(path.join(directory, fileName), { force: true });
  return {
    renderedCount,
    removedCount: removableNames.length,
    findings: [...findings, ...failures],
  };
}

function mergeResults(results: RenderResult[]): RenderResult {
  return {
    renderedCount: results.reduce((sum, { renderedCount }) => sum + renderedCount, 0),
    removedCount: results.reduce((sum, { removedCount }) => sum + removedCount, 0),
    findings: results.flatMap(({ findings }) => findings),
  };
}

async function renderTopic(
  topicId: string,
  paths: ContentPaths,
  { audioRenderer, pictureRenderer, onTopicRendered }: RenderOptions,
): Promise<RenderResult> {
  const { topics, findings } = loadTopics(paths.topicsDirectory, [topicId]);
  const [topic] = topics;
  const results = [{ renderedCount: 0, removedCount: 0, findings }];
  if (topic && audioRenderer) {
    const plan = planAudio(topic, paths);
    results.push(await executePlan(plan, createAudioBatches(plan, audioRenderer), paths));
  }
  if (topic && pictureRenderer) {
    const plan = planPictures(topic, paths, pictureRenderer);
    results.push(await executePlan(plan, createPictureBatches(plan, pictureRenderer), paths));
  }
  const result = mergeResults(results);
  onTopicRendered?.(topicId, result);
  return result;
}

/** Renders missing media files and removes stale ones. A faulty term or topic is a finding. */
export async function renderMedia(
  paths: ContentPaths,
  options: RenderOptions,
): Promise<RenderResult> {
  const { topicIds = [], jobCount = 1 } = options;
  const results = await pLimit(jobCount).map(
    selectTopicIds(paths.topicsDirectory, topicIds),
    (topicId) => renderTopic(topicId, paths, options),
  );
  for (const topicId of topicIds.length === 0 ? listOrphanedTopicIds(paths) : []) {
    fs.rmSync(path.join(paths.mediaDirectory, topicId), { recursive: true });
  }
  return mergeResults(results);
}
