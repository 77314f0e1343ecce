import { createStores, type Stores } from '../src/stores/createStores';
import { startStores } from '../src/stores/startStores';
import type { Unsubscribe } from '../src/types/services';
import type { SessionAction } from '../src/types/session';
import type { TestDevice } from './testDevice';

const stopFunctionsByDevice = new WeakMap<TestDevice, Unsubscribe>();

export async function settlePromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Launches the app's stores without rendering. A second call on the same device is a restart. */
export async function launchStores(device: TestDevice): Promise<Stores> {
  stopFunctionsByDevice.get(device)?.();
  const stores = createStores(device.services);
  stopFunctionsByDevice.set(device, startStores(stores));
  await settlePromises();
  return stores;
}

export async function launchSession(device: TestDevice): Promise<Stores> {
  const stores = await launchStores(device);
  stores.sessionStore.getState().startSession();
  await settlePromises();
  return stores;
}

export async function submitAction({ sessionStore }: Stores, action: SessionAction): Promise<void> {
  await sessionStore.getState().submitAction(action);
  await settlePromises();
}
