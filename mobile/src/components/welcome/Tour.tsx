import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useBackButton } from '@/src/hooks/ui/useBackButton';

import { TOPICS, TourCard } from './TourCard';

function Dots({ current }: { current: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('welcome.progress', { number: current + 1, total: TOPICS.length });

  return (
    <View accessible role="img" aria-label={label} className="flex-row justify-center gap-2">
      {TOPICS.map((topic, index) => (
        <View
          key={topic}
          className={`h-2 rounded-full ${index === current ? 'w-6 bg-pine' : 'w-2 bg-contour'}`}
        />
      ))}
    </View>
  );
}

/** The three cards, turned by a swipe or by the button. */
export function Tour({ onEnd }: { onEnd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pager = useRef<ScrollView>(null);
  const [current, setCurrent] = useState(0);
  const isLast = current >= TOPICS.length - 1;

  function turnTo(index: number): void {
    pager.current?.scrollTo({ x: index * width });
  }

  useBackButton(current > 0 ? () => turnTo(current - 1) : null);

  return (
    <>
      <View className="min-h-16 flex-row items-center justify-between pl-4">
        <Text variant="heading">Cengia</Text>
        {!isLast && <Button kind="quiet" label={t('welcome.skip')} onPress={onEnd} />}
      </View>

      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {TOPICS.map((topic, index) => (
          <View key={topic} aria-hidden={index !== current} className="h-full" style={{ width }}>
            <TourCard topic={topic} />
          </View>
        ))}
      </ScrollView>

      <View className="gap-4 p-4">
        <Dots current={current} />
        <Button
          kind="main"
          label={t(isLast ? 'welcome.start' : 'welcome.next')}
          onPress={isLast ? onEnd : () => turnTo(current + 1)}
        />
      </View>
    </>
  );
}
