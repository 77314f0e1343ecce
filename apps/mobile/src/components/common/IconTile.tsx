import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { Icon, type IconName } from './Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

/** A decorative icon on a tinted square, at the start of a row. */
export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={18} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 34, height: 34, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
