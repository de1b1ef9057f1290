import { COLUMN_ROLES, type ColumnRole, withRole } from '@cengia/core/importing';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sheet from 'lucide-react-native/icons/sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { RadioSheet } from '@/src/components/ui/RadioSheet';
import { Text } from '@/src/components/ui/Text';
import { ToggleRow } from '@/src/components/ui/ToggleRow';
import { Touch } from '@/src/components/ui/Touch';
import type { FoundTable, TableChoice } from '@/src/lib/importing/findings';

const SAMPLED_ROWS = 50;
const EXAMPLES = 3;

/** The columns that hold anything, each with its first values. */
function columnsOf({
  table: { rows },
  layout: { header, roles },
}: FoundTable): { at: number; heading?: string; examples: string }[] {
  const sample = rows.slice(header + 1, header + SAMPLED_ROWS);

  return roles
    .map((_role, at) => ({
      at,
      heading: rows[header]?.[at],
      examples: sample
        .flatMap((cells) => cells[at] || [])
        .slice(0, EXAMPLES)
        .join(' · '),
    }))
    .filter(({ examples }) => examples !== '');
}

interface Props {
  choice: TableChoice;
  onChange: (choice: TableChoice) => void;
}

export function TableCard({ choice, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { found, isChosen, roles } = choice;
  const { file, sheet } = found.table;
  const [asked, setAsked] = useState({ at: 0, title: '', open: false });

  const labelOf = (role: ColumnRole | null = null): string =>
    t(`importReview.role.${role ?? 'none'}`);

  return (
    <Card className="gap-1 py-2.5">
      <ToggleRow
        icon={Sheet}
        label={sheet ?? file}
        detail={sheet && file}
        value={isChosen}
        onChange={(value) => onChange({ ...choice, isChosen: value })}
      />

      {(isChosen ? columnsOf(found) : []).map(({ at, heading, examples }) => {
        const title = heading || t('importReview.column', { number: at + 1 });
        const tone = roles[at] ? 'pine' : 'faint';

        return (
          <Touch
            key={at}
            className="min-h-12 flex-row items-center gap-1.5"
            onPress={() => setAsked({ at, title, open: true })}
          >
            <View className="flex-1 pr-1.5">
              <Text variant="smallStrong" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="digits" tone="faint" numberOfLines={1}>
                {examples}
              </Text>
            </View>
            <Text variant={roles[at] ? 'smallStrong' : 'small'} tone={tone} className="max-w-[45%]">
              {labelOf(roles[at])}
            </Text>
            <Icon as={ChevronDown} tone={tone} size={16} />
          </Touch>
        );
      })}

      <RadioSheet
        open={asked.open}
        title={asked.title}
        options={[null, ...COLUMN_ROLES]}
        labelOf={labelOf}
        value={roles[asked.at] ?? null}
        onChange={(role) => onChange({ ...choice, roles: withRole(roles, asked.at, role) })}
        onClose={() => setAsked({ ...asked, open: false })}
      />
    </Card>
  );
}
