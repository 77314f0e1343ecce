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

/** The location of a file that belongs to no topic. */
interface FileLocation {
  /** Relative to the content directory. */
  filePath: string;
  topicId?: never;
  termId?: never;
}

export type Finding = (FindingLocation | FileLocation) & {
  checkName: ErrorName | WarningName;
  message: string;
};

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

export function getFindingPath(finding: Finding): string {
  return 'filePath' in finding ? finding.filePath : `topics/${finding.topicId}.yaml`;
}

export function formatFinding(finding: Finding): string {
  const { termId, checkName, message } = finding;
  const severity = isWarningName(checkName) ? 'warning' : 'error';
  const location = `${getFindingPath(finding)}${termId ? `: ${termId}` : ''}`;
  return `${location}: ${severity} ${checkName}: ${message.replace(/\s*\n\s*/g, ' ')}`;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
