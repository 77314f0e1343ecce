import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TermCard } from '../../../components/cards/TermCard';
import { Badge } from '../../../components/common/Badge';
import { useSetting } from '../../../context/storeHooks';
import { createStyles } from '../../../hooks/createStyles';
import type { Term } from '../../../types/catalog';
import { useAutoplay } from '../hooks/useAutoplay';
import { CardSurface } from './CardSurface';

interface IntroductionCardProps {
  term: Term;
  isListeningEnabled: boolean;
}

export function IntroductionCard({
  term,
  isListeningEnabled,
}: IntroductionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useAutoplay(term, useSetting('autoplayAudio') && isListeningEnabled);
  return (
    <CardSurface>
      <TermCard term={term} badge={<Badge label={t('termStatuses.new')} style={styles.badge} />} />
    </CardSurface>
  );
}

const useStyles = createStyles((colors) => ({ badge: { backgroundColor: colors.card } }));
