import { Tabs } from 'expo-router/js-tabs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

const BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', label: 'map', icon: MapIcon },
  { name: 'lists', label: 'lists', icon: ListChecks },
  { name: 'rankings', label: 'rankings', icon: Trophy },
  { name: 'groups', label: 'groups', icon: Users },
  { name: 'profile', label: 'profile', icon: User },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ name, label, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarIcon: ({ focused }) => (
              <Icon as={icon} tone={focused ? 'pine' : 'faint'} size={23} />
            ),
            tabBarLabel: ({ focused, children }) => (
              <Text
                variant="caption"
                tone={focused ? 'pine' : 'faint'}
                className={`text-[11px] leading-[15px] ${focused ? 'font-strong' : ''}`}
                allowFontScaling={false}
              >
                {children}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
