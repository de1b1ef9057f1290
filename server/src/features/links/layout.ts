import { diagramColours, gradeColours, palettes, sceneColours } from '@cengia/core/colours';
import { type Language, LANGUAGES } from '@cengia/core/languages';
import { legalPaths } from '@cengia/core/links';
import { Eta } from 'eta';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import sharp from 'sharp';

import type { Api } from '../../http/api';
import { shippedPath } from '../../paths';
import { FONTS } from './fonts';
import { ICONS } from './icons';
import type { Page } from './page';
import { type Reader, READERS } from './reader';

const PREVIEW_PICTURE_PATH = '/link-preview.png';

const templates = new Eta({ views: shippedPath('templates'), cache: true });

type PageRequest = FastifyRequest<{
  Params: Record<string, string>;
  Querystring: { lang?: unknown };
}>;

function browsersLanguage(request: PageRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) ?? 'en') as Language;
}

/** Serves a web page in Cengia's layout, in the language that `?lang=` or the browser asks for. */
export function servePage(
  { app, options }: Api,
  path: string,
  compose: (reader: Reader, request: PageRequest) => Page,
): void {
  const stores = [
    { name: 'App Store', url: options.storeUrls?.ios },
    { name: 'Google Play', url: options.storeUrls?.android },
  ].filter(({ url }) => url);

  app.get(path, { schema: { hide: true } }, (request: PageRequest, response) => {
    const chosen = LANGUAGES.find((language) => language === request.query.lang);
    const reader = READERS[chosen ?? browsersLanguage(request)];
    const page = compose(reader, request);

    const html = templates.render('layout', {
      ...page,
      ...reader,
      sameLanguage: chosen ? `?lang=${chosen}` : '',
      stores,
      icons: ICONS,
      legalPaths,
      fonts: FONTS,
      picturePath: PREVIEW_PICTURE_PATH,
      pictureUrl: options.publicUrl + PREVIEW_PICTURE_PATH,
      colours: { palettes, sceneColours, gradeColours, diagramColours },
    });

    return response
      .status(page.status ?? 200)
      .type('text/html; charset=utf-8')
      .header('Vary', 'Accept-Language')
      .send(html);
  });
}

/** The layout's mountains as a PNG, since chat apps show no SVG in a preview. */
export function servePreviewPicture({ app }: Api): void {
  let picture: Buffer | undefined;

  app.get(PREVIEW_PICTURE_PATH, { schema: { hide: true } }, async (_request, response) => {
    picture ??= await sharp(Buffer.from(templates.render('scene', sceneColours.light)))
      .png()
      .toBuffer();

    return response
      .type('image/png')
      .header('Cache-Control', 'public, max-age=86400')
      .send(picture);
  });
}
