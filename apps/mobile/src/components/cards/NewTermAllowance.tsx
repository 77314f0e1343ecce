import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLearnerStore } from '../../context/storeHooks';
import { getNewTermAllowance } from '../../domain/dailyLimit';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useToday } from '../../hooks/useStudyContext';
import { AppText } from '../common/AppText';

/** A caption for an action that counts toward a free learner's daily limit. */
export function NewTermAllowance(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const allowance = useLearnerStore((state) => getNewTermAllowance(state.learner, today));
  if (allowance === Infinity || isShortWindow) return null;
  return (
    <AppText variant="caption" weight="400" color="textSecondary" align="center">
      {t('termDetail.newTermsLeft', { count: allowance })}
    </AppText>
  );
}
