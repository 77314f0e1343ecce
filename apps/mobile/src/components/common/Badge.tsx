import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'primary', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const iconSize = useIsNarrowWindow() ? 20 : 13;
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      {icon && <Icon name={icon} size={iconSize} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.chip,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
