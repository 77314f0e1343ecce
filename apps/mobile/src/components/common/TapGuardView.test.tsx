import { fireEvent, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import { advanceTime, pressButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TapGuardView } from './TapGuardView';

const DOUBLE_TAP_INTERVAL_MS = 100;

function SheetScreen({ isFocused }: { isFocused?: boolean }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <TapGuardView isFocused={isFocused}>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {isOpen && <Sheet title="Sheet title" onClose={() => setIsOpen(false)} />}
    </TapGuardView>
  );
}

async function doubleTapButtons(firstName: string, secondName: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(secondName);
}

test('the second tap of a double tap does not reach the sheet that the first tap opened', async () => {
  await renderComponent(<SheetScreen />);
  await doubleTapButtons('Open', 'Close');
  expect(screen.getByText('Sheet title')).toBeOnTheScreen();
});

test('the second tap of a double tap does not reach the screen under a closed sheet', async () => {
  await renderComponent(<SheetScreen />);
  await pressButton('Open');
  await doubleTapButtons('Close', 'Open');
  expect(screen.queryByText('Sheet title')).toBeNull();
});

test('the screen accepts taps again after the guard ends', async () => {
  await renderComponent(<SheetScreen />);
  for (const name of ['Open', 'Close', 'Open']) await pressButton(name);
  expect(screen.getByText('Sheet title')).toBeOnTheScreen();
});

test('a screen without focus ignores taps', async () => {
  await renderComponent(<SheetScreen isFocused={false} />);
  await pressButton('Open');
  expect(screen.queryByText('Sheet title')).toBeNull();
});
