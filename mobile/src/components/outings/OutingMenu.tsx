import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/src/components/ui/MenuButton';
import { useOrganises } from '@/src/hooks/outings/useOutings';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import type { Write } from '@/src/lib/sync/kinds';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';
import { goBack } from '@/src/utils/goBack';

type Parting = Extract<Write, { kind: 'leaveOuting' | 'removeOuting' }>;

export function OutingMenu({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const organises = useOrganises(outing);

  const { id, groupId, cancelled } = outing;
  const isComing = outing.date >= useToday();
  const isInGroup = useRecords('group')?.some((group) => group.id === groupId);

  function isSure(action: Parting['kind'] | 'cancelOuting'): Promise<boolean> {
    return askToConfirm({
      title: t(`outings.${action}.title`),
      message: t(`outings.${action}.message`),
      confirmLabel: t(`outings.${action}.confirm`),
      destructive: true,
    });
  }

  async function setCancelled(next: boolean): Promise<void> {
    if (next && !(await isSure('cancelOuting'))) return;

    await write({ kind: 'editOuting', payload: { id, changes: { cancelled: next } } });
  }

  async function part(parting: Parting): Promise<void> {
    if (!(await isSure(parting.kind))) return;

    // First, or the screen would turn into "Not found" on its way out.
    goBack();
    if (await write(parting)) showToast(t(`outings.${parting.kind}.done`));
  }

  return (
    <MenuButton
      title={t('outings.title')}
      choices={[
        organises && {
          icon: Pencil,
          label: t('outings.menu.edit'),
          onPress: () => router.push(`/outing/${id}/edit`),
        },
        organises && {
          icon: Clock,
          label: t('outings.menu.plan'),
          onPress: () => router.push(`/outing/${id}/plan`),
        },
        {
          icon: PenLine,
          label: t('outings.note.title'),
          onPress: () => router.push(`/outing/${id}/note`),
        },
        organises &&
          cancelled && {
            icon: CalendarCheck,
            label: t('outings.menu.resume'),
            onPress: () => setCancelled(false),
          },
        organises &&
          isComing &&
          !cancelled && {
            icon: CalendarX,
            tone: 'alarm',
            label: t('outings.menu.cancel'),
            onPress: () => setCancelled(true),
          },
        organises && {
          icon: Trash2,
          tone: 'alarm',
          label: t('outingNews.write.removeOuting'),
          onPress: () => part({ kind: 'removeOuting', payload: { id } }),
        },
        !organises &&
          !isInGroup && {
            icon: LogOut,
            tone: 'alarm',
            label: t('outingNews.write.leaveOuting'),
            onPress: () => part({ kind: 'leaveOuting', payload: { outingId: id } }),
          },
      ]}
    />
  );
}
