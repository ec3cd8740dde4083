import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

/** The app's configuration for a browser too, without what only a native build reads. */
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icons/logo.png' },
};

export default config;
