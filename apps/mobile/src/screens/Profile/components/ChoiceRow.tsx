import type { ReactElement } from 'react';

import { AppText } from '../../../components/common/AppText';
import { Sheet } from '../../../components/common/Sheet';
import type { PickerProps } from '../../../components/settings/OptionPicker';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import type { Settings } from '../../../types/learner';
import { type RowProps, SheetRow } from './SettingsRows';

interface ChoiceRowProps<Name extends keyof Settings> extends Omit<RowProps, 'testID'> {
  settingName: Name;
  hint?: string;
  renderPicker: (pickerProps: PickerProps<Settings[Name]>) => ReactElement;
}

/** A row whose sheet saves one choice and then closes. A failed save leaves the sheet open. */
export function ChoiceRow<Name extends keyof Settings>({
  settingName,
  hint,
  renderPicker,
  ...rowProps
}: ChoiceRowProps<Name>): ReactElement {
  const value = useSetting(settingName);
  const updateSettings = useLearnerStore((state) => state.updateSettings);

  function renderSheet(closeSheet: () => void): ReactElement {
    async function saveChoice(newValue: Settings[Name]): Promise<void> {
      if (await updateSettings({ [settingName]: newValue })) closeSheet();
    }

    return (
      <Sheet title={rowProps.label} onClose={closeSheet}>
        {hint !== undefined && (
          <AppText variant="small" color="textSecondary">
            {hint}
          </AppText>
        )}
        {renderPicker({ value, onChange: (newValue) => void saveChoice(newValue) })}
      </Sheet>
    );
  }

  return <SheetRow {...rowProps} renderSheet={renderSheet} testID={`setting-${settingName}`} />;
}
