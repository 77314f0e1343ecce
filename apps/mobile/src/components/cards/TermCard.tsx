import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { listExamples } from '../../domain/termText';
import type { Term } from '../../types/catalog';
import { ExampleSentence } from './ExampleSentence';
import { AudioOfflineNote } from './PronunciationButtons';
import { TermCardHeader } from './TermCardHeader';
import { TermMeaning } from './TermMeaning';
import { TermNotes } from './TermNotes';
import { TermPicture } from './TermPicture';

/** The picture's maximum width as a share of the window height, which keeps the term in view. */
const PICTURE_WIDTH_TO_WINDOW_HEIGHT = 0.42;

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
  const isCompact = layout === 'compact';
  return (
    <View style={styles.content}>
      {!isCompact && (
        <View style={[styles.picture, { maxWidth: height * PICTURE_WIDTH_TO_WINDOW_HEIGHT }]}>
          <TermPicture term={term} />
          <View style={styles.badge}>{badge}</View>
        </View>
      )}
      <TermCardHeader term={term} isCompact={isCompact} />
      <AudioOfflineNote term={term} />
      <TermMeaning term={term} />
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
