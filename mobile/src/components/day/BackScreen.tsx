import { climbsOf, type DayClimb, endOf, givenUp, undone } from '@cengia/core/underway';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NewCheckInScreen } from '@/src/components/logbook/NewCheckInScreen';
import { RouteRow } from '@/src/components/route/RouteRow';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { type Underway, useKeepDay } from '@/src/hooks/day/useRunningDay';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useToldHome } from '@/src/hooks/outings/useToldHome';
import { askToConfirm } from '@/src/store/confirmation';
import { askToSignIn } from '@/src/store/signInRequest';
import { goBack } from '@/src/utils/goBack';

import { ClimbTimesCard } from './ClimbTimesCard';
import { SayDownCard } from './SayDownCard';

/** The day's end: the word home, and then a check-in for each route that was climbed. */
export function BackScreen(underway: Underway): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const keep = useKeepDay();
  const timesClimbed = useTimesClimbed();

  const { day, timetable } = underway;
  const isAwaited = useToldHome(day) !== undefined && !day.hasSaidDown;
  const title = t(`timetable.to.${endOf(day, timetable).kind}`);
  const turnedOn = givenUp(day, timetable);
  const climbs = climbsOf(day, timetable);
  const [climb, ...laterClimbs] = climbs.filter(
    ({ checkInId }) => !day.settledIds.includes(checkInId),
  );

  // The day stays while anything is left to do, and above all while home has not heard.
  const goesOn = laterClimbs.length > 0 || turnedOn !== undefined || isAwaited;

  function settle({ checkInId }: DayClimb): Promise<void> {
    return keep(goesOn ? { ...day, settledIds: [...day.settledIds, checkInId] } : null);
  }

  async function decline(declined: DayClimb): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('dayEnd.decline.title'),
      message: t('dayEnd.decline.message'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (!confirmed) return;

    await settle(declined);
    if (!goesOn) goBack();
  }

  async function finish(): Promise<void> {
    goBack();
    await keep(null);
  }

  const secondThoughts = (
    <View className="-my-2 flex-row flex-wrap">
      {day.settledIds.length === 0 && (
        <Button
          kind="quiet"
          className="grow"
          icon={Undo2}
          label={t('day.undo')}
          onPress={() => keep(undone(day))}
        />
      )}
      {climb && (
        <Button
          kind="quiet"
          className="grow"
          label={t('dayEnd.decline.action')}
          onPress={() => void decline(climb)}
        />
      )}
    </View>
  );

  if (climb && account) {
    const nth = (timesClimbed.get(climb.route.id) ?? 0) + 1;

    return (
      <NewCheckInScreen
        key={climb.checkInId}
        id={climb.checkInId}
        route={climb.route}
        title={title}
        initial={{ date: day.date, times: climb.times, partners: day.partners }}
        header={(times) => (
          <>
            <SayDownCard {...underway} />
            <ClimbTimesCard timetable={timetable} route={climb.route} times={times} nth={nth} />
            {secondThoughts}
          </>
        )}
        // The form has closed itself by now.
        onSaved={() => void settle(climb).then(() => goesOn && router.push('/day'))}
      />
    );
  }

  const footer = climb ? (
    <Button
      kind="main"
      icon={Flag}
      label={t('logbook.checkIn')}
      onPress={() => askToSignIn({ reason: t('logbook.signInReason'), routeToLog: climb.route.id })}
    />
  ) : (
    <>
      {turnedOn && (
        <Button
          kind="main"
          label={t('conditions.report')}
          onPress={() => router.push(`/route/${turnedOn.id}/conditions`)}
        />
      )}
      <Button label={t('dayEnd.finish')} onPress={finish} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <SayDownCard {...underway} />
      {climbs.map(({ route, times }) => (
        <ClimbTimesCard key={route.id} timetable={timetable} route={route} times={times} />
      ))}
      {turnedOn && (
        <>
          <RouteRow route={turnedOn} />
          <Banner icon={Undo2} title={t('dayEnd.turnedBack')} message={t('dayEnd.tellOthers')} />
        </>
      )}
      {climb && (
        <Banner icon={Smartphone} title={t('dayEnd.kept')} message={t('dayEnd.keptMessage')} />
      )}
      {secondThoughts}
    </Screen>
  );
}
