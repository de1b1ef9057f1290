import type { EditableFacts, Route } from '@cengia/core/routes';
import { useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Sun from 'lucide-react-native/icons/sun';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentType, type ReactNode, useState } from 'react';
import { FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { useWording } from '@/src/hooks/moderation/useWording';
import { factsText } from '@/src/lib/i18n/factText';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { faultiest, type Topic, TOPICS, touches } from '@/src/lib/routeForm/topics';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { AccessFields } from './AccessFields';
import { CableFields } from './CableFields';
import { ClosureFields } from './ClosureFields';
import { DayFields } from './DayFields';
import { FigureFields } from './FigureFields';
import { PlaceFields } from './PlaceFields';
import { SeasonFields } from './SeasonFields';
import { TopicRow } from './TopicRow';
import { WayDownFields } from './WayDownFields';

const PARTS: Record<Topic, { icon: LucideIcon; Fields: ComponentType<{ route?: Route }> }> = {
  day: { icon: Clock, Fields: DayFields },
  figures: { icon: Mountain, Fields: FigureFields },
  access: { icon: SquareParking, Fields: AccessFields },
  cable: { icon: Flag, Fields: CableFields },
  down: { icon: TrendingDown, Fields: WayDownFields },
  season: { icon: Sun, Fields: SeasonFields },
  place: { icon: MapPin, Fields: PlaceFields },
  closure: { icon: TriangleAlert, Fields: ClosureFields },
};

/** The facts that stand for a topic while it is closed. */
const LEADING: Record<Topic, (keyof EditableFacts)[]> = {
  day: ['dayMin', 'dayAscentM'],
  figures: ['difficulty', 'durationMin', 'gainM', 'features'],
  access: ['parkingName', 'parkingLat', 'trailhead'],
  cable: ['startsAt', 'startAltM', 'endsAt', 'exitAltM'],
  down: ['wayDown'],
  season: ['season', 'aspect', 'cautions'],
  place: ['massif', 'municipality', 'region'],
  closure: ['closure'],
};

interface Props {
  form: UseFormReturn<RouteFormValues, unknown, RouteFormResult>;
  /** With none, the form is for a new route. */
  route?: Route;
}

/** A route's facts by topic, each of which unfolds. The one that `?topic=` names is first, and open. */
export function RouteFields({ form, route }: Props): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  const asked = useLocalSearchParams().topic ?? (route ? undefined : 'place');
  const first = TOPICS.filter((topic) => topic === asked);
  // Opening one closes no other, which would pull it from under the finger.
  const [opened, setOpened] = useState(first);
  const { errors, submitCount } = useFormState({ control: form.control });
  const [tries, setTries] = useState(submitCount);

  // A save that is refused leads to what is wrong.
  if (tries !== submitCount) {
    const faulty = opened.find((topic) => touches(topic, errors)) ?? faultiest(errors);

    setTries(submitCount);
    if (faulty && !opened.includes(faulty)) setOpened([faulty]);
  }

  function recordedOn(topic: Topic): string | undefined {
    if (route && topic === 'closure' && !route.closure) return t('routeForm.closure.none');

    return route && factsText(wording, route, LEADING[topic]);
  }

  return (
    <FormProvider {...form}>
      <Card className="gap-0 py-1.5">
        {[...new Set([...first, ...TOPICS])].map((topic) => {
          const { icon, Fields } = PARTS[topic];
          const open = opened.includes(topic);

          return (
            <View key={topic}>
              <TopicRow
                topic={topic}
                icon={icon}
                recorded={recordedOn(topic)}
                open={open}
                onPress={() =>
                  setOpened(open ? opened.filter((each) => each !== topic) : [...opened, topic])
                }
              />
              {open && (
                <View className="gap-2 pb-5 pt-1">
                  <Fields route={route} />
                </View>
              )}
            </View>
          );
        })}
      </Card>
    </FormProvider>
  );
}
