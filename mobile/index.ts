import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createHttpClientFactory } from '@/api/createHttpClientFactory';
import { App } from '@/app/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = {
  ...createDeviceServices(),
  createConnectorClient: createHttpClientFactory({ scheme: 'https' }),
};

registerRootComponent(() => createElement(App, { services }));
