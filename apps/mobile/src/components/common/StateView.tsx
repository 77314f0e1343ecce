import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { StateIllustration, type StateIllustrationProps } from './StateIllustration';

interface StateViewProps extends StateIllustrationProps, PropsWithChildren {
  title: string;
  message: string;
  isLoading?: boolean;
}

/** A loading, empty, error or offline state. Its children, such as an action, follow the message. */
export function StateView({
  icon,
  tone,
  title,
  message,
  isLoading = false,
  children,
}: StateViewProps): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.compactContainer]}>
      <StateIllustration icon={icon} tone={tone} />
      <View
        aria-live="polite"
        collapsable={false}
        style={[styles.text, !isShortWindow && styles.insetText]}
      >
        <FittedText role="heading" variant="heading" align="center">
          {title}
        </FittedText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  compactContainer: { gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { gap: SPACING.sm },
  insetText: { paddingHorizontal: SPACING.sm },
});
