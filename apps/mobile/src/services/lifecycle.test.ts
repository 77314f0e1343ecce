import { AppState } from 'react-native';

import { createLifecycle } from './lifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('the app state %s is reported as isForeground %s', (state, expected) => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.calls[0]?.[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
