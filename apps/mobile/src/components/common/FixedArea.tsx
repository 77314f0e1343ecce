import { createContext, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAXIMUM_FIXED_AREA_FONT_SCALE, MAXIMUM_FONT_SCALE } from '../../constants/typography';

/** The default `maxFontSizeMultiplier` of each AppText in the subtree. */
export const MaximumFontScaleContext = createContext(MAXIMUM_FONT_SCALE);

/** A view that cannot scroll or grow much. It limits its text to `MAXIMUM_FIXED_AREA_FONT_SCALE`. */
export function FixedArea(viewProps: ViewProps): ReactElement {
  return (
    <MaximumFontScaleContext value={MAXIMUM_FIXED_AREA_FONT_SCALE}>
      <View {...viewProps} />
    </MaximumFontScaleContext>
  );
}
