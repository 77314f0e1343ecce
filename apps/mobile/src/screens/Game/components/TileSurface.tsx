import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { type ColorName, RADII, SIZES } from '../../../constants/theme';
import { createStyles } from '../../../hooks/createStyles';

export type TileStatus = 'idle' | 'selected' | 'correct' | 'incorrect';

export const TILE_TEXT_COLORS: Record<TileStatus, ColorName> = {
  idle: 'text',
  selected: 'primary',
  correct: 'success',
  incorrect: 'danger',
};

interface TileSurfaceProps extends ViewProps {
  status: TileStatus;
  /** False omits the corner icon of a correct or incorrect tile. */
  hasIcon?: boolean;
}

export function TileSurface({
  status,
  hasIcon = true,
  style,
  children,
  ...viewProps
}: TileSurfaceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles[status], style]} {...viewProps}>
      {children}
      {hasIcon && (status === 'correct' || status === 'incorrect') && (
        <View style={[styles.icon, styles[`${status}Icon`]]}>
          <Icon name={status === 'correct' ? 'checkmark' : 'close'} size={13} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.group,
    borderWidth: 1.5,
    borderBottomWidth: 3.5,
  },
  idle: { backgroundColor: colors.card, borderColor: colors.border },
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  correct: { backgroundColor: colors.successTint, borderColor: colors.complete },
  incorrect: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  icon: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  correctIcon: { backgroundColor: colors.success },
  incorrectIcon: { backgroundColor: colors.danger },
}));
