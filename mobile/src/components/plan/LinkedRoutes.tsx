import { PLAN_ROUTES_MAX, type Timetable } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { IconButton } from '@/src/components/ui/IconButton';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

import { LinkRouteSheet } from './LinkRouteSheet';

interface Props {
  timetable: Timetable;
  /** The route that cannot be left out. */
  keptId?: string;
  onChange: (routeIds: string[]) => void;
}

/** The day's routes, in the order in which it takes them. */
export function LinkedRoutes({ timetable, keptId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { routes, routeIds } = timetable;
  const [choosing, setChoosing] = useState(false);

  const without = (id: string): string[] => routeIds.filter((other) => other !== id);

  function moveUp(id: string): void {
    const others = without(id);
    others.splice(routeIds.indexOf(id) - 1, 0, id);
    onChange(others);
  }

  function link({ id }: Route): void {
    setChoosing(false);
    onChange([...routeIds, id].slice(0, PLAN_ROUTES_MAX));
  }

  return (
    <Card className="gap-2 pb-1">
      <Contours seed={routes[0].id} />

      {routes.map((route, index) => (
        <View key={route.id} className="flex-row items-center gap-3">
          <GradeTile grade={route} />
          <View className="flex-1">
            <Text variant="name">{route.name}</Text>
            <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
              {route.massif ?? route.region}
            </Text>
          </View>

          {routes.length > 1 && (
            <View className="-mr-2.5 flex-row">
              {index > 0 && (
                <IconButton
                  shape="bare"
                  icon={ArrowUp}
                  label={t('plan.earlier', { name: route.name })}
                  onPress={() => moveUp(route.id)}
                />
              )}
              {route.id !== keptId && (
                <IconButton
                  shape="bare"
                  icon={X}
                  label={t('plan.unlink', { name: route.name })}
                  onPress={() => onChange(without(route.id))}
                />
              )}
            </View>
          )}
        </View>
      ))}

      <Touch
        className="-mt-1 min-h-11 justify-center"
        disabled={routes.length >= PLAN_ROUTES_MAX}
        onPress={() => setChoosing(true)}
      >
        <Note icon={Plus} tone="pine" text={t('plan.link')} />
      </Touch>
      <LinkRouteSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        after={routes.at(-1) ?? routes[0]}
        linkedIds={routeIds}
        onChoose={link}
      />
    </Card>
  );
}
