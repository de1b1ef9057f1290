import {
  type Answers,
  type Belonging,
  chosenOf,
  countOf,
  isToBeAdded,
  type ReviewItem,
  type Verdict,
} from '@cengia/core/importing';
import type { FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Screen } from '@/src/components/ui/Screen';
import { Segments } from '@/src/components/ui/Segments';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useBelongingsReview, useReview, useSaveImport } from '@/src/hooks/importing/useReview';
import { useBackButton } from '@/src/hooks/ui/useBackButton';
import { filesText } from '@/src/lib/i18n/importText';
import type { Findings } from '@/src/lib/importing/findings';
import { firstTabOf, itemsOfTab, REVIEW_TABS } from '@/src/lib/importing/groups';
import type { Holdings } from '@/src/lib/importing/writes';
import { showToast } from '@/src/store/toasts';

import { BelongingsCard } from './BelongingsCard';
import { ChoiceSheet } from './ChoiceSheet';
import { DayQuestion } from './DayQuestion';
import { FileFaults } from './FileFaults';
import { FoundRow } from './FoundRow';
import { LeftBehindCard } from './LeftBehindCard';
import { ReviewSummary } from './ReviewSummary';
import { RouteQuestion } from './RouteQuestion';

interface Props {
  findings: Findings;
  holdings: Holdings;
  answers: Answers;
  onAnswers: (answers: Answers) => void;
  onColumns: () => void;
  onBack: () => void;
  onSaved: () => void;
}

export function ReviewStep({ findings, holdings, answers, onAnswers, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const name = filesText(t, findings.names);

  const review = useReview(findings, answers, holdings);
  const belongings = useBelongingsReview(findings, review, holdings);
  const [declined, setDeclined] = useState<Belonging[]>([]);
  const chosen = chosenOf(belongings.fresh, declined);
  const saveImport = useSaveImport(name, review, chosen, holdings);
  const list = useRef<FlashListRef<ReviewItem>>(null);
  const [tab, setTab] = useState(() => firstTabOf(review, belongings));
  const [choosing, setChoosing] = useState<{ item: ReviewItem; open: boolean }>();

  const { items, dayQuestion } = review;
  const count = items.filter(isToBeAdded).length + countOf(chosen);
  const addLabel = t(countOf(chosen) > 0 ? 'belongings.add' : 'importReview.add', { count });
  const hasColumns = findings.tables.some(
    ({ table, layout }) => table.sheet || layout.roles.length > 1,
  );
  const asksDay = tab === 'toCheck' && dayQuestion !== undefined;
  const showsBelongings = tab !== 'toCheck' && findings.exports.length > 0;

  useBackButton(props.onBack);

  function answer({ key }: ReviewItem, verdict: Verdict): void {
    onAnswers({ ...answers, verdicts: { ...answers.verdicts, [key]: verdict } });
  }

  async function save(): Promise<void> {
    if (dayQuestion && !answers.dayOrder) {
      setTab('toCheck');
      list.current?.scrollToOffset({ offset: 0 });
      showToast(t('importReview.dayFirst'), 'error');
    } else if (await saveImport()) {
      props.onSaved();
    }
  }

  const header = (
    <View className="gap-2.5 pb-2.5">
      <ReviewSummary
        name={name}
        items={items}
        onColumns={hasColumns ? props.onColumns : undefined}
      />
      <FileFaults faults={findings.faults} />
      <Segments
        options={REVIEW_TABS}
        labelOf={(each) => t(`importReview.group.${each}`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'matched' && (
        <BelongingsCard
          review={belongings}
          declined={declined}
          onChange={setDeclined}
          onShowLeftOut={() => setTab('leftOut')}
        />
      )}
      {tab === 'leftOut' && <LeftBehindCard {...belongings} />}
      {asksDay && (
        <DayQuestion
          question={dayQuestion}
          value={answers.dayOrder}
          onChange={(dayOrder) => onAnswers({ ...answers, dayOrder })}
        />
      )}
    </View>
  );

  const footer = (
    <>
      <Text variant="caption" tone="faint" className="text-center">
        {t('importReview.terms')}
      </Text>
      <Button
        kind="main"
        icon={Check}
        label={count > 0 ? addLabel : t('importReview.nothing')}
        disabled={count === 0}
        onPress={save}
      />
    </>
  );

  return (
    <Screen title={t('importing.title')} scrolls={false} footer={footer} onBack={props.onBack}>
      <CardList
        ref={list}
        data={itemsOfTab(tab, items, answers.verdicts)}
        keyExtractor={({ key }) => key}
        getItemType={() => tab}
        ListHeaderComponent={header}
        renderItem={({ item }) =>
          tab === 'toCheck' ? (
            <RouteQuestion
              item={item}
              onAnswer={(verdict) => answer(item, verdict)}
              onSearch={() => setChoosing({ item, open: true })}
            />
          ) : (
            <FoundRow item={item} onPress={() => setChoosing({ item, open: true })} />
          )
        }
        ListEmptyComponent={
          asksDay || showsBelongings ? null : (
            <Signpost
              icon={CircleCheck}
              title={t(`importReview.empty.${tab}`)}
              message={t('importReview.emptyHint')}
            />
          )
        }
      />

      {choosing && (
        <ChoiceSheet
          {...choosing}
          onAnswer={(verdict) => answer(choosing.item, verdict)}
          onClose={() => setChoosing({ ...choosing, open: false })}
        />
      )}
    </Screen>
  );
}
