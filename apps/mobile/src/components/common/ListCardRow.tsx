import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Card } from './Card';

const SHADOW_MARGIN = SPACING.md;
const TOP_SHADOW_MARGIN = SPACING.xs;
const CARD_PADDING = 6;
const CLIPPED_HEIGHT = RADII.card + SHADOW_MARGIN;

interface ListCardRowProps extends PropsWithChildren {
  rowIndex: number;
  rowCount: number;
}

/** One row of a virtualised list. Each row draws a clipped card, so that together they form a ListCard. */
export function ListCardRow({ rowIndex, rowCount, children }: ListCardRowProps): ReactElement {
  const isFirst = rowIndex === 0;
  const isLast = rowIndex === rowCount - 1;
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Card style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', marginHorizontal: -SHADOW_MARGIN, paddingHorizontal: SHADOW_MARGIN },
  firstRow: { paddingTop: TOP_SHADOW_MARGIN + CARD_PADDING },
  lastRow: { paddingBottom: SHADOW_MARGIN + CARD_PADDING },
  card: {
    position: 'absolute',
    top: -CLIPPED_HEIGHT,
    bottom: -CLIPPED_HEIGHT,
    left: SHADOW_MARGIN,
    right: SHADOW_MARGIN,
  },
  firstCard: { top: TOP_SHADOW_MARGIN },
  lastCard: { bottom: SHADOW_MARGIN },
});
