import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SHADOWS, SPACING } from '../../constants/theme';
import { useNoticeStore } from '../../context/storeHooks';
import { Banner } from './Banner';
import { FixedArea } from './FixedArea';
import { IconButton } from './IconButton';

const DISPLAY_DURATION_MS = 6000;
const ICONS_BY_TONE = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

export function NoticeToast(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);

  useEffect(() => {
    if (!notice) return undefined;
    // A repeated notice has the same text, which Banner would not announce again.
    AccessibilityInfo.announceForAccessibility(t(notice.messageKey));
    if (notice.isPersistent) return undefined;
    const timer = setTimeout(dismissNotice, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice, t]);

  if (!notice) return null;
  return (
    <Animated.View
      testID="notice"
      entering={FadeIn}
      style={[styles.toast, { top: insets.top + SPACING.md }]}
    >
      <FixedArea>
        <Banner
          isAnnounced={false}
          icon={ICONS_BY_TONE[notice.tone]}
          tone={notice.tone}
          message={t(notice.messageKey)}
        >
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={dismissNotice}
            style={styles.dismissButton}
          />
        </Banner>
      </FixedArea>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.tabBar,
  },
  dismissButton: { marginEnd: -SPACING.md },
});
