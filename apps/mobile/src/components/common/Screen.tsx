import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { FixedArea } from './FixedArea';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, for the main action. */
  footer?: ReactNode;
  /** False when the content brings its own scroll view or list, and with it its own padding. */
  isScrollable?: boolean;
  /** True while the screen ignores touches. */
  isInert?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isInert = false,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACING.md }]} testID={testID}>
      {header && <FixedArea style={styles.header}>{header}</FixedArea>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? SPACING.lg : bottomPadding },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <FixedArea style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</FixedArea>
      )}
      {isInert && <View style={styles.touchShield} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  header: { paddingHorizontal: SPACING.gutter },
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    gap: SPACING.lg,
  },
  fixedContent: { flex: 1 },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, gap: SPACING.sm },
  touchShield: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-only',
  },
}));
