import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../src/constants/theme';
import { createStyles } from '../../src/hooks/createStyles';
import { DevPanel } from './DevPanel';

/** A small bar in the top padding of every screen, where the app has no control. */
export function DevPanelHandle(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { top }]}
        testID="dev-panel-handle"
      >
        <View style={styles.bar} />
      </Pressable>
      {isOpen && <DevPanel onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    width: 140,
    height: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { width: 36, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
}));
