import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { NavigationBar } from '../../../components/common/NavigationBar';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { SPACING } from '../../../constants/theme';
import { estimateRemainingSeconds } from '../../../domain/session/intake';
import { toWholeMinutes } from '../../../domain/session/studyPlan';
import { useStudyContext } from '../../../hooks/useStudyContext';
import type { Session } from '../../../types/session';
import { UndoButton } from './UndoButton';

interface SessionHeaderProps {
  session: Session;
  onUndo: () => void;
}

export function SessionHeader({ session, onUndo }: SessionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const minutes = toWholeMinutes(estimateRemainingSeconds(session, useStudyContext()));
  return (
    <NavigationBar leadingAction="close">
      <ProgressBar
        progress={session.progress}
        label={t('session.progress')}
        style={styles.progressBar}
      />
      <AppText
        aria-label={t('session.minutesLeft', { count: minutes })}
        variant="small"
        weight="600"
        color="textSecondary"
      >
        {t('common.minutesShort', { minutes })}
      </AppText>
      <UndoButton onPress={onUndo} />
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1, marginEnd: SPACING.xs },
});
