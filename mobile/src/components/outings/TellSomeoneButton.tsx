import { clockAt, writeClockTime } from '@cengia/core/daylight';
import type { Timetable } from '@cengia/core/plan';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/src/components/ui/ActionRow';
import { Button } from '@/src/components/ui/Button';
import { Sheet } from '@/src/components/ui/Sheet';
import { useToldHome } from '@/src/hooks/outings/useToldHome';
import { useMe } from '@/src/hooks/sync/useRecords';

import { TellSomeoneForm } from './TellSomeoneForm';

interface Props {
  timetable: Timetable;
  /** The names of those who go along. */
  party?: string[];
  /** As a row of a card, which also says what was told. */
  asRow?: boolean;
  className?: string;
}

/** It needs no outing, no sign-in and no signal. */
export function TellSomeoneButton({ timetable, party = [], asRow, className }: Props): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const told = useToldHome(timetable);
  const [open, setOpen] = useState(false);
  const [openings, setOpenings] = useState(0);

  const title = t('tellSomeone.title');
  const detail = told
    ? t('dayEnd.alarmAt', { time: writeClockTime(clockAt(timetable.routes[0], told.alarmAt)) })
    : t('tellSomeone.what');
  const close = (): void => setOpen(false);

  /** With a new form, which proposes times for the plan as it is now. */
  function openAfresh(): void {
    setOpenings(openings + 1);
    setOpen(true);
  }

  return (
    <>
      {asRow ? (
        <ActionRow icon={Send} label={title} detail={detail} onPress={openAfresh} />
      ) : (
        <Button className={className} icon={Send} label={title} onPress={openAfresh} />
      )}
      <Sheet open={open} title={title} onClose={close}>
        <TellSomeoneForm
          key={openings}
          timetable={timetable}
          names={me ? [me.displayName, ...party] : party}
          onShared={close}
        />
      </Sheet>
    </>
  );
}
