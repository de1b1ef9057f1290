import type { ReviewItem, Verdict } from '@cengia/core/importing';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/src/components/search/SearchField';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useRouteSearch } from '@/src/hooks/search/useRouteSearch';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { sourceText } from '@/src/lib/i18n/importText';
import { offeredFor } from '@/src/lib/importing/groups';

import { OtherAnswers } from './OtherAnswers';
import { RouteOptions } from './RouteOptions';

const SHOWN_ROUTES = 12;

interface Props {
  item: ReviewItem;
  onAnswer: (verdict: Verdict) => void;
}

function Choices({ item, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const found = useRouteSearch(query).slice(0, SHOWN_ROUTES);

  return (
    <>
      <Text variant="digits" tone="faint">
        {sourceText(t, format, item.source)}
      </Text>
      <SearchField value={query} onChange={setQuery} />

      <RouteOptions
        label={t('importReview.doubt.which')}
        item={item}
        routeIds={query ? found.map(({ id }) => id) : offeredFor(item)}
        onAnswer={onAnswer}
      />
      {found.length === 0 && <Text tone="faint">{t('welcome.import.noMatch')}</Text>}

      <View className="flex-row flex-wrap gap-x-5">
        <OtherAnswers verdict={item.verdict} onAnswer={onAnswer} />
      </View>
    </>
  );
}

/** Changes what becomes of one row. Choosing closes it. */
export function ChoiceSheet({
  item,
  onAnswer,
  ...sheet
}: Props & { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  function choose(verdict: Verdict): void {
    sheet.onClose();
    onAnswer(verdict);
  }

  return (
    <Sheet {...sheet} title={t('importReview.doubt.which')}>
      <Choices key={item.key} item={item} onAnswer={choose} />
    </Sheet>
  );
}
