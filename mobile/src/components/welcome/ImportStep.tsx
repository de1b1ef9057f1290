import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImportRow } from '@/src/components/importing/HistoryRows';
import { TickList } from '@/src/components/importing/TickList';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { OfflineHint } from '@/src/components/ui/OfflineHint';
import { Text } from '@/src/components/ui/Text';
import { useTicks } from '@/src/hooks/account/useWelcome';
import { useSaveTicks } from '@/src/hooks/importing/useSaveTicks';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';

/** A new member ticks the routes that they climbed before they had the app, or brings a file. */
export function ImportStep(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const saveTicks = useSaveTicks();
  const [ticked, setTicked] = useTicks();
  const count = ticked.length;

  /** Ends the welcome on all of the member's phones. */
  function finish(): Promise<boolean> {
    return saveTicks(ticked, { kind: 'editMe', payload: { onboarded: true } });
  }

  const bringFile = useBusyPress(async () => {
    if (await finish()) router.navigate('/import');
  });

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Text role="heading" variant="heading" className="px-4 pb-3 pt-5">
          {t('welcome.import.title')}
        </Text>

        <TickList ticked={ticked} onChange={setTicked}>
          <Card className="py-2.5">
            <ImportRow onPress={bringFile.press} />
          </Card>
        </TickList>

        <View className="gap-2 px-4 pb-4 pt-2">
          {count > 0 && <OfflineHint />}
          <Button
            kind={count > 0 ? 'main' : 'plain'}
            label={count > 0 ? t('welcome.import.add', { count }) : t('welcome.import.none')}
            onPress={finish}
          />
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
