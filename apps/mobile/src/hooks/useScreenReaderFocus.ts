import { type RefObject, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from '../context/AppContext';

/** A focus event has no effect until the native view is mounted. */
const FOCUS_DELAY_MS = 250;

/** Returns a ref whose element takes the screen reader's focus after it mounts. */
export function useScreenReaderFocus<Element extends HostInstance>(): RefObject<Element | null> {
  const { device } = useServices();
  const elementRef = useRef<Element>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (elementRef.current) device.moveScreenReaderFocus(elementRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return elementRef;
}
