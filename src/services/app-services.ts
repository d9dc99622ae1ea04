import type { CardTokenizer } from './device/card-tokenizer';
import type { CrashReporter } from './device/crash-reporter';
import type { DeviceServices } from './device/device-services';
import type { MapService } from './device/map';

/** Everything that differs between production, the dev entry point and tests. */
export type AppServices = DeviceServices & {
  serverOrigin: string;
  crashReporter?: CrashReporter;
  /** Absent when no payment provider is integrated. */
  cardTokenizer?: CardTokenizer;
  /** Absent without a Mapbox token. */
  map?: MapService;
};

let appServices: AppServices | undefined;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

/** Call it inside a function: modules load before the entry point provides the services. */
export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before setAppServices');
  return appServices;
}
