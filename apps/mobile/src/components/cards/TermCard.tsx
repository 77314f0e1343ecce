import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { listExamples } from '../../domain/termText';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { Term } from '../../types/catalog';
import { FixedArea } from '../common/FixedArea';
import { ExampleSentence } from './ExampleSentence';
import { AudioOfflineNote } from './PronunciationButtons';
import { TermCardHeader } from './TermCardHeader';
import { TermMeaning } from './TermMeaning';
import { TermNotes } from './TermNotes';
import { TermPicture } from './TermPicture';

/** The picture's maximum width as a share of the window height, which keeps the term in view. */
const PICTURE_WIDTH_TO_WINDOW_HEIGHT = { regular: 0.42, narrow: 0.3 };

interface TermCardProps {
  term: Term;
  /** `compact` has a thumbnail instead of the large picture, so that all examples fit. */
  layout?: 'full' | 'compact';
  /** Shown over the corner of the large picture. */
  badge?: ReactNode;
}

/** The content of a term's card. The caller provides the surface. */
export function TermCard({ term, layout = 'full', badge }: TermCardProps): ReactElement {
  const { height } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();
  const isCompact = layout === 'compact';
  const maxWidth = height * PICTURE_WIDTH_TO_WINDOW_HEIGHT[isNarrowWindow ? 'narrow' : 'regular'];
  // In enlarged text, the pronunciation would push a quiz card's answer below the fold.
  const isMeaningInHeader = isCompact && isNarrowWindow;
  const meaning = <TermMeaning term={term} />;
  return (
    <View style={styles.content}>
      {!isCompact && (
        <View style={[styles.picture, { maxWidth }]}>
          <TermPicture term={term} />
          <FixedArea style={styles.badge}>{badge}</FixedArea>
        </View>
      )}
      <TermCardHeader term={term} isCompact={isCompact}>
        {isMeaningInHeader && meaning}
      </TermCardHeader>
      <AudioOfflineNote term={term} />
      {!isMeaningInHeader && meaning}
      <TermNotes term={term} />
      <View>
        {listExamples(term).map((example, exampleIndex) => (
          <ExampleSentence key={exampleIndex} example={example} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  picture: { width: '100%', alignSelf: 'center', marginBottom: SPACING.xs },
  badge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm },
});
