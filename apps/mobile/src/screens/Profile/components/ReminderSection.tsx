import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { SettingSheet } from '../../../components/settings/SettingSheet';
import { TimePicker } from '../../../components/settings/TimePicker';
import { useLearnerStore, useSetting } from '../../../context/storeHooks';
import { useReminderSwitch } from '../hooks/useReminderSwitch';
import { SettingsGroup } from './SettingsGroup';
import { ButtonRow, SheetRow, SwitchRow } from './SettingsRows';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const reminderTime = useSetting('reminderTime');
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  const { isOn, isPermissionDenied, setRemindersOn, openSystemSettings } = useReminderSwitch();

  function renderTimeSheet(closeSheet: () => void): ReactElement {
    return (
      <SettingSheet
        title={t('profile.reminderTime')}
        hint={t('onboarding.reminderSubtitle')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <TimePicker
          value={reminderTime}
          onChange={(time) => void updateSettings({ reminderTime: time })}
        />
      </SettingSheet>
    );
  }

  return (
    <SettingsGroup title={t('profile.reminderGroup')}>
      <SwitchRow
        icon={isPermissionDenied ? 'notifications-off' : 'notifications'}
        tone="warning"
        label={t('profile.reminder')}
        description={isPermissionDenied ? t('profile.notificationsBlocked') : undefined}
        isOn={isOn}
        onChange={(isNowOn) => void setRemindersOn(isNowOn)}
        testID="setting-remindersOn"
      />
      {isPermissionDenied && (
        <ButtonRow
          icon="settings"
          tone="warning"
          label={t('profile.enableInSettings')}
          labelColor="primary"
          trailingIcon="open-outline"
          onPress={() => void openSystemSettings()}
          testID="open-system-settings"
        />
      )}
      <SheetRow
        icon="alarm"
        tone="warning"
        label={t('profile.reminderTime')}
        value={reminderTime}
        renderSheet={renderTimeSheet}
        testID="setting-reminderTime"
      />
    </SettingsGroup>
  );
}
