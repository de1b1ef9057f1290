import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { useBackButton } from '@/src/hooks/ui/useBackButton';
import type { FoundTable, TableChoice } from '@/src/lib/importing/findings';

import { TableCard } from './TableCard';

interface Props {
  tables: FoundTable[];
  onApply: (choices: TableChoice[]) => unknown;
  onClose: () => void;
}

/** Where the member chooses the sheets to read, and says what their columns hold. */
export function ColumnsStep({ tables, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState(() =>
    tables.map((found): TableChoice => ({
      found,
      isChosen: found.isChosen,
      roles: found.layout.roles,
    })),
  );

  useBackButton(onClose);

  function apply(): void {
    onClose();
    onApply(choices);
  }

  return (
    <Screen
      kind="form"
      title={t('importReview.columns')}
      onBack={onClose}
      footer={<Button kind="main" label={t('importReview.apply')} onPress={apply} />}
    >
      {choices.map((choice, at) => (
        <TableCard
          key={at}
          choice={choice}
          onChange={(changed) =>
            setChoices(choices.map((each) => (each === choice ? changed : each)))
          }
        />
      ))}
    </Screen>
  );
}
