import type { Route } from '@cengia/core/routes';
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
import { Text } from '@/src/components/ui/Text';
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
import { TopicTile } from './TopicTile';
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

interface Props {
  form: UseFormReturn<RouteFormValues, unknown, RouteFormResult>;
  /** With none, the form is for a new route. */
  route?: Route;
}

/** Every fact of a route, one topic at a time. It opens on the one that `?topic=` names. */
export function RouteFields({ form, route }: Props): ReactNode {
  const { t } = useTranslation();
  const asked = useLocalSearchParams().topic ?? (route ? undefined : 'place');
  const [topic, setTopic] = useState(TOPICS.find((each) => each === asked));
  const { errors, submitCount } = useFormState({ control: form.control });
  const [tries, setTries] = useState(submitCount);

  // A save that is refused leads to what is wrong.
  if (tries !== submitCount) {
    setTries(submitCount);
    if (!topic || !touches(topic, errors)) setTopic(faultiest(errors) ?? topic);
  }

  const Fields = topic && PARTS[topic].Fields;

  return (
    <FormProvider {...form}>
      <View className="flex-row flex-wrap gap-1.5">
        {TOPICS.map((each) => (
          <TopicTile
            key={each}
            topic={each}
            icon={PARTS[each].icon}
            open={each === topic}
            onPress={() => setTopic(each === topic ? undefined : each)}
          />
        ))}
      </View>
      {Fields && (
        <Card className="gap-2 pb-4">
          <Text variant="small" tone="faint">
            {t(`routeForm.about.${topic}`)}
          </Text>
          <Fields route={route} />
        </Card>
      )}
    </FormProvider>
  );
}
