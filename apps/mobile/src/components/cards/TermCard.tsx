import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { listExamples } from '../../domain/termText';
import { createStyles } from '../../hooks/createStyles';
import type { Term } from '../../types/catalog';
import { DirectionView } from '../common/DirectionView';
import { ExampleSentence } from './ExampleSentence';
import { AudioOfflineNote, PronunciationButtons } from './PronunciationButtons';
import { TermHeading } from './TermHeading';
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
  const styles = useStyles();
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
      <DirectionView direction="ltr" style={[styles.header, isCompact && styles.compactHeader]}>
        {isCompact && <TermPicture term={term} thumbnailWidth={68} />}
        <View style={styles.heading}>
          <TermHeading term={term} size={isCompact ? 'small' : 'medium'} />
        </View>
        <PronunciationButtons term={term} hasSlowButton={!isCompact} />
      </DirectionView>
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

const useStyles = createStyles((colors) => ({
  content: { gap: 10 },
  picture: { width: '100%', alignSelf: 'center', marginBottom: SPACING.xs },
  badge: { position: 'absolute', top: SPACING.sm, start: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  compactHeader: {
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  heading: { flex: 1 },
}));
