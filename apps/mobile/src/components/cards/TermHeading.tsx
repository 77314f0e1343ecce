import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type Text, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { TextVariant } from '../../constants/typography';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { DirectionView } from '../common/DirectionView';
import { FittedText } from '../common/FittedText';

const LONG_TERM_LENGTH = 20;

const VARIANTS_BY_SIZE = {
  large: { short: 'display', long: 'title' },
  medium: { short: 'title', long: 'heading' },
  small: { short: 'heading', long: 'subheading' },
} satisfies Record<string, { short: TextVariant; long: TextVariant }>;

/** Word joiners prevent the line breaks that Unicode permits before a stress mark inside a word. */
function formatIpa(ipa: string): string {
  return `/${ipa}/`.replace(/(\S)([ˈˌ])/g, '$1\u2060$2');
}

interface TermHeadingProps extends PropsWithChildren {
  term: Term;
  /** `large` is centred. Only `medium` shows the part of speech. */
  size: keyof typeof VARIANTS_BY_SIZE;
}

/** The term above its IPA transcription. Its children go between the two. */
export function TermHeading({ term, size, children }: TermHeadingProps): ReactElement {
  const { t } = useTranslation();
  const focusRef = useScreenReaderFocus<Text>();
  const variant = VARIANTS_BY_SIZE[size][term.term.length > LONG_TERM_LENGTH ? 'long' : 'short'];
  const align = size === 'large' ? 'center' : 'layout';
  return (
    <DirectionView direction="ltr" style={styles.heading}>
      <FittedText
        ref={focusRef}
        role="heading"
        variant={variant}
        language="en"
        align={align}
        testID="card-term"
      >
        {term.term}
      </FittedText>
      {children && <DirectionView style={styles.content}>{children}</DirectionView>}
      <View style={[styles.details, align === 'center' && styles.centeredDetails]}>
        {term.ipa !== undefined && (
          <AppText
            aria-hidden
            variant={size === 'large' ? 'body' : 'small'}
            color="textSecondary"
            language="en"
            align={align}
            style={styles.ipa}
          >
            {formatIpa(term.ipa)}
          </AppText>
        )}
        {size === 'medium' && term.partOfSpeech && (
          <AppText variant="caption" color="textSecondary">
            {t(`partsOfSpeech.${term.partOfSpeech}`)}
          </AppText>
        )}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  content: { marginVertical: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  centeredDetails: { justifyContent: 'center' },
  // Without letter spacing, Inter's stress marks collide with their neighbours.
  ipa: { maxWidth: '100%', letterSpacing: 0.7 },
});
