import { ROUTE_ORDERS, type RouteOrder } from '@cengia/core/search';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { locate, useKnownPosition } from '../../hooks/usePosition';
import { useFinder } from '../../store/finder';
import { showToast } from '../../store/toasts';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

/** Says how many routes there are and in what order, and lets that order be changed. */
export function SortButton({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const known = useKnownPosition();
  const wanted = useFinder((finder) => finder.order);
  const [open, setOpen] = useState(false);
  const [seeking, setSeeking] = useState(false);

  const current = wanted === 'distance' && !known ? 'name' : wanted;

  async function sortBy(order: RouteOrder): Promise<void> {
    useFinder.setState({ order });
    setOpen(false);
    if (order !== 'distance') return;

    setSeeking(true);
    const { position, denied } = await locate();
    setSeeking(false);

    if (!position) showToast(t(denied ? 'search.needsLocation' : 'map.noFix'), 'error');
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
          <ActivityIndicator aria-label={t('common.loading')} color={palette.faint} />
        ) : (
          <Icon as={ChevronDown} tone="faint" size={16} />
        )}
      </Touch>

      <Sheet open={open} title={t('search.sort')} onClose={() => setOpen(false)}>
        <View role="radiogroup">
          {ROUTE_ORDERS.map((order) => (
            <Touch
              key={order}
              role="radio"
              aria-checked={order === current}
              className="min-h-12 flex-row items-center gap-3"
              onPress={() => sortBy(order)}
            >
              <Text variant={order === current ? 'name' : 'body'} className="flex-1">
                {t(`search.order.${order}`)}
              </Text>
              {order === current && <Icon as={Check} tone="pine" />}
            </Touch>
          ))}
        </View>
      </Sheet>
    </>
  );
}
