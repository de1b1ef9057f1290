import { recentHazards } from '@cengia/core/conditions';
import type { SeenHazard } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { useAge } from '@/src/hooks/time/useAge';
import { useToday } from '@/src/hooks/time/useToday';

import { conditionIcons } from './conditionIcons';

/** One line for each recent hazard, for a row or a card. */
export function HazardNotes({ hazards }: { hazards: SeenHazard[] }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();

  return recentHazards(hazards, useToday()).map(({ hazard, date }) => (
    <Note
      key={hazard}
      icon={conditionIcons[hazard]}
      tone="alarm"
      text={`${t(`conditions.name.${hazard}`)} · ${age(date)}`}
    />
  ));
}
