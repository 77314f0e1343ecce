import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { SPACING } from '../../../constants/theme';
import { useSessionStore } from '../../../context/storeHooks';

interface UndoButtonProps {
  onPress: () => void;
}

export function UndoButton({ onPress }: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const canUndo = useSessionStore((state) => state.undoStack.length > 0);
  return (
    <IconButton
      icon="arrow-undo-outline"
      label={t('common.undo')}
      isDisabled={!canUndo}
      onPress={onPress}
      style={styles.button}
      testID="undo-action"
    />
  );
}

const styles = StyleSheet.create({ button: { marginStart: -SPACING.xs, marginEnd: -SPACING.md } });
