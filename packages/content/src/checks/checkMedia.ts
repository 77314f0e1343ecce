import type { ContentPaths } from '../contentPaths';
import { createFinding, type Finding } from '../findings';
import { listOrphanedTopicIds } from '../media/mediaFiles';
import type { PictureRenderer } from '../media/pictureRenderer';
import type { MediaPlan } from '../media/planMedia';
import type { Card } from '../topics/topicSchema';
import { type CardValue, findDuplicates } from './checkRepetition';

export const RENDER_HINT = 'run "npm run content:render-media"';

export function checkDuplicatePictures(cards: Card[], renderer: PictureRenderer): Finding[] {
  const signatures = cards.flatMap((card): CardValue[] => {
    try {
      return card.picture ? [{ card, value: renderer.getPictureSignature(card.picture) }] : [];
    } catch {
      // planPictures reports the invalid spec.
      return [];
    }
  });
  return findDuplicates('picture', signatures);
}

export function checkRenderedFiles(plan: MediaPlan<{ fileName: string }>): Finding[] {
  const { topicId, missingItems, staleFileNames } = plan;
  return [
    ...missingItems.map(({ card, source }) =>
      createFinding(
        card,
        'media',
        `media/${topicId}/${source.fileName} is missing; ${RENDER_HINT}`,
      ),
    ),
    ...staleFileNames.map((fileName): Finding => ({
      topicId,
      checkName: 'media',
      message: `media/${topicId}/${fileName} is stale; ${RENDER_HINT}`,
    })),
  ];
}

export function checkOrphanedMedia(paths: ContentPaths): Finding[] {
  return listOrphanedTopicIds(paths).map((topicId) => ({
    topicId,
    checkName: 'media',
    message: `media/${topicId}/ has no topic file; ${RENDER_HINT}`,
  }));
}
