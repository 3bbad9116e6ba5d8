import { shareAsync } from 'expo-sharing';
import type { LocalFile } from '../files';
import type { Sharing } from '../system';

const APPLE_TYPES: Record<LocalFile['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const sharing: Sharing = {
  share: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name }),
};
