import type { MediaKind, Term } from '../types/catalog';

export const MEDIA_DIRECTORY = 'media-cache';

export interface MediaReference {
  topicId: string;
  termId: string;
  kind: MediaKind;
  /** Relative to the document directory. */
  cachePath: string;
}

export function getMediaReference(term: Term, kind: MediaKind): MediaReference {
  const path = kind === 'image' ? term.imagePath : term.audioPath;
  return { topicId: term.topicId, termId: term.id, kind, cachePath: `${MEDIA_DIRECTORY}/${path}` };
}

export function listMediaReferences(terms: readonly Term[]): MediaReference[] {
  return terms.flatMap((term) => [
    getMediaReference(term, 'image'),
    getMediaReference(term, 'audio'),
  ]);
}
