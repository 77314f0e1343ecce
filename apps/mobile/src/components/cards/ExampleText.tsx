import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Example } from '../../domain/termText';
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
}

/** An example sentence below its speaker, with the term highlighted or hidden. */
export function ExampleText({
  example: { text, speaker, parts },
  isTermHidden = false,
  fontSize,
}: ExampleTextProps): ReactElement {
  const { t } = useTranslation();
  // The label is read with the English voice, so its placeholder word is English.
  const spokenText = isTermHidden && parts ? `${parts.before} blank ${parts.after}` : undefined;
  return (
    <View style={styles.example}>
      {speaker && (
        <View style={styles.speaker}>
          <Icon name={SPEAKER_ICONS[speaker]} size={13} />
          <AppText variant="caption" color="textSecondary">
            {t(`speakers.${speaker}`)}
          </AppText>
        </View>
      )}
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
  speaker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
