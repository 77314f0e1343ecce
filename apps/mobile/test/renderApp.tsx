import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { TAP_GUARD_MS } from '../src/hooks/useTapGuard';
import type { Grade } from '../src/types/learner';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

/** Settles pending promises and renders, then runs the timers of the next `durationMs`. */
export async function advanceTime(durationMs = TAP_GUARD_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(device: TestDevice): Promise<void> {
  render(<App services={device.services} />);
  await advanceTime();
}

export async function renderApp(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const device = createTestDevice(options);
  await launchApp(device);
  return device;
}

export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await advanceTime(0);
  await launchApp(device);
}

/** Runs an event that comes from outside the app, such as a change of connectivity. */
export async function triggerDeviceEvent(emitEvent: () => void): Promise<void> {
  act(() => void emitEvent());
  await advanceTime(0);
}

/** Sends the app to the background and back to the foreground. */
export async function resumeApp(device: TestDevice): Promise<void> {
  await triggerDeviceEvent(() => device.setForeground(false));
  await triggerDeviceEvent(() => device.setForeground(true));
}

export async function pressElement(element: ReturnType<typeof screen.getByTestId>): Promise<void> {
  fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(screen.getByRole('button', { name }));
}

export async function pressTestId(testId: string): Promise<void> {
  await pressElement(screen.getByTestId(testId));
}

export async function gradeCurrentCard(grade: Grade): Promise<void> {
  await pressTestId('reveal-answer');
  await pressTestId(`grade-${grade}`);
}

export function getCurrentTerm(): string {
  return screen.getByTestId('card-term').props.children;
}

export async function renderSession(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const device = await renderApp(options);
  await pressTestId('start-session');
  return device;
}

export async function renderProfile(options?: TestDeviceOptions): Promise<TestDevice> {
  const device = await renderApp(options);
  await pressTestId('tab-profile');
  return device;
}

/** Continues from the language step to the end of onboarding. */
export async function completeOnboarding(): Promise<void> {
  const testIds = [
    'onboarding-continue',
    'role-option-nurse',
    'onboarding-continue',
    'onboarding-continue',
    'onboarding-continue',
    'disclaimer-accept',
  ];
  for (const testId of testIds) await pressTestId(testId);
}
