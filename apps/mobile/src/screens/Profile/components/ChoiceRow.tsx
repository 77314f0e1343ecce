import type { ReactElement } from 'react';

import { SettingSheet } from '../../../components/settings/SettingSheet';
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
      <SettingSheet title={rowProps.label} hint={hint} onClose={closeSheet}>
        {renderPicker({ value, onChange: (newValue) => void saveChoice(newValue) })}
      </SettingSheet>
    );
  }

  return <SheetRow {...rowProps} renderSheet={renderSheet} testID={`setting-${settingName}`} />;
}
