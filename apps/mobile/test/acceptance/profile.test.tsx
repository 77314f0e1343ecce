import { screen } from '@testing-library/react-native';

import { pressButton, renderProfile, triggerDeviceEvent } from '../renderApp';

test('10: with reminders on and permission denied, the toggle shows "Enable in system settings"', async () => {
  await renderProfile({ settings: { remindersOn: true }, permission: 'denied' });

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByText('Enable in system settings')).toBeOnTheScreen();
});

test('10: a permission that is revoked in the background shows on foreground', async () => {
  const device = await renderProfile({ settings: { remindersOn: true } });
  expect(screen.queryByText('Enable in system settings')).not.toBeOnTheScreen();

  await triggerDeviceEvent(() => device.setForeground(false));
  device.permission = 'denied';
  await triggerDeviceEvent(() => device.setForeground(true));

  expect(screen.getByText('Enable in system settings')).toBeOnTheScreen();
});

test('10: reminders turn on after the permission is granted in the system settings', async () => {
  const device = await renderProfile({ permission: 'denied' });

  await pressButton('Enable in system settings');
  await triggerDeviceEvent(() => device.setForeground(false));
  device.permission = 'granted';
  await triggerDeviceEvent(() => device.setForeground(true));

  expect(device.services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  expect(device.reminders).toHaveLength(30);
});
