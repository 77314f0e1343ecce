import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADII, SIZES } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style' | 'testID'> {
  icon: IconName;
  /** The name for screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  diameter?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  diameter = SIZES.touchTarget,
  isDisabled,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor: background && colors[background] },
        style,
      ]}
      testID={testID}
    >
      <Icon name={icon} size={diameter * 0.52} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
