import Constants from 'expo-constants';
import * as z from 'zod';

const buildSettingsSchema = z.object({ apiUrl: z.string(), mapboxToken: z.string().optional() });

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** What the app's config checked, and put into the native build. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
