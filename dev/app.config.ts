import { resolve } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { expo as shipped } from '../app.json';

// Expo Go and the browser apply no config plugins, so only the app's identity carries over.
const config: ExpoConfig = {
  name: shipped.name,
  slug: shipped.slug,
  version: shipped.version,
  orientation: 'portrait',
  platforms: ['ios', 'android', 'web'],
  web: { favicon: resolve(__dirname, '..', shipped.icon) },
};

export default config;
