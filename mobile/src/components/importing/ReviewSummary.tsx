import type { ReviewItem } from '@cengia/core/importing';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Note } from '@/src/components/ui/Note';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { groupsOf } from '@/src/lib/importing/groups';

const COUNTED = [
  { group: 'matched', colour: 'bg-sky' },
  { group: 'toCheck', colour: 'bg-rust' },
  { group: 'own', colour: 'bg-faint' },
  { group: 'logged', colour: 'bg-line' },
] as const;

interface Props {
  name: string;
  items: ReviewItem[];
  /** Left out where there is no table to correct. */
  onColumns?: () => void;
}

export function ReviewSummary({ name, items, onColumns }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = groupsOf(items);

  // Four do not fit in a row on a small phone, and the last two are often none.
  const figures = COUNTED.filter(({ group }, at) => at < 2 || groups[group].length > 0);

  const dated = items.filter(({ date, verdict }) => date && verdict.is !== 'leftOut');
  const [first, ...later] = [...new Set(dated.map(({ date }) => date.slice(0, 4)))].sort();
  const years = later.length > 0 ? t('importReview.years', { first, last: later.at(-1) }) : first;

  return (
    <Card className="gap-2">
      <Contours seed={name} />
      <Note icon={FileSpreadsheet} text={years ? `${name} · ${years}` : name} />

      <Figures>
        {figures.map(({ group }) => (
          <Figure
            key={group}
            label={t(`importReview.group.${group}`)}
            value={format.number(groups[group].length)}
          />
        ))}
      </Figures>

      <View aria-hidden className="flex-row gap-0.5">
        {COUNTED.filter(({ group }) => groups[group].length > 0).map(({ group, colour }) => (
          <View
            key={group}
            className={`h-2 min-w-2 rounded-full ${colour}`}
            style={{ flexGrow: groups[group].length }}
          />
        ))}
      </View>

      {onColumns && (
        <Button
          kind="quiet"
          className="-mb-2.5 min-h-11 self-start px-0"
          icon={Columns3}
          label={t('importReview.columns')}
          onPress={onColumns}
        />
      )}
    </Card>
  );
}
