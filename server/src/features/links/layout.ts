import { gradeColours, palettes, sceneColours } from '@cengia/core/colours';
import { legalPaths } from '@cengia/core/links';
import { Eta } from 'eta';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import sharp from 'sharp';

import type { Api } from '../../http/api';
import { shippedPath } from '../../paths';
import { FONTS } from './fonts';
import { type Language, WORDS } from './words';

const PREVIEW_PICTURE_PATH = '/link-preview.png';

const templates = new Eta({ views: shippedPath('templates'), cache: true });

/** What the layout puts its head, picture and footer around. */
export interface Page {
  /** The file in `server/templates` that fills the card. It sees this page, `words` and `language`. */
  template: string;
  title: string;
  /** The line under the title in a chat app's preview. */
  description: string;
  /** Whatever else the template shows. */
  content?: object;
  status?: number;
  /** Search engines are kept out unless this is set. */
  searchable?: boolean;
}

type PageRequest = FastifyRequest<{
  Params: Record<string, string>;
  Querystring: { lang?: unknown };
}>;

function languageOf(request: PageRequest): Language {
  const offered = Object.keys(WORDS);
  const chosen = offered.find((language) => language === request.query.lang);

  return (chosen ?? new Negotiator(request).language(offered) ?? 'en') as Language;
}

/** Serves a web page in Cengia's layout, in the language that `?lang=` or the browser asks for. */
export function servePage(
  { app, options }: Api,
  path: string,
  compose: (language: Language, request: PageRequest) => Page,
): void {
  app.get(path, { schema: { hide: true } }, (request: PageRequest, response) => {
    const language = languageOf(request);
    const page = compose(language, request);

    const html = templates.render('layout', {
      ...page,
      language,
      words: WORDS[language],
      legalPaths,
      fonts: FONTS,
      picturePath: PREVIEW_PICTURE_PATH,
      pictureUrl: options.publicUrl + PREVIEW_PICTURE_PATH,
      colours: { palettes, sceneColours, gradeColours },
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
