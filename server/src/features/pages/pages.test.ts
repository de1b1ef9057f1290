import { legalPaths } from '@cengia/core/links';
import { describe, expect, it } from 'vitest';

import { serverForTest } from '../../../../test/support/serverForTest';
import type { Articles } from './article';
import { de } from './text/de';
import { en } from './text/en';
import { it as italian } from './text/it';

const operator = { name: 'Fels & Seil <GmbH>', email: 'hello@example.com', address: 'Bozen' };

describe('the pages that the stores link to', () => {
  it('name the operator, as text, in each language', async () => {
    const { app } = await serverForTest({ operator });

    for (const url of Object.values(legalPaths)) {
      for (const language of ['en', 'it', 'de']) {
        const { body } = await app.inject({ url, headers: { 'accept-language': language } });

        expect(body).toContain(`<html lang="${language}">`);
        expect(body).toContain('Fels &amp; Seil &lt;GmbH&gt;');
        expect(body).toContain('href="mailto:hello@example.com"');
        expect(body).not.toContain('undefined');
      }
    }
  });

  it.each([
    ['?lang=it', 'it'],
    ['?lang=fr', 'de'],
    ['?lang=it&lang=en', 'de'],
  ])('answer %s from a German browser in %s, and keep to it', async (query, language) => {
    const { app } = await serverForTest({ operator });
    const { body } = await app.inject({
      url: `/terms${query}`,
      headers: { 'accept-language': 'de' },
    });

    expect(body).toContain(`<html lang="${language}">`);
    expect(body).toContain(`href="/privacy?lang=${language}"`);
  });

  it('leave out no paragraph in a translation', () => {
    const outline = (articles: Articles): number[][] =>
      Object.values(articles).map(({ sections }) => sections.map((section) => section.length));

    expect(outline(italian)).toEqual(outline(en));
    expect(outline(de)).toEqual(outline(en));
  });

  it('are reached from the home page, whose fonts come from this server', async () => {
    const { app } = await serverForTest({ operator });
    const { body } = await app.inject('/');
    const paths = Array.from(body.matchAll(/(?:href="|url\()(\/[^")]+)/g), (found) => found[1]);

    for (const path of Object.values(legalPaths)) expect(paths).toContain(`${path}?lang=en`);
    expect(paths).toContain('/fonts/Fraunces_400Regular.ttf');
    for (const url of paths) expect((await app.inject({ url })).statusCode).toBe(200);
  });
});
