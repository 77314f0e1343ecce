import { useEffect, useRef } from 'react';

import { useServices } from '../../../context/AppContext';
import {
  useLearnerStore,
  useNoticeStore,
  useReminderStore,
  useSetting,
} from '../../../context/storeHooks';

interface ReminderSwitch {
  /** True when the setting is on and notifications are permitted. */
  isOn: boolean;
  isPermissionDenied: boolean;
  setRemindersOn: (isOn: boolean) => Promise<void>;
  /** Reminders turn on when the learner returns with the permission granted. */
  openSystemSettings: () => Promise<void>;
}

export function useReminderSwitch(): ReminderSwitch {
  const { device } = useServices();
  const remindersOn = useSetting('remindersOn');
  const updateSettings = useLearnerStore((state) => state.updateSettings);
  const permission = useReminderStore((state) => state.permission);
  const requestPermission = useReminderStore((state) => state.requestPermission);
  const showNotice = useNoticeStore((state) => state.showNotice);
  const isAwaitingPermissionRef = useRef(false);
  const isPermissionDenied = permission === 'denied';

  useEffect(() => {
    if (permission !== 'granted' || !isAwaitingPermissionRef.current) return;
    isAwaitingPermissionRef.current = false;
    void updateSettings({ remindersOn: true });
  }, [permission, updateSettings]);

  async function openSystemSettings(): Promise<void> {
    isAwaitingPermissionRef.current = true;
    await device
      .openSystemSettings()
      .catch(() => showNotice({ messageKey: 'profile.settingsFailed', tone: 'danger' }));
  }

  async function setRemindersOn(isOn: boolean): Promise<void> {
    if (isPermissionDenied) await openSystemSettings();
    else await updateSettings({ remindersOn: isOn && (await requestPermission()) });
  }

  return {
    isOn: remindersOn && permission === 'granted',
    isPermissionDenied,
    setRemindersOn,
    openSystemSettings,
  };
}
