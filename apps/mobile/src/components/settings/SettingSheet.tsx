import type { ReactElement } from 'react';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import type { SheetPanelProps } from '../common/SheetPanel';

interface SettingSheetProps extends SheetPanelProps {
  hint?: string;
}

/** A sheet for one picker. In a narrow window `hint` would fill the sheet, so it follows the picker. */
export function SettingSheet({ hint, children, ...sheetProps }: SettingSheetProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const hintText = hint !== undefined && (
    <AppText variant="small" color="textSecondary">
      {hint}
    </AppText>
  );
  return (
    <Sheet {...sheetProps}>
      {!isNarrowWindow && hintText}
      {children}
      {isNarrowWindow && hintText}
    </Sheet>
  );
}
