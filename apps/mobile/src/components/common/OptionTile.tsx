import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LanguageCode } from '../../constants/languages';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useServices } from '../../context/AppContext';
import { createStyles } from '../../hooks/createStyles';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionTileProps extends Pick<TouchableProps, 'style' | 'testID'> {
  label: string;
  labelLanguage?: LanguageCode;
  description?: string;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionTile({
  label,
  labelLanguage,
  description,
  icon,
  role = 'radio',
  isSelected,
  onPress,
  style,
  testID,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isNarrowWindow = useIsNarrowWindow();

  function handlePress(): void {
    haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      accessibilityLanguage={labelLanguage}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selectedTile, style]}
      testID={testID}
    >
      {icon && !isNarrowWindow && (
        <View style={[styles.iconCircle, isSelected && styles.selectedIconCircle]}>
          <Icon name={icon} size={20} color={isSelected ? 'onPrimary' : 'primary'} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label" language={labelLanguage} color={isSelected ? 'primary' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {role === 'checkbox' && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'primary' : 'outline'}
        />
      )}
      {role === 'radio' && isSelected && <Icon name="checkmark-circle" size={20} color="primary" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  iconCircle: {
    width: 40,
    height: 40,
    marginEnd: SPACING.sm,
    marginVertical: SPACING.xs,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  selectedIconCircle: { backgroundColor: colors.primary },
  text: { flex: 1, alignItems: 'flex-start' },
}));
