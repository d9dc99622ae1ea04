import { registerApp } from '@/application/register-app';
import { createCrashReporter } from '@/services/device/crash-reporter';
import { deviceServices } from '@/services/device/device-services';
import { createMapService } from '@/services/device/map';

const serverOrigin = process.env.EXPO_PUBLIC_API_URL;
if (!serverOrigin) throw new Error('EXPO_PUBLIC_API_URL is not set; see .env.example');
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;

registerApp({
  ...deviceServices,
  serverOrigin,
  crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  map: mapboxToken ? createMapService(mapboxToken) : undefined,
});
