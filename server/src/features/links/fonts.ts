import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Api } from '../../http/api';

const FILES = {
  Fraunces: {
    400: require.resolve('@expo-google-fonts/fraunces/400Regular/Fraunces_400Regular.ttf'),
    600: require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  },
  'IBM Plex Mono': {
    400: require.resolve('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
    600: require.resolve('@expo-google-fonts/ibm-plex-mono/600SemiBold/IBMPlexMono_600SemiBold.ttf'),
  },
};

export const FONTS = Object.entries(FILES).flatMap(([family, weights]) =>
  Object.entries(weights).map(([weight, file]) => ({
    family,
    weight,
    file,
    path: `/fonts/${basename(file)}`,
  })),
);

/** The app's typefaces come from here, so that a page's reader is known to no other host. */
export function serveFonts({ app }: Api): void {
  for (const { file, path } of FONTS) {
    const font = readFileSync(file);

    app.get(path, { schema: { hide: true } }, (_request, response) =>
      response.type('font/ttf').header('Cache-Control', 'public, max-age=2592000').send(font),
    );
  }
}
