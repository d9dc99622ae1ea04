import './browser.css';

import { Platform } from 'react-native';

import { registerApp } from '@/application/register-app';
import type { DeviceServices } from '@/services/device/device-services';

import { createLazyMapService } from './lazy-map';
import { getDevServerOrigin } from './server-origin';
import { createFakeServices } from './stand-ins/fake-services';

function loadDeviceServices(): DeviceServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them.
  return require('@/services/device/device-services').deviceServices;
}

const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;

registerApp({
  ...createFakeServices(),
  ...(Platform.OS !== 'web' && loadDeviceServices()),
  ...(Platform.OS !== 'web' && mapboxToken && { map: createLazyMapService(mapboxToken) }),
  serverOrigin: getDevServerOrigin(),
});
