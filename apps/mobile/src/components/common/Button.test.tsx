import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Button } from './Button';

test('a loading button is announced as busy, without a separate spinner', async () => {
  await renderComponent(<Button label="Save" isLoading onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(ActivityIndicator))).toBe(true);
});
