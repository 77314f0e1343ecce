import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../context/AppearanceContext';
import { createStyles } from '../../../hooks/createStyles';

/** Overflow up to this height holds only padding. */
const OVERFLOW_TOLERANCE = SPACING.lg;

/** One face of a flashcard. It scrolls, and shows a hint while content is below the fold. */
export function CardSurface({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const overflowHeight = contentHeight - viewportHeight - OVERFLOW_TOLERANCE;

  return (
    <View style={styles.surface}>
      <ScrollView
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
        scrollEventThrottle={100}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onScroll={(event) => setIsAtEnd(event.nativeEvent.contentOffset.y >= overflowHeight)}
      >
        {children}
      </ScrollView>
      {overflowHeight > 0 && !isAtEnd && (
        <LinearGradient
          colors={[`${colors.card}00`, colors.card]}
          locations={[0, 0.7]}
          style={styles.scrollHint}
          testID="scroll-hint"
        >
          <Icon name="chevron-down" size={20} color="primary" />
        </LinearGradient>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    flex: 1,
    borderRadius: RADII.flashcard,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: SHADOWS.flashcard,
  },
  content: { flexGrow: 1, padding: SPACING.lg, paddingBottom: SPACING.sm },
  scrollHint: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
}));
