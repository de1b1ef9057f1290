import { APP_SCHEME } from '@cengia/core/links';

import type { Context } from '../../context';
import type { Reader } from './reader';

/** What the layout puts its head, picture and footer around. */
export interface Page {
  /** The file in `server/templates` that fills it. It sees this page and its `Reader`. */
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

export type LinkPage = (ctx: Context, reader: Reader, id: string) => Page;

/** `/route/x` becomes `cengia://route/x`. */
export function inApp(path: string): string {
  return `${APP_SCHEME}:/${path}`;
}

export function inOneLine(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}
