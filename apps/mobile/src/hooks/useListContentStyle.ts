import type { ViewStyle } from 'react-native';

import { SPACING } from '../constants/theme';
import { useBottomPadding } from './useBottomPadding';

/** Returns the content container style of a virtualised list that fills a Screen. */
export function useListContentStyle(): ViewStyle {
  return { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: useBottomPadding() };
}
