import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { createPlatformGateway, createStoreBilling } from './src/services/storeBilling';
import type { Services } from './src/types/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See docs/releasing.md.');

const deviceServices = createDeviceServices(apiUrl);
const services: Services = {
  ...deviceServices,
  billing: createStoreBilling(createPlatformGateway(), deviceServices),
};

registerRootComponent(() => createElement(App, { services }));
