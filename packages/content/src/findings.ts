export const WARNING_NAMES = [
  'untranslated',
  'hidden-synonym',
  'wrong-stress',
  'clinical-advice',
  'repeated-opening',
  'definition-stem',
] as const;

type WarningName = (typeof WARNING_NAMES)[number];

type ErrorName =
  | 'unreadable-file'
  | 'invalid-field'
  | 'unknown-reference'
  | 'duplicate'
  | 'template'
  | 'paraphrase'
  | 'broken-mark'
  | 'word-count'
  | 'leaking-definition'
  | 'reversed-meaning'
  | 'invalid-ipa'
  | 'invalid-picture'
  | 'media'
  | 'unused-acceptance';

export interface FindingLocation {
  topicId: string;
  termId?: string;
}

export interface Finding extends FindingLocation {
  checkName: ErrorName | WarningName;
  message: string;
}

export function createFinding(
  card: { topicId: string; id: string },
  checkName: Finding['checkName'],
  message: string,
): Finding {
  return { topicId: card.topicId, termId: card.id, checkName, message };
}

export function isWarningName(checkName: string): checkName is WarningName {
  return WARNING_NAMES.some((warningName) => warningName === checkName);
}

export function formatFinding({ topicId, termId, checkName, message }: Finding): string {
  const severity = isWarningName(checkName) ? 'warning' : 'error';
  const location = `topics/${topicId}.yaml${termId ? `: ${termId}` : ''}`;
  return `${location}: ${severity} ${checkName}: ${message.replace(/\s*\n\s*/g, ' ')}`;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
