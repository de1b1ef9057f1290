import { isTick } from '@cengia/core/checkins';
import { latestFirst } from '@cengia/core/days';
import type { Logbook } from '@cengia/core/importing';
import type { Import } from '@cengia/core/imports';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { type Holdings, removalsOf, writesOfUndoing } from '@/src/lib/importing/writes';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

function climbCountOf({ id, datedTicks }: Import, { checkIns, ownClimbs }: Logbook): number {
  const dated = new Set(datedTicks.map((tick) => tick.id));

  return [...checkIns, ...ownClimbs].filter(
    (climb) => climb.importId === id || (dated.has(climb.id) && !isTick(climb)),
  ).length;
}

function PastImport({ record, holdings }: { record: Import; holdings: Holdings }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const { id, name, createdAt } = record;

  const others = removalsOf(id, holdings).length;
  const count = climbCountOf(record, holdings);

  async function undo(): Promise<void> {
    const isWanted = await askToConfirm({
      title: t('importing.undoTitle'),
      message: [t('importing.undoMessage'), others > 0 && t('belongings.undoMessage')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('importing.undo'),
      destructive: true,
    });

    if (isWanted && (await write(...writesOfUndoing(id, holdings))))
      showToast(t('importing.undone'));
  }

  return (
    <Card className="flex-row flex-wrap items-center justify-end gap-y-0 py-2.5">
      <View className="min-w-40 flex-1 gap-0.5">
        <Text variant="name" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="digits" tone="faint">
          {`${t('importing.climbs', { count })} · ${format.dayOf(createdAt)}`}
        </Text>
        {others > 0 && (
          <Text variant="digits" tone="faint">
            {t('belongings.others', { count: others })}
          </Text>
        )}
        <UnsentMark record={`import:${id}`} />
      </View>
      <Button
        kind="quiet"
        className="px-0"
        icon={Undo2}
        label={t('importing.undo')}
        spokenLabel={t('importing.undoNamed', { name })}
        onPress={undo}
      />
    </Card>
  );
}

export function PastImports({ holdings }: { holdings: Holdings }): ReactNode {
  const { t } = useTranslation();
  const imports = [...(useRecords('import') ?? [])].sort(latestFirst(({ createdAt }) => createdAt));
  if (imports.length === 0) return null;

  return (
    <Section title={t('importing.past')}>
      {imports.map((record) => (
        <PastImport key={record.id} record={record} holdings={holdings} />
      ))}
    </Section>
  );
}
