import type { Origin } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import { factsByOrigin, type NamedFact } from '@cengia/core/wording';
import { openBrowserAsync } from 'expo-web-browser';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bot from 'lucide-react-native/icons/bot';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import Landmark from 'lucide-react-native/icons/landmark';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { showToast } from '@/src/store/toasts';

import { Entry } from './Entry';

const ICONS: Record<Origin, LucideIcon> = {
  edited: PencilLine,
  listed: Landmark,
  reported: BookOpen,
  measured: Ruler,
  modelLabelled: Bot,
  estimated: EqualApproximately,
};

interface Props {
  route: Route;
  facts: NamedFact[];
}

function Origins({ route, facts }: Props): ReactNode {
  const { t } = useTranslation();

  function read(address: string): void {
    openBrowserAsync(address).catch(() => showToast(t('origins.noBrowser'), 'error'));
  }

  return (
    <>
      {factsByOrigin(t, route, facts).map(({ origin, names }) => (
        <Entry key={origin} icon={ICONS[origin]} title={t(`origins.name.${origin}`)}>
          {facts.length > 1 && <Text variant="small">{names}</Text>}
          <Text variant="small" tone="faint">
            {t(`origins.meaning.${origin}`)}
          </Text>
        </Entry>
      ))}

      {route.reading.length > 0 && (
        <Section title={t('origins.reading')}>
          {route.reading.map((address) => (
            <Row
              key={address}
              label={new URL(address).hostname.replace(/^www\./, '')}
              tone="pine"
              end={<Icon as={ArrowUpRight} tone="pine" size={18} />}
              onPress={() => read(address)}
            />
          ))}
        </Section>
      )}

      <Text variant="caption" tone="faint">
        {t('origins.unchecked')}
      </Text>
    </>
  );
}

interface SheetProps extends Props {
  title: string;
  open: boolean;
  onClose: () => void;
}

/** Where some facts came from, and the pages to read on. */
export function OriginSheet({ route, facts, ...sheet }: SheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <Origins route={route} facts={facts} />
    </Sheet>
  );
}
