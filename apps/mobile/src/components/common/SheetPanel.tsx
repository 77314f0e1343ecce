import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { useMountProgress } from '../../hooks/useMountProgress';
import { FittedText } from './FittedText';
import { FixedArea } from './FixedArea';
import { IconButton } from './IconButton';

const SLIDE_DISTANCE = 160;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet with its backdrop. It fills a Modal or a transparent route. */
export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mountProgress = useMountProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - mountProgress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }, slideStyle]}
      >
        <FixedArea style={styles.header}>
          <View style={styles.title}>
            <FittedText role="heading" variant="heading">
              {title}
            </FittedText>
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            testID="sheet-close"
          />
        </FixedArea>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <FixedArea style={styles.footer}>{footer}</FixedArea>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.tabBar,
    borderTopRightRadius: RADII.tabBar,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
    paddingTop: SPACING.lg,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md, gap: SPACING.sm },
}));
