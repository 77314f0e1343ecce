import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSetting } from '../../context/storeHooks';
import type { SearchMatch } from '../../domain/search/searchFields';
import { getMeaning } from '../../domain/termText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Term } from '../../types/catalog';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { renderMatchedText } from './renderMatchedText';
import { ThumbnailRow } from './ThumbnailRow';

/** In a narrower window, or beside a word this long, the badge goes below the text. */
const INLINE_BADGE_WINDOW_WIDTH = 360;
const LONG_WORD_PATTERN = /[^\s-]{19}/;

interface TermRowProps {
  term: Term;
  /** Replaces the chevron. */
  badge?: ReactElement;
  /** The search match to highlight. */
  match?: SearchMatch;
  /** Called before Term detail opens. */
  onOpen?: () => void;
}

/** Shows a matched variant or lay term, which the row does not otherwise contain. */
function MatchedAlternative({ match }: { match: SearchMatch }): ReactElement | null {
  const { t } = useTranslation();
  const { kind } = match.field;
  if (kind === 'term' || kind === 'translation') return null;
  return (
    <View style={styles.alternative}>
      <AppText variant="caption" color="textSecondary">
        {kind === 'layTerm' ? t('card.patientsSay') : t(`variants.${kind}`)}
      </AppText>
      <AppText variant="small" color="textSecondary" language="en" style={styles.text}>
        {renderMatchedText(match)}
      </AppText>
    </View>
  );
}

/** A list row that opens Term detail. */
export function TermRow({ term, badge, match, onOpen }: TermRowProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const meaning = getMeaning(term, useSetting('translationLanguage'));
  const isBadgeInline =
    width / fontScale >= INLINE_BADGE_WINDOW_WIDTH &&
    !LONG_WORD_PATTERN.test(`${term.term} ${meaning.text}`);

  function openTerm(): void {
    onOpen?.();
    navigation.navigate('TermDetail', { termId: term.id });
  }

  return (
    <ThumbnailRow
      pictureTerm={term}
      onPress={openTerm}
      trailing={
        badge
          ? isBadgeInline && badge
          : !isNarrowWindow && <Icon name="chevron-forward" size={18} />
      }
      testID={`term-row-${term.id}`}
    >
      <AppText variant="label" language="en" style={styles.text}>
        {match?.field.kind === 'term' ? renderMatchedText(match) : term.term}
      </AppText>
      <AppText
        variant="small"
        color="textSecondary"
        language={meaning.language}
        numberOfLines={match?.field.kind === 'translation' || fontScale > 1 ? undefined : 2}
        style={styles.text}
      >
        {match?.field.kind === 'translation' ? renderMatchedText(match) : meaning.text}
      </AppText>
      {match && <MatchedAlternative match={match} />}
      {badge && !isBadgeInline && <View style={styles.badge}>{badge}</View>}
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  alternative: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  badge: { marginTop: SPACING.xs },
});
