import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'onHero' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  onHero: { background: 'onHero', foreground: 'heroEnd' },
  text: { foreground: 'primary' },
};

interface ButtonProps extends Pick<TouchableProps, 'style' | 'testID'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled && !isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background ? { backgroundColor: colors[background] } : styles.textButton,
        style,
      ]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isNarrowWindow && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.buttonHeight,
    borderRadius: RADII.tabBar,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  textButton: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
