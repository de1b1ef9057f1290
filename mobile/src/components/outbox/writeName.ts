import type { TFunction } from 'i18next';

import { fromAnyArea } from '../../lib/i18n/lookUp';
import type { WriteName } from '../../lib/sync/kinds';

export function writeName(t: TFunction, kind: WriteName): string {
  return fromAnyArea(t, `write.${kind}`, kind);
}
