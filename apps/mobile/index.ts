import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { I18nManager } from 'react-native';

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

// With swapping on, Android clones every view under a `direction: 'rtl'` style at each layout.
I18nManager.swapLeftAndRightInRTL(false);

registerRootComponent(() => createElement(App, { services }));
