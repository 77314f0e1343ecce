import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';

/** The blue card of a screen's main action. Its content uses the `onHero` colour. */
export function HeroCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useTheme();
  // On iOS a LinearGradient clips its own shadow, so the shadow is on a parent view.
  return (
    <View style={[styles.card, { backgroundColor: colors.heroEnd }, style]} {...viewProps}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.flashcard,
    boxShadow: SHADOWS.flashcard,
    padding: SPACING.xl,
    gap: SPACING.lg,
  },
  gradient: { borderRadius: RADII.flashcard },
});
