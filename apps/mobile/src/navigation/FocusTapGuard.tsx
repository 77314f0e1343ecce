import { useFocusEffect } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAP_GUARD_MS } from '../hooks/useTapGuard';

/** Ignores touches for `TAP_GUARD_MS` after its screen gains focus, so a double tap navigates only. */
export function FocusTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isActive, setIsActive] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), TAP_GUARD_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );

  // With view flattening, each change of `pointerEvents` would reparent the native child views.
  return (
    <View collapsable={false} style={[styles.container, isActive && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'box-only' } });
