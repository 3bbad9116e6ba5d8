import Constants from 'expo-constants';
import { z } from 'zod';
import { LANGUAGES } from '@/domain/settings';

const inEachLanguage = z.record(z.enum(LANGUAGES), z.string());
const centerSchema = z.object({
  name: inEachLanguage,
  operator: inEachLanguage,
  phone: z.string(),
  url: z.string(),
  opens: z.string(),
  closes: z.string(),
});

/** The mediation center, as the app config gives it. */
export const mediationCenter = (): z.infer<typeof centerSchema> =>
  centerSchema.parse(Constants.expoConfig?.extra?.center);
