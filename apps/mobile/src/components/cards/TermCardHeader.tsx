import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/createStyles';
import type { Term } from '../../types/catalog';
import { DirectionView } from '../common/DirectionView';
import { PronunciationButtons } from './PronunciationButtons';
import { TermHeading } from './TermHeading';
import { TermPicture } from './TermPicture';

const GAP = 10;
const THUMBNAIL_WIDTH = 68;

/** The width of the window that the margins, the thumbnail and the audio button take. */
const RESERVED_WIDTH =
  2 * (SPACING.gutter + SPACING.lg + GAP) + THUMBNAIL_WIDTH + SIZES.touchTarget;

/** A word needs this width per character to stay larger than body text. */
const MINIMUM_CHARACTER_WIDTH = 11;
const MAXIMUM_LINE_COUNT = 2;

interface TermCardHeaderProps extends PropsWithChildren {
  term: Term;
  isCompact: boolean;
}

/**
 * The term beside its audio buttons, or on a row of its own when it is too long for that.
 * Its children go directly below the term, at full width.
 */
export function TermCardHeader({ term, isCompact, children }: TermCardHeaderProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const wordLengths = term.term.split(/[ -]/).map((word) => word.length);
  const lineLength = Math.max(term.term.length / MAXIMUM_LINE_COUNT, ...wordLengths);
  const isTermLong = lineLength * MINIMUM_CHARACTER_WIDTH * fontScale > width - RESERVED_WIDTH;
  const hasOwnRow = isTermLong || Boolean(children);
  const heading = (
    <TermHeading term={term} size={isCompact ? 'small' : 'medium'}>
      {children}
    </TermHeading>
  );

  return (
    <DirectionView direction="ltr" style={[styles.header, isCompact && styles.compactHeader]}>
      {hasOwnRow && heading}
      <View style={styles.row}>
        {isCompact && <TermPicture term={term} thumbnailWidth={THUMBNAIL_WIDTH} />}
        {!hasOwnRow && <View style={styles.heading}>{heading}</View>}
        <PronunciationButtons term={term} hasSlowButton={hasOwnRow || !isCompact} />
      </View>
    </DirectionView>
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: SPACING.sm },
  compactHeader: {
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  heading: { flex: 1 },
}));
