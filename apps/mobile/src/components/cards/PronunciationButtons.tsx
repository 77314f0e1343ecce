import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SLOW_PLAYBACK_RATE } from '../../constants/study';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { usePronunciation } from '../../hooks/usePronunciation';
import { useTermMedia } from '../../hooks/useTermMedia';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';

interface PronunciationButtonsProps {
  term: Term;
  diameter?: number;
  hasSlowButton?: boolean;
}

export function PronunciationButtons({
  term,
  diameter,
  hasSlowButton = true,
}: PronunciationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const playPronunciation = usePronunciation();
  const { uri, isUnavailable } = useTermMedia(term, 'audio');

  return (
    <View style={styles.row}>
      <IconButton
        icon={isUnavailable ? 'volume-mute' : 'volume-high'}
        label={isUnavailable ? t('card.audioOffline') : t('card.playAudio')}
        color="onPrimary"
        background={isUnavailable ? 'neutral' : 'primary'}
        diameter={diameter}
        isDisabled={!uri}
        onPress={() => playPronunciation(term)}
        testID="play-audio"
      />
      {hasSlowButton && !isUnavailable && (
        <Touchable
          aria-label={t('card.playSlowly')}
          disabled={!uri}
          onPress={() => playPronunciation(term, SLOW_PLAYBACK_RATE)}
          style={styles.slowButton}
        >
          <AppText
            variant="caption"
            weight="700"
            color="primary"
            language="en"
            align="language"
            maxFontSizeMultiplier={1.2}
          >
            {SLOW_PLAYBACK_RATE}×
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface AudioOfflineNoteProps {
  term: Term;
  align?: 'layout' | 'center';
}

export function AudioOfflineNote({ term, align }: AudioOfflineNoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useTermMedia(term, 'audio').isUnavailable) return null;
  return (
    <AppText variant="caption" color="textSecondary" align={align}>
      {t('card.audioOffline')}
    </AppText>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  slowButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
