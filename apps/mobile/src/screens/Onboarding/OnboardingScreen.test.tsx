import { screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressTestId, renderApp } from '../../../test/renderApp';
import { setSmallWindow } from '../../../test/renderComponent';

test('at font scale 2 reminders can be declined without scrolling', async () => {
  setSmallWindow(2);
  await renderApp({ isFreshInstall: true });

  await pressTestId('onboarding-continue');
  await pressTestId('role-option-nurse');
  await pressTestId('onboarding-continue');
  await pressTestId('onboarding-continue');

  expect(screen.getByText('No reminders, thanks')).toBeOnTheScreen();
  expect(
    within(screen.UNSAFE_getByType(ScrollView)).queryByText('No reminders, thanks'),
  ).toBeNull();
});
