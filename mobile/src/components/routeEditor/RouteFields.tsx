import { useLocalSearchParams } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { type RouteFormValues, type Topic, touches } from '@/src/lib/routeForm/values';

import { AccessFields } from './AccessFields';
import { ClosureFields } from './ClosureFields';
import { FigureFields } from './FigureFields';
import { PlaceFields } from './PlaceFields';

const SECTIONS = [
  { topic: 'place', icon: MapPin, Fields: PlaceFields },
  { topic: 'figures', icon: Mountain, Fields: FigureFields },
  { topic: 'access', icon: SquareParking, Fields: AccessFields },
  { topic: 'closure', icon: TriangleAlert, Fields: ClosureFields },
] as const;

type SectionProps = (typeof SECTIONS)[number] & { startsOpen: boolean };

function FoldingSection({ topic, icon, Fields, startsOpen }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { errors, dirtyFields } = useFormState<RouteFormValues>();
  const [open, setOpen] = useState(startsOpen);

  const changed = touches(topic, dirtyFields);
  // An error is never folded away.
  if (!open && touches(topic, errors)) setOpen(true);

  return (
    <Card className="gap-0 p-0">
      <Touch
        aria-expanded={open}
        className="flex-row items-center gap-3 p-3.5"
        onPress={() => setOpen(!open)}
      >
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${changed ? 'bg-pine' : 'bg-well'}`}
        >
          <Icon as={icon} tone={changed ? 'inverse' : 'faint'} />
        </View>
        <View className="flex-1">
          <Text variant="name">{t(`routeForm.topic.${topic}`)}</Text>
          <Text variant="small" tone="faint">
            {t(changed && !open ? 'routeForm.changed' : `routeForm.about.${topic}`)}
          </Text>
        </View>
        <Icon as={open ? ChevronUp : ChevronDown} tone="faint" size={18} />
      </Touch>

      {open && (
        <View className="gap-2 px-3.5 pb-4">
          <Fields />
        </View>
      )}
    </Card>
  );
}

interface Props {
  form: UseFormReturn<RouteFormValues, unknown, RouteFormResult>;
  unfolded?: Topic[];
}

/** Every fact of a route, in sections. The one that `?topic=` names comes first, and is open. */
export function RouteFields({ form, unfolded = [] }: Props): ReactNode {
  const asked = useLocalSearchParams().topic;
  const sections = [...SECTIONS].sort(
    (a, b) => Number(b.topic === asked) - Number(a.topic === asked),
  );

  return (
    <FormProvider {...form}>
      {sections.map((section) => (
        <FoldingSection
          key={section.topic}
          {...section}
          startsOpen={section.topic === asked || unfolded.includes(section.topic)}
        />
      ))}
    </FormProvider>
  );
}
