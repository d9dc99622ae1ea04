import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

// The development build comes from the repository root. This project only serves it JavaScript.
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, userInterfaceStyle } = exp;
  return { name, slug, version, scheme, userInterfaceStyle, platforms: ['ios', 'android', 'web'] };
}
