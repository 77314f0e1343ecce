import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { DirectionView } from '../common/DirectionView';
import { Icon } from '../common/Icon';

interface TermNotesProps {
  term: Term;
}

/** The lay term, variants and word parts, where the term has them. */
export function TermNotes({
  term: { layTerm, variants = [], wordParts = [] },
}: TermNotesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      {layTerm !== undefined && (
        <View style={styles.layTerm}>
          {!isNarrowWindow && <Icon name="chatbubble-ellipses" size={16} color="success" />}
          <AppText variant="small" color="success">
            {t('card.patientsSay')}
          </AppText>
          <AppText
            variant="small"
            weight="700"
            color="success"
            language="en"
            style={styles.shrinkingText}
          >
            “{layTerm}”
          </AppText>
        </View>
      )}
      {variants.length + wordParts.length > 0 && (
        <View style={styles.chips}>
          {variants.map(({ kind, text }) => (
            <View key={kind + text} style={[styles.chip, styles.variantChip]}>
              <AppText variant="caption" weight="400" color="neutral">
                {t(`variants.${kind}`)}
              </AppText>
              <AppText variant="caption" weight="700" language="en" style={styles.shrinkingText}>
                {text}
              </AppText>
            </View>
          ))}
          {wordParts.length > 0 && (
            <DirectionView direction="ltr" style={styles.chips}>
              {wordParts.map(({ text, meaning }) => (
                <View key={text} style={styles.chip}>
                  <AppText
                    variant="caption"
                    weight="400"
                    color="primary"
                    language="en"
                    style={styles.shrinkingText}
                  >
                    <AppText weight="700">{text}</AppText> {meaning}
                  </AppText>
                </View>
              ))}
            </DirectionView>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  layTerm: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.group,
    backgroundColor: colors.successTint,
  },
  shrinkingText: { flexShrink: 1 },
  chips: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: colors.primaryTint,
  },
  variantChip: { backgroundColor: colors.neutralTint },
}));
