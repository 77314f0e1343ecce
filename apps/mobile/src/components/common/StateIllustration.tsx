import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Icon, type IconName } from './Icon';

const SHORT_WINDOW_SCALE = 0.6;

export interface StateIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** The app's speech bubble in front of two cards, holding an icon. */
export function StateIllustration({
  icon,
  tone = 'primary',
}: StateIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  const cardProps = {
    width: 62,
    height: 76,
    rx: 12,
    y: 42,
    fill: colors.card,
    stroke: colors.border,
    strokeWidth: 1.5,
  };
  const lineProps = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={220 * scale} height={150 * scale} viewBox="0 0 220 150">
        <Circle cx={110} cy={75} r={72} fill={colors[`${tone}Tint`]} />
        <Rect {...cardProps} x={30} transform="rotate(-12 61 80)" />
        <Rect {...cardProps} x={128} transform="rotate(12 159 80)" />
        <Path {...lineProps} d="M38 88l8-2 3-12 9 22 3-13 6-1" stroke={colors.complete} />
        <Path {...lineProps} d="M158 68l20 4M156 80l20 4M153 92l13 3" stroke={colors.border} />
        <Path
          d="M90 28h40a24 24 0 0 1 24 24v28a24 24 0 0 1-24 24h-22l-17 16c-2 2-5 1-5-2v-14a24 24 0 0 1-20-24V52a24 24 0 0 1 24-24z"
          fill={colors[tone]}
        />
        <Path {...lineProps} d="M182 16v12M176 22h12" stroke={colors.flame} />
        <Circle cx={34} cy={26} r={4} fill={colors.complete} />
        <Circle cx={178} cy={138} r={3} fill={colors[tone]} />
      </Svg>
      <View style={[styles.icon, { top: 28 * scale, height: 76 * scale }]}>
        <Icon name={icon} size={42 * scale} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  icon: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
