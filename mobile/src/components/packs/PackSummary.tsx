import type { TFunction } from 'i18next';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Ring } from '@/src/components/ui/Ring';
import { Text } from '@/src/components/ui/Text';
import type { PackStatus } from '@/src/hooks/packs/usePackStatus';
import { useAge } from '@/src/hooks/time/useAge';
import { useFormat } from '@/src/hooks/ui/useFormat';

export const PACK_LOOKS = {
  ready: { icon: Check, tone: 'pine' },
  saved: { icon: Check, tone: 'ink' },
  checking: { icon: RefreshCw, tone: 'pine' },
  saving: { icon: ArrowDownToLine, tone: 'pine' },
  waiting: { icon: CloudOff, tone: 'rust' },
  stopped: { icon: CloudAlert, tone: 'rust' },
} as const;

export function phaseText(t: TFunction, { phase, share }: PackStatus): string {
  return t(`packs.phase.${phase}`, { percent: Math.min(99, Math.floor(share * 100)) });
}

/** A pack's state in one line. */
export function PackNote({ status }: { status: PackStatus }): ReactNode {
  const { t } = useTranslation();

  return <Note {...PACK_LOOKS[status.phase]} text={phaseText(t, status)} />;
}

interface Props {
  status: PackStatus;
  /** The pack's name, where the screen does not give it already. */
  children?: ReactNode;
}

/** A ring that fills as a pack arrives, beside its state, size and age. */
export function PackSummary({ status, children }: Props): ReactNode {
  const { phase, routes, share, bytes, checkedAt } = status;
  const { t } = useTranslation();
  const format = useFormat();
  const age = useAge();
  const { icon, tone } = PACK_LOOKS[phase];

  const saved = routes.filter(({ whole }) => whole).length;
  const facts = [
    routes.length > 1 && t('packs.routesSaved', { saved, total: routes.length }),
    bytes > 0 && format.bytes(bytes),
    checkedAt && t('packs.checked', { age: age(checkedAt) }),
  ].filter(Boolean);

  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Ring share={share} tone={phase === 'saved' ? 'faint' : tone} size={40}>
        <Icon as={icon} tone={tone} size={18} />
      </Ring>

      <View className="flex-1">
        {children}
        <Text variant={children ? 'smallStrong' : 'name'} tone={tone}>
          {phaseText(t, status)}
        </Text>
        {facts.length > 0 && (
          <Text variant="small" tone="faint" className="text-[13px] leading-[18px]">
            {facts.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}
