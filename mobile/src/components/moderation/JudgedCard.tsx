import type { JudgedItem } from '@cengia/core/moderation';
import { REPORT_REASONS } from '@cengia/core/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { Card } from '@/src/components/ui/Card';
import { Tag } from '@/src/components/ui/Tag';
import { useRouteName } from '@/src/hooks/routes/useCatalogue';

import { ReportedContentView } from './ReportedContentView';

function ReasonTag({ reason, count }: JudgedItem['reasons'][number]): ReactNode {
  const { t } = useTranslation();
  const offered = REPORT_REASONS.find((code) => code === reason);
  const words = offered ? t(`reports.reasons.${offered}`) : reason;

  return <Tag label={count > 1 ? `${words} × ${count}` : words} />;
}

interface Props {
  item: JudgedItem;
  /** A line on where the matter stands, before the reasons. */
  standing: ReactNode;
  /** What the moderator can do. */
  children: ReactNode;
}

/** Something that was reported or hidden: whose it is, what it says, and what is held against it. */
export function JudgedCard({ item, standing, children }: Props): ReactNode {
  const { t } = useTranslation();
  const routeName = useRouteName();
  const { author, content, routeId, reasons } = item;
  const kind = t(`moderation.kind.${item.targetType}`);

  return (
    <Card className="gap-2.5 pt-2.5">
      <MemberLink member={author} detail={routeId ? `${kind} · ${routeName(routeId)}` : kind} />
      <ReportedContentView content={content} />
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        {standing}
        {reasons.map((each) => (
          <ReasonTag key={each.reason} {...each} />
        ))}
      </View>
      {children}
    </Card>
  );
}
