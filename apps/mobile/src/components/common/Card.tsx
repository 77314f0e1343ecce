import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** A card for rows that bring their own padding. */
export function ListCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <Card style={[styles.listCard, style]} {...viewProps} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  listCard: { paddingHorizontal: 0, paddingVertical: 6 },
}));
