import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import app from '../app.config';

const { name, slug, version, scheme, extra } = app;

export default {
  name,
  slug,
  version,
  scheme,
  extra: { ...extra, router: { sitemap: false } },
  platforms: ['web'],
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
} satisfies ExpoConfig;
