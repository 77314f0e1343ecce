import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title?: string;
  message: string;
  /** Has the screen reader speak the message when it appears. Defaults to true for an error. */
  isAnnounced?: boolean;
}

/** An inline message. Its children, such as a link, follow the text. */
export function Banner({
  icon,
  tone,
  title,
  message,
  isAnnounced = tone === 'danger',
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  useAnnouncement(isAnnounced ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      {!isNarrowWindow && <Icon name={icon} color={tone} />}
      <View style={styles.body}>
        <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
          {title !== undefined && (
            <AppText variant="small" weight="700" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="small">{message}</AppText>
        </View>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
  },
  // A long action wraps below the text.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flexGrow: 1, flexBasis: '65%' },
  action: { maxWidth: '100%', marginVertical: -SPACING.sm },
});
