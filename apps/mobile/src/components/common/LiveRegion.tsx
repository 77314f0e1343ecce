import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

import { listTextSegments } from '../../hooks/textSegments';

/** The screen reader speaks this view's text whenever it changes. */
export function LiveRegion(viewProps: ViewProps): ReactElement {
  const isFocused = useIsFocused();
  const text = listTextSegments(viewProps.children).join(' ');
  const previousTextRef = useRef(text);

  useEffect(() => {
    const hasChanged = text !== previousTextRef.current;
    previousTextRef.current = text;
    // iOS ignores `aria-live`. `queue` lets an earlier announcement finish.
    if (hasChanged && isFocused && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, isFocused]);

  // View flattening would remove the live region on Android.
  return <View aria-live="polite" collapsable={false} {...viewProps} />;
}
