import { registerRootComponent } from 'expo';
import { createElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { createHttpClientFactory } from '@/api/createHttpClientFactory';
import { App } from '@/app/App';
import type { Services } from '@/models/Services';

/** A phone gets its real services. A browser gets fakes for those that it lacks. */
async function createServices(): Promise<Services> {
  const deviceServices =
    Platform.OS === 'web'
      ? await (await import('./browser/createBrowserServices')).createBrowserServices()
      : (await import('@/device/createDeviceServices')).createDeviceServices();
  return { ...deviceServices, createConnectorClient: createHttpClientFactory({ scheme: 'http' }) };
}

const servicesPromise = createServices();

function DevApp() {
  return createElement(App, { services: use(servicesPromise) });
}

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
