import { sunOnWall } from '@cengia/core/daylight';
import type { Route } from '@cengia/core/routes';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { sunText } from '@/src/lib/i18n/sunText';

/** With this share of sun, or of shade, the other is not worth a word. */
const MOSTLY = 0.85;

interface Props {
  route: Route;
  date: string;
  from: number | null;
  until: number | null;
}

/** The sun while the party is on the cable. Without times or fine terrain, that of the whole day. */
export function WallSunNote({ route, date, from, until }: Props): ReactNode {
  const { t } = useTranslation();

  const sun = sunOnWall(route, date);
  if (!sun) return null;
  if (!sun.fine || from === null || until === null) {
    return <Note icon={Sun} text={sunText(t, sun)} />;
  }

  const during = sun.samples.filter(({ time }) => time >= from && time <= until);
  const share = during.filter(({ lit }) => lit).length / Math.max(during.length, 1);
  if (1 - share >= MOSTLY) return <Note icon={SunDim} text={t('timetable.sun.none')} />;

  return <Note icon={Sun} text={t(share >= MOSTLY ? 'timetable.sun.all' : 'timetable.sun.some')} />;
}
