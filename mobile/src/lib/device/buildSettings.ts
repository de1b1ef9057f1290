import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z
    .url('This app was built without a server: set CENGIA_API_URL and build it again')
    .transform((address) => address.replace(/\/+$/, '')),
  mapboxToken: z.string().optional(),
});

export function readBuildSettings(): z.output<typeof buildSettingsSchema> {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra ?? {});
}
