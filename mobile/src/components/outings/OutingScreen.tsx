import type { Outing } from '@cengia/core/outings';
import { type Plan, timetableOf } from '@cengia/core/plan';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { StartDayButton } from '@/src/components/day/StartDayButton';
import { TimetableCard } from '@/src/components/plan/TimetableCard';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useOrganises, useOwnPart, usePartners, useUnlogged } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';

import { AnswerPicker } from './AnswerPicker';
import { HarderNote } from './HarderNote';
import { OutdatedToldNote } from './OutdatedToldNote';
import { OutingActions } from './OutingActions';
import { OutingHero } from './OutingHero';
import { OutingInviteButton } from './OutingInviteButton';
import { OutingMenu } from './OutingMenu';
import { OutingWarnings } from './OutingWarnings';
import { PeopleCard } from './PeopleCard';

export function OutingScreen({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const write = useWrite();
  const organises = useOrganises(outing);
  const timetable = timetableOf(outing, useCatalogue().byId);
  const own = useOwnPart(outing);
  const today = useToday();

  const isOn = outing.date >= today && !outing.cancelled;
  const isToday = outing.date === today;
  const partners = usePartners(outing);
  const isLogged = useUnlogged(outing).length === 0;
  const mayHaveGone = outing.date <= today && !outing.cancelled && own?.answer !== 'cant';

  const changePlan = (plan: Plan): Promise<boolean> =>
    write({ kind: 'editOuting', payload: { id: outing.id, changes: { plan } } });

  // Others answer too, so opening it does not wait for the next regular pull.
  useEffect(() => void account?.sync.soon(), [account]);

  const preparing = isOn && timetable && (
    <OutingActions outing={outing} timetable={timetable} partners={partners} />
  );
  const starting = isOn && !isLogged && timetable && (
    <StartDayButton kind={isToday ? 'main' : 'plain'} day={timetable} partners={partners} />
  );
  const logging = mayHaveGone && !isLogged && timetable && (
    <Button
      kind={isToday ? 'plain' : 'main'}
      icon={Flag}
      label={t('logbook.checkIn')}
      onPress={() => router.push(`/outing/${outing.id}/check-in`)}
    />
  );

  return (
    <Screen
      title={t('outings.title')}
      footer={isToday ? starting : preparing || logging}
      actions={
        <>
          {isOn && <OutingInviteButton outing={outing} />}
          <OutingMenu outing={outing} />
        </>
      }
    >
      {outing.cancelled && <Banner icon={CalendarX} tone="alarm" title={t('outings.calledOff')} />}
      <OutingHero outing={outing} />
      {timetable && <OutdatedToldNote outing={outing} route={timetable.routes[0]} />}

      {isOn && timetable && <OutingWarnings outing={outing} timetable={timetable} />}
      {isOn && timetable && <HarderNote timetable={timetable} />}
      {isOn && <AnswerPicker outing={outing} />}

      {timetable ? (
        <TimetableCard
          timetable={timetable}
          onChange={isOn && organises ? changePlan : undefined}
        />
      ) : (
        <Banner icon={CloudDownload} title={t('outings.routeUnsynced')} />
      )}

      <PeopleCard outing={outing} timetable={timetable} />
      {isToday ? preparing : starting}
      {isToday && logging}
    </Screen>
  );
}
