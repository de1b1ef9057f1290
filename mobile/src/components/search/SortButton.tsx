import { ROUTE_ORDERS, type RouteOrder } from '@cengia/core/search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { RadioSheet } from '@/src/components/ui/RadioSheet';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useLocate } from '@/src/hooks/map/usePosition';
import { useFinder } from '@/src/store/finder';
import { showToast } from '@/src/store/toasts';
import { usePalette } from '@/src/theme/usePalette';

interface Props {
  count: number;
  order: RouteOrder;
  /** Whether distances count from a place, and so need no position. */
  fromPlace: boolean;
}

/** Says how many routes there are and in what order, and lets that order be changed. */
export function SortButton({ count, order: current, fromPlace }: Props): ReactNode {
  const { t } = useTranslation();
  const locate = useLocate();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const [seeking, setSeeking] = useState(false);

  async function sortBy(order: RouteOrder): Promise<void> {
    useFinder.setState({ order });
    if (order !== 'distance' || fromPlace) return;

    setSeeking(true);
    const { position, access } = await locate();
    setSeeking(false);
    if (position) return;

    showToast(t(access === 'denied' ? 'search.needsLocation' : 'map.noFix'), 'error');
  }

  return (
    <>
      <Touch
        className="min-h-11 w-28 grow flex-row items-center gap-1"
        onPress={() => setOpen(true)}
      >
        <Text variant="label" aria-live="polite" className="shrink">
          {`${t('search.count', { count })} · ${t(`search.sortedBy.${current}`)}`}
        </Text>
        {seeking ? (
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={palette.faint} />
        ) : (
          <Icon as={ChevronDown} tone="faint" size={16} />
        )}
      </Touch>

      <RadioSheet
        open={open}
        title={t('search.sort')}
        onClose={() => setOpen(false)}
        options={ROUTE_ORDERS}
        labelOf={(order) => t(`search.order.${order}`)}
        value={current}
        onChange={sortBy}
      />
    </>
  );
}
