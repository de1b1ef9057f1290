import * as z from 'zod';

import type { BuildSettings } from '../src/lib/device/buildSettings';

const NEEDS_SERVER = "must be the server's https address, such as https://cengia.example";

// Apple and Google look for a site's link files on the standard port, at its root.
const serverAddress = z
  .url({ protocol: /^https$/, error: NEEDS_SERVER })
  .transform((address) => new URL(address))
  .refine(({ href, hostname }) => href === `https://${hostname}/`, 'must have no port or path')
  .transform(({ origin }) => origin);

/** Anyone can read it out of the app, so a secret token must never get in. */
export const mapboxToken = z
  .string()
  .trim()
  .regex(/^(pk\..+)?$/, 'must be a public Mapbox token, which begins with "pk."')
  .optional();

const releaseSettings = z.object({ CENGIA_API_URL: serverAddress, MAPBOX_TOKEN: mapboxToken });

/** Prebuild, Gradle and Xcode each read the app's config, so each of them stops here. */
export function readReleaseSettings(environment: object): BuildSettings {
  const { data, error } = releaseSettings.safeParse(environment);

  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new Error([...faults, 'See docs/releasing.md.'].join('\n'));
  }

  return { apiUrl: data.CENGIA_API_URL, mapboxToken: data.MAPBOX_TOKEN };
}
