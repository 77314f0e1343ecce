import type { ReactElement } from 'react';

import type { LanguageCode } from '../../constants/languages';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Pick<TouchableProps, 'aria-label' | 'testID'> {
  label: string;
  onPress: () => void;
  language?: LanguageCode;
  /** When defined, the pill is a radio button. */
  isSelected?: boolean;
}

export function Pill({
  label,
  onPress,
  language,
  isSelected,
  ...touchableProps
}: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selectedPill]}
      {...touchableProps}
    >
      <AppText
        variant="small"
        weight="600"
        color={isSelected ? 'onPrimary' : 'text'}
        language={language}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
