import { notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

test.each(['success', 'error'] as const)(
  '%s feedback plays the system pattern of that name',
  (feedback) => {
    createHaptics().playFeedback(feedback);

    expect(notificationAsync).toHaveBeenCalledWith(feedback);
  },
);
