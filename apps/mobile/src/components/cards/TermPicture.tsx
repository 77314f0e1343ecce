import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/AppearanceContext';
import { createStyles } from '../../hooks/createStyles';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useTermMedia } from '../../hooks/useTermMedia';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { FixedArea } from '../common/FixedArea';
import { Icon } from '../common/Icon';

interface TermPictureProps {
  term: Term;
  /** The width of a thumbnail. Without it the picture fills its container's width. */
  thumbnailWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function TermPicture({ term, thumbnailWidth, style }: TermPictureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pictureOpacity } = useTheme();
  const { uri, isUnavailable } = useTermMedia(term, 'image');
  const isNarrowWindow = useIsNarrowWindow();
  const isThumbnail = thumbnailWidth !== undefined;
  const hasCaption = isUnavailable && !isThumbnail;
  const hasIcon = !hasCaption || !isNarrowWindow;

  return (
    <View style={[styles.frame, { width: thumbnailWidth ?? '100%' }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={term.id}
          cachePolicy="memory"
          accessible={false}
          accessibilityLabel=""
          style={[styles.image, { opacity: pictureOpacity }]}
          testID="term-picture"
        />
      ) : (
        <FixedArea
          style={[styles.placeholder, !hasIcon && styles.badgeInset]}
          testID="term-picture-placeholder"
        >
          {hasIcon && (
            <Icon
              name={isUnavailable ? 'cloud-offline-outline' : 'image-outline'}
              size={isThumbnail ? 20 : 44}
              color="outline"
            />
          )}
          {hasCaption && (
            <AppText variant="small" color="textSecondary" align="center">
              {t('card.pictureOffline')}
            </AppText>
          )}
        </FixedArea>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: SIZES.pictureAspectRatio,
    borderRadius: RADII.group,
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
  },
  image: { flex: 1 },
  badgeInset: { paddingTop: SPACING.xxl + SPACING.sm },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
}));
