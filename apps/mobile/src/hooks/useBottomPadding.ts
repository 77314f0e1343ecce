import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../constants/theme';

/** Returns the padding that keeps content clear of the safe area and, on a tab, of the tab bar. */
export function useBottomPadding(): number {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (hasTabBar ? SIZES.tabBarClearance : SPACING.lg);
}
