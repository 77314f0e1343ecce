import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { useLearnerStore } from '../../context/storeHooks';
import { getTermStatus, type TermStatus } from '../../domain/cardQueries';
import { Badge } from '../common/Badge';

export const TERM_STATUS_TONES: Record<TermStatus, Tone> = {
  new: 'neutral',
  pending: 'primary',
  learning: 'warning',
  learned: 'success',
};

interface TermStatusBadgeProps {
  termId: string;
}

export function TermStatusBadge({ termId }: TermStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const status = useLearnerStore((state) => getTermStatus(state.learner.cards.get(termId)));
  return <Badge label={t(`termStatuses.${status}`)} tone={TERM_STATUS_TONES[status]} />;
}
