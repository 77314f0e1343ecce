import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import type { TextDirection } from '../../constants/languages';
import { useLayoutDirection } from '../../context/AppearanceContext';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the direction of the interface language. English content passes `ltr`. */
  direction?: TextDirection;
}

/** Sets the layout direction of its subtree. Unlike I18nManager, it needs no restart. */
export function DirectionView({
  direction,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  const layoutDirection = useLayoutDirection();
  return <View style={[{ direction: direction ?? layoutDirection }, style]} {...viewProps} />;
}
