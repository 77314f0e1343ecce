import type { LearnerChange, LearnerData } from '../../types/learner';
import { createReplacementChange, type ProgressData } from '../progressReset';
import type { Backup } from './backupFile';

export function createRestoreChange(
  learner: LearnerData,
  backup: Backup,
  { canNotify }: { canNotify: boolean },
): LearnerChange {
  return {
    ...createReplacementChange(learner, backup),
    settings: {
      ...backup.settings,
      remindersOn: backup.settings.remindersOn && canNotify,
      // False would open onboarding.
      disclaimerAccepted: true,
    },
  };
}

/** Returns an empty string when no card was graded. */
function getLatestGradeTime({ cards }: ProgressData): string {
  return [...cards.values()].reduce(
    (latestTime, { lastGradedAt = '' }) => (lastGradedAt > latestTime ? lastGradedAt : latestTime),
    '',
  );
}

/** True when `learner` has a later study day or a later grade than `backup`. */
export function hasNewerProgress(learner: ProgressData, backup: ProgressData): boolean {
  return (
    (learner.streak.lastActiveDate ?? '') > (backup.streak.lastActiveDate ?? '') ||
    getLatestGradeTime(learner) > getLatestGradeTime(backup)
  );
}
