import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { useLayoutDirection, useTheme } from '../../context/AppearanceContext';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICON_PATTERN = /-(back|forward|undo)\b/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Directional icons are mirrored in a right-to-left layout. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useLayoutDirection() === 'rtl' && DIRECTIONAL_ICON_PATTERN.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
