import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { TAP_GUARD_MS } from '../../hooks/useTapGuard';

const ActivateGuardContext = createContext<(() => void) | undefined>(undefined);

interface TapGuardViewProps extends PropsWithChildren {
  /** While false, the view ignores touches and the guard's timer does not start. */
  isFocused?: boolean;
}

/**
 * Keeps the second tap of a double tap off a screen or sheet that the first tap revealed. It ignores
 * touches for `TAP_GUARD_MS` after it mounts or gains focus, and after a nested instance unmounts.
 */
export function TapGuardView({ isFocused = true, children }: TapGuardViewProps): ReactElement {
  const [isActive, setIsActive] = useState(true);
  const activateGuard = useCallback(() => setIsActive(true), []);
  const activateParentGuard = useContext(ActivateGuardContext);
  if (!isFocused && !isActive) setIsActive(true);

  useEffect(() => () => activateParentGuard?.(), [activateParentGuard]);

  useEffect(() => {
    if (!isActive || !isFocused) return undefined;
    const timer = setTimeout(() => setIsActive(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isActive, isFocused]);

  // With view flattening, each change of `pointerEvents` would reparent the native child views.
  return (
    <View collapsable={false} style={[styles.container, isActive && styles.inert]}>
      <ActivateGuardContext value={activateGuard}>{children}</ActivateGuardContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, inert: { pointerEvents: 'box-only' } });
