import { createFinding, type Finding } from '../findings';
import type { Card } from '../topics/topicSchema';

/** Removes accepted warnings, and reports each acceptance that matches no warning. */
export function applyAcceptedWarnings(findings: Finding[], cards: Card[]): Finding[] {
  const acceptances = cards.flatMap((card) =>
    Object.keys(card.acceptedWarnings).map((checkName) => ({
      card,
      checkName,
      key: `${card.topicId}/${card.id}/${checkName}`,
    })),
  );
  const getKey = ({ topicId, termId, checkName }: Finding): string =>
    `${topicId}/${termId}/${checkName}`;
  const acceptedKeys = new Set(acceptances.map(({ key }) => key));
  const reportedKeys = new Set(findings.map(getKey));
  return [
    ...findings.filter((finding) => !acceptedKeys.has(getKey(finding))),
    ...acceptances
      .filter(({ key }) => !reportedKeys.has(key))
      .map(({ card, checkName }) =>
        createFinding(
          card,
          'unused-acceptance',
          `the card has no ${checkName} warning; remove it from acceptedWarnings`,
        ),
      ),
  ];
}
