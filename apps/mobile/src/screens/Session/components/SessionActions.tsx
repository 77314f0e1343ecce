import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { GRADES } from '../../../constants/study';
import { SPACING } from '../../../constants/theme';
import { useLearnerStore } from '../../../context/storeHooks';
import type { SessionAction, SessionItem } from '../../../types/session';
import { GradeButton } from './GradeButton';

interface SessionActionsProps {
  item: SessionItem;
  isRevealed: boolean;
  onReveal: () => void;
  onAction: (action: SessionAction) => void;
}

export function SessionActions({
  item,
  isRevealed,
  onReveal,
  onAction,
}: SessionActionsProps): ReactElement {
  const { t } = useTranslation();
  const card = useLearnerStore((state) => state.learner.cards.get(item.termId));

  if (item.kind === 'introduction') {
    return (
      <View style={[styles.row, styles.buttonRow]}>
        <Button
          variant="secondary"
          label={t('session.know')}
          onPress={() => onAction('know')}
          style={styles.button}
          testID="know-term"
        />
        <Button
          label={t('common.continue')}
          onPress={() => onAction('continue')}
          style={styles.button}
          testID="introduction-continue"
        />
      </View>
    );
  }
  if (isRevealed && card) {
    return (
      <View style={styles.row}>
        {GRADES.map((grade) => (
          <GradeButton key={grade} card={card} grade={grade} onPress={() => onAction(grade)} />
        ))}
      </View>
    );
  }
  return (
    <View style={[styles.row, styles.buttonRow]}>
      <Button
        label={t('session.showAnswer')}
        onPress={onReveal}
        style={styles.button}
        testID="reveal-answer"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Every set of buttons has the same height, so that the card does not resize as it flips.
  row: {
    minHeight: 62,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
  },
  buttonRow: { paddingVertical: 5 },
  button: { flex: 1 },
});
