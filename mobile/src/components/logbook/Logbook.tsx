import { yearsOf } from '@cengia/core/logbook';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Signpost } from '@/src/components/ui/Signpost';
import { useEntries } from '@/src/hooks/logbook/useEntries';

import { EntryList } from './EntryList';
import { OtherWaysToAdd } from './OtherWaysToAdd';
import { YearChart } from './YearChart';

export function Logbook(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  if (!entries) return null;

  const years = yearsOf(entries);

  return (
    <EntryList
      years={years}
      header={<YearChart years={years} />}
      empty={
        <View>
          <Signpost
            icon={NotebookPen}
            title={t('logbook.empty')}
            message={t('logbook.emptyMessage')}
          >
            <Button
              kind="main"
              label={t('common.findRoute')}
              onPress={() => router.push('/logbook/add')}
            />
          </Signpost>
          <OtherWaysToAdd />
        </View>
      }
    />
  );
}
