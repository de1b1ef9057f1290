import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { OfflineHint } from '@/src/components/ui/OfflineHint';
import { Screen } from '@/src/components/ui/Screen';
import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';
import { useSaveTicks } from '@/src/hooks/importing/useSaveTicks';

import { TickList } from './TickList';

export function TickScreen(): ReactNode {
  const { t } = useTranslation();
  const saveTicks = useSaveTicks();
  const [ticked, setTicked] = useState<string[]>([]);
  const count = ticked.length;
  const leave = useLeaveGuard(count > 0);

  async function save(): Promise<void> {
    if (await saveTicks(ticked)) leave();
  }

  const footer = count > 0 && (
    <>
      <OfflineHint />
      <Button kind="main" label={t('welcome.import.add', { count })} onPress={save} />
    </>
  );

  return (
    <Screen title={t('importing.tick')} scrolls={false} footer={footer}>
      <TickList ticked={ticked} onChange={setTicked} />
    </Screen>
  );
}
