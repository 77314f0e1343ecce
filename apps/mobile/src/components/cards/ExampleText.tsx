import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Example } from '../../domain/termText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Speaker } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

const BLANK = '_______';

const SPEAKER_ICONS: Record<Speaker, IconName> = {
  fromPatient: 'bed-outline',
  toPatient: 'chatbubble-outline',
  toColleague: 'people-outline',
  inNotes: 'document-text-outline',
};

interface ExampleTextProps {
  example: Example;
  isTermHidden?: boolean;
  fontSize?: number;
  /** Shown at the end of the speaker's row. */
  action?: ReactNode;
}

/** An example sentence below its speaker, with the term highlighted or hidden. */
export function ExampleText({
  example: { text, speaker, parts },
  isTermHidden = false,
  fontSize,
  action,
}: ExampleTextProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  // The label is read with the English voice, so its placeholder word is English.
  const spokenText = isTermHidden && parts ? `${parts.before} blank ${parts.after}` : undefined;
  return (
    <View style={styles.example}>
      <View style={styles.header}>
        {speaker && !isNarrowWindow && <Icon name={SPEAKER_ICONS[speaker]} size={13} />}
        {speaker && (
          <AppText variant="caption" color="textSecondary" style={styles.speaker}>
            {t(`speakers.${speaker}`)}
          </AppText>
        )}
        {action}
      </View>
      <AppText aria-label={spokenText} language="en" align="language" fontSize={fontSize}>
        {parts ? (
          <>
            {parts.before}
            <AppText weight="600" color="primary">
              {isTermHidden ? BLANK : parts.term}
            </AppText>
            {parts.after}
          </>
        ) : (
          text
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  speaker: { flexShrink: 1 },
});
