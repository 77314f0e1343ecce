import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../../../components/common/AppText';

/** At a larger scale, seven columns do not fit a window that is 320 wide. */
const MAXIMUM_LABEL_SCALE = 1.3;

export function ChartLabel(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      weight="400"
      color="textSecondary"
      maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
      {...textProps}
    />
  );
}
