import { editLogApi, type RouteEdit } from '@cengia/core/moderation';
import type { Route, RouteValues } from '@cengia/core/routes';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChangeList } from '@/src/components/corrections/ChangeList';
import { MemberLink } from '@/src/components/members/MemberLink';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useWording } from '@/src/hooks/moderation/useWording';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { changeTexts } from '@/src/lib/i18n/factText';
import { askToConfirm } from '@/src/store/confirmation';
import { changedFields } from '@/src/utils/changedFields';

function Byline({ edit: { kind, editor, createdAt } }: { edit: RouteEdit }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = t(`editLog.kind.${kind}`, { day: createdAt && format.dayOf(createdAt) });

  if (editor) return <MemberLink member={editor} detail={detail} />;

  return (
    <View className="min-h-11 justify-center">
      <Text variant="name">{t('editLog.aModerator')}</Text>
      <Text variant="caption" tone="faint">
        {detail}
      </Text>
    </View>
  );
}

export function EditCard({ route, edit }: { route: Route; edit: RouteEdit }): ReactNode {
  const { t } = useTranslation();
  const wording = useWording();
  const online = useOnline();
  const decide = useDecide();
  const { before, after, current, revertsTo, duplicate } = edit;

  const changes = changeTexts(
    wording,
    { ...route, ...before },
    after,
    edit.estimatedBefore,
    edit.estimatedAfter,
  );

  async function revert(to: RouteValues): Promise<void> {
    const isOvertaken = Object.keys(changedFields(after, current)).length > 0;
    const steps = changeTexts(
      wording,
      { ...route, ...current },
      to,
      route.estimated,
      edit.estimatedBefore,
    ).map((change) => t('editLog.step', { ...change }));

    const confirmed = await askToConfirm({
      title: t('editLog.revertTitle'),
      message: (isOvertaken ? [t('editLog.overtaken'), ...steps] : steps).join('\n\n'),
      confirmLabel: t('editLog.revert'),
      destructive: isOvertaken,
    });
    if (!confirmed) return;

    const params = { id: route.id, editId: edit.id };

    await decide({
      request: (call) => call(editLogApi.revert, { params, body: { basedOn: current } }),
      done: t('editLog.reverted'),
    });
  }

  return (
    <Card className="gap-2.5 pt-2.5">
      <Byline edit={edit} />
      {duplicate && <Text>{t('editLog.tookIn', { name: duplicate.name })}</Text>}
      <ChangeList area="editLog" changes={changes} />
      {revertsTo && (
        <Button
          icon={Undo}
          label={t(duplicate ? 'editLog.revertFacts' : 'editLog.revert')}
          disabled={!online}
          onPress={() => revert(revertsTo)}
        />
      )}
    </Card>
  );
}
