import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Term } from '../../types/catalog';
import { Touchable } from '../common/Touchable';
import { TermPicture } from './TermPicture';

interface ThumbnailRowProps extends PropsWithChildren {
  pictureTerm: Term | undefined;
  onPress: () => void;
  trailing?: ReactNode;
  /** Replaces the row's text as its name for screen readers. */
  label?: string;
  testID?: string;
}

export function ThumbnailRow({
  pictureTerm,
  onPress,
  trailing,
  label,
  testID,
  children,
}: ThumbnailRowProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row} testID={testID}>
      {pictureTerm && !isNarrowWindow && <TermPicture term={pictureTerm} thumbnailWidth={64} />}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
