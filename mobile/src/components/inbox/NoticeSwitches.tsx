import { NEWS_KINDS, type NewsKind } from '@cengia/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { ToggleRow } from '@/src/components/ui/ToggleRow';
import { mutedNews } from '@/src/hooks/community/useNotices';
import { usePreference } from '@/src/hooks/runtime/usePreference';

import { NEWS_LOOKS } from './newsLooks';

/** The section of the settings that chooses what the inbox shows. */
export function NoticeSwitches(): ReactNode {
  const { t } = useTranslation();
  const [muted, setMuted] = usePreference(mutedNews);

  function turn(kind: NewsKind, on: boolean): Promise<void> {
    const others = muted.filter((each) => each !== kind);

    return setMuted(on ? others : [...others, kind]);
  }

  return (
    <Section title={t('inbox.switchesTitle')}>
      <Card className="gap-1 py-2">
        {NEWS_KINDS.map((kind) => {
          const label = t(`inbox.switches.${kind}`);
          const on = !muted.includes(kind);

          return (
            <ToggleRow
              key={kind}
              icon={NEWS_LOOKS[kind].icon}
              label={label}
              value={on}
              onChange={(next) => turn(kind, next)}
            />
          );
        })}
      </Card>
      <Text variant="caption" tone="faint">
        {t('inbox.delivery')}
      </Text>
    </Section>
  );
}
