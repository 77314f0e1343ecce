import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import { AppText } from './AppText';
import { FixedArea } from './FixedArea';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

const LIMITED_STYLE = { fontSize: 20.8 };
const DOUBLED_STYLE = { fontSize: 32 };

const SHEET = (
  <Sheet title="Title" onClose={jest.fn()} footer={<AppText>Footer</AppText>}>
    <AppText>Content</AppText>
  </Sheet>
);

test('a screen limits the font scale of its header and footer only', async () => {
  await renderComponent(
    <Screen header={<AppText>Header</AppText>} footer={<AppText>Footer</AppText>}>
      <AppText>Content</AppText>
    </Screen>,
    2,
  );
  expect(screen.getByText('Header')).toHaveStyle(LIMITED_STYLE);
  expect(screen.getByText('Footer')).toHaveStyle(LIMITED_STYLE);
  expect(screen.getByText('Content')).toHaveStyle(DOUBLED_STYLE);
});

test('a sheet limits the font scale of its footer', async () => {
  await renderComponent(SHEET, 2);
  expect(screen.getByText('Footer')).toHaveStyle(LIMITED_STYLE);
});

test('the content of a sheet does not inherit the limit of an enclosing fixed area', async () => {
  await renderComponent(<FixedArea>{SHEET}</FixedArea>, 2);
  expect(screen.getByText('Content')).toHaveStyle(DOUBLED_STYLE);
});
