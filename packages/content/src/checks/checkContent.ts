import type { ContentPaths } from '../contentPaths';
import { type Finding, formatFinding, getFindingPath } from '../findings';
import type { PictureRenderer } from '../media/pictureRenderer';
import { planAudio, planPictures } from '../media/planMedia';
import { loadTopics, selectTopicIds } from '../topics/loadTopics';
import { loadWordParts } from '../topics/loadWordParts';
import { applyAcceptedWarnings } from './applyAcceptedWarnings';
import { checkClinicalAdvice } from './checkClinicalAdvice';
import { checkCustomFiles } from './checkCustomFiles';
import { checkDefinition } from './checkDefinition';
import { checkExamples } from './checkExamples';
import { checkDuplicatePictures, checkOrphanedMedia, checkRenderedFiles } from './checkMedia';
import { checkPronunciation } from './checkPronunciation';
import { checkReferences, checkSynonymIds } from './checkReferences';
import { checkRepetition } from './checkRepetition';
import { checkTranslations } from './checkTranslations';

export interface CheckOptions {
  /** Topics to report on; all when empty. Other topics are still read for comparison. */
  topicIds?: string[];
  /** Without a renderer, pictures and media are not checked. */
  pictureRenderer?: PictureRenderer;
  /** Checks picture specs but not rendered files. */
  skipMedia?: boolean;
}

interface CheckResult {
  cardCount: number;
  findings: Finding[];
}

export function checkContent(
  paths: ContentPaths,
  { topicIds = [], pictureRenderer, skipMedia = false }: CheckOptions = {},
): CheckResult {
  const isWholeCatalog = topicIds.length === 0;
  const selectedIds = new Set(selectTopicIds(paths.topicsDirectory, topicIds));
  const { topics, findings: loadFindings } = loadTopics(paths.topicsDirectory);
  const selectedTopics = topics.filter((topic) => selectedIds.has(topic.id));
  const cards = topics.flatMap((topic) => topic.cards);
  const selectedCards = selectedTopics.flatMap((topic) => topic.cards);

  const results = [
    loadFindings,
    checkReferences(topics, loadWordParts(paths.wordPartsFile)),
    selectedCards.flatMap(checkDefinition),
    selectedCards.flatMap(checkExamples),
    selectedCards.flatMap(checkPronunciation),
    checkRepetition(cards),
    checkTranslations(cards),
    checkClinicalAdvice(cards),
  ];
  if (isWholeCatalog) results.push(checkSynonymIds(topics));
  if (pictureRenderer) {
    results.push(checkDuplicatePictures(cards, pictureRenderer));
    for (const topic of selectedTopics) {
      for (const plan of [planPictures(topic, paths, pictureRenderer), planAudio(topic, paths)]) {
        results.push(plan.findings, skipMedia ? [] : checkRenderedFiles(plan));
      }
    }
    if (isWholeCatalog && !skipMedia) results.push(checkOrphanedMedia(paths));
    // A topic that failed to load has no term ids to match its custom files against.
    if (isWholeCatalog && topics.length === selectedIds.size) {
      results.push(checkCustomFiles(paths.customDirectory, topics));
    }
  }

  const findings = applyAcceptedWarnings(results.flat(), cards).filter(
    ({ topicId }) => isWholeCatalog || (topicId !== undefined && selectedIds.has(topicId)),
  );
  const findingsByLine = new Map(findings.map((finding) => [formatFinding(finding), finding]));
  return {
    cardCount: selectedCards.length,
    findings: [...findingsByLine.values()].sort((a, b) =>
      getFindingPath(a).localeCompare(getFindingPath(b)),
    ),
  };
}
