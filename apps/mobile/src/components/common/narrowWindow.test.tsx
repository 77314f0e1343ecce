import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';

describe.each([
  { name: 'Button', element: <Button icon="play" label="Start" onPress={jest.fn()} /> },
  { name: 'Banner', element: <Banner icon="bulb" tone="primary" message="Hint" /> },
])('$name', ({ element }) => {
  test.each([
    [1, 1],
    [2, 0],
  ])('at font scale %i has %i icons', async (fontScale, expectedCount) => {
    await renderComponent(element, fontScale);
    expect(screen.UNSAFE_queryAllByType(Icon)).toHaveLength(expectedCount);
  });
});
