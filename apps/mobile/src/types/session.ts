import type { CatalogIndex } from './catalog';
import type { CardProgress, Grade, LearnerData } from './learner';

export interface StudyContext {
  catalog: CatalogIndex;
  learner: LearnerData;
  now: Date;
}

export interface SessionItem {
  termId: string;
  kind: 'introduction' | 'quiz';
}

/** `continue` and `know` leave an introduction; a grade answers a quiz. */
export type SessionAction = Grade | 'continue' | 'know';

export interface SessionAnswer {
  termId: string;
  action: SessionAction;
  durationSeconds: number;
  previousState: CardProgress['state'];
  /** True when this answer moved the term to review for the first time. */
  isNewlyLearned: boolean;
}

export interface Session {
  /** Restricts new and pending terms to one topic. */
  topicId?: string;
  /** Admitted items. The first is on screen. */
  queue: readonly SessionItem[];
  /** Term ids of the due reviews not yet admitted, shortest interval first. */
  reviewCandidateIds: readonly string[];
  /** Ids of the new terms not yet admitted, in intake order. */
  newCandidateIds: readonly string[];
  /** Admitted new terms, excluding those marked "I know this". */
  newTermCount: number;
  answers: readonly SessionAnswer[];
  elapsedSeconds: number;
  /** From 0 to 1; never decreases. */
  progress: number;
}
