import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';

import { createStores, type Stores } from '../stores/createStores';
import { startStores } from '../stores/startStores';
import type { Services } from '../types/services';

interface AppContextValue {
  services: Services;
  stores: Stores;
}

const AppContext = createContext<AppContextValue | undefined>(undefined);

interface AppProviderProps extends PropsWithChildren {
  services: Services;
}

export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  useEffect(() => startStores(value.stores), [value]);
  return <AppContext value={value}>{children}</AppContext>;
}

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('AppProvider is missing from the component tree.');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): Stores {
  return useAppContext().stores;
}
