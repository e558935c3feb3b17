// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';
import root from '../app.config';

const config: ExpoConfig = {
  ...root,
  // Native projects are generated from the root's config.
  plugins: [],
  web: { ...root.web, favicon: join(__dirname, '../assets/brand/favicon.png') },
};

export default config;
