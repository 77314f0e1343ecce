import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { AppProvider } from '../src/context/AppContext';
import { AppearanceProvider } from '../src/context/AppearanceContext';
import { advanceTime } from './renderApp';
import { createTestDevice } from './testDevice';

/** Sets a 320 × 568 window for the rest of the test file. Call it before rendering. */
export function setSmallWindow(fontScale: number): void {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
}

/** Renders `element` with the app's providers in a small window. */
export async function renderComponent(element: ReactElement, fontScale = 1): Promise<void> {
  setSmallWindow(fontScale);
  render(
    <AppProvider services={createTestDevice().services}>
      <AppearanceProvider>{element}</AppearanceProvider>
    </AppProvider>,
  );
  await advanceTime();
}
