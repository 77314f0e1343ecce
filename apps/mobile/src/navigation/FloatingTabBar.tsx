import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADII, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { useTheme } from '../context/AppearanceContext';
import { createStyles } from '../hooks/createStyles';
import type { TabParamList } from '../types/navigation';

const TABS = {
  Home: { id: 'home', icon: 'home' },
  Topics: { id: 'topics', icon: 'library' },
  Games: { id: 'games', icon: 'game-controller' },
  Search: { id: 'search', icon: 'search' },
  Profile: { id: 'profile', icon: 'person' },
} as const;

const RAISED_HEIGHT = 20;
const NARROW_WINDOW_WIDTH = 360;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = Math.max(insets.bottom, SPACING.md);
  const margin = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? SPACING.sm : SPACING.gutter;

  return (
    <View role="tablist" style={[styles.bar, { left: margin, right: margin, bottom }]}>
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.6]}
        style={[styles.contentFade, { left: -margin, right: -margin, bottom: -bottom }]}
      />
      <View style={styles.capsule} />
      {state.routes.map((route, routeIndex) => {
        const { id, icon } = TABS[route.name as keyof TabParamList];
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function handlePress(): void {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            // iOS has no accessibility trait for a tab.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={t(`tabs.${id}`)}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
            testID={`tab-${id}`}
          >
            {id === 'games' ? (
              <View style={[styles.raisedIcon, isSelected && styles.selectedRaisedIcon]}>
                <Icon name={icon} size={26} color={isSelected ? 'onPrimary' : 'primary'} />
              </View>
            ) : (
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            )}
            <AppText
              variant="caption"
              weight={isSelected ? '600' : '400'}
              color={color}
              canShrinkBelowDefault
              maxFontSizeMultiplier={1.2}
            >
              {/* As one word, a long label shrinks instead of wrapping. */}
              {t(`tabs.${id}`).replaceAll(' ', '\u00a0')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The bar includes the raised tab, because Android ignores touches outside a parent's bounds.
  bar: {
    position: 'absolute',
    height: SIZES.tabBarHeight + RAISED_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'box-none',
  },
  contentFade: { position: 'absolute', top: 0, pointerEvents: 'none' },
  capsule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SIZES.tabBarHeight,
    borderRadius: RADII.tabBar,
    borderWidth: 0.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.tabBar,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.tabBarHeight,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 10,
  },
  raisedIcon: {
    width: 58,
    height: 58,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: colors.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
    boxShadow: SHADOWS.card,
  },
  selectedRaisedIcon: { backgroundColor: colors.primary },
}));
