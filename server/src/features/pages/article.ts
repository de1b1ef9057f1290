import type { legalPaths } from '@cengia/core/links';

interface Article {
  title: string;
  description: string;
  /** Each is a heading and its paragraphs. */
  sections: [string, ...string[]][];
}

export type Articles = Record<keyof typeof legalPaths | 'home', Article>;
