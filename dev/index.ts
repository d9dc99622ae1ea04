import './browser.css';

import { Platform } from 'react-native';

import { registerApp } from '@/application/register-app';
import type { DeviceServices } from '@/services/device/device-services';

import { exposeAppControls, MountSwitch } from './app-controls';
import { lazyMap } from './lazy-map';
import { getDevServerOrigin } from './server-origin';
import { createFakeServices } from './stand-ins/fake-services';

function loadDeviceServices(): DeviceServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them.
  return require('@/services/device/device-services').deviceServices;
}

if (Platform.OS === 'web') exposeAppControls();

registerApp(
  {
    ...createFakeServices(),
    ...(Platform.OS !== 'web' && loadDeviceServices()),
    ...(lazyMap && { map: lazyMap }),
    serverOrigin: getDevServerOrigin(),
  },
  MountSwitch,
);
