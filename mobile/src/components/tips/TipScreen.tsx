import type { Route } from '@cengia/core/routes';
import { type Tip, TIP_TEXT_MAX, type TipForm, tipFormSchema } from '@cengia/core/tips';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostEditor } from '@/src/components/posts/PostEditor';
import { TextField } from '@/src/components/ui/TextField';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useRecords } from '@/src/hooks/sync/useRecords';
import type { Write } from '@/src/lib/sync/kinds';

function Editor({ route, found }: { route: Route; found?: Tip }): ReactNode {
  const { t } = useTranslation();
  // Fixed as the form opens, whatever a sync brings meanwhile.
  const [tip] = useState(found);
  const newId = useNewId();
  const id = tip?.id ?? newId;
  const form = useSchemaForm(tipFormSchema, { text: tip?.text ?? '' });

  function toWrite({ text }: TipForm): Write {
    return tip
      ? { kind: 'editTip', payload: { id, text } }
      : { kind: 'createTip', payload: { id, text, routeId: route.id } };
  }

  return (
    <PostEditor
      area="tips"
      route={route}
      form={form}
      hidden={found?.status === 'hidden'}
      toWrite={toWrite}
      removal={tip && { kind: 'removeTip', payload: { id } }}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('tips.text')}
        placeholder={t('tips.prompt')}
        limit={TIP_TEXT_MAX}
        multiline
        autoFocus={!tip}
      />
    </PostEditor>
  );
}

/** Edits the member's tip that `?tipId=` names, or else writes a new one. */
export function TipScreen({ route }: { route: Route }): ReactNode {
  const { tipId } = useLocalSearchParams<{ tipId?: string }>();
  const tips = useRecords('tip');

  return tips && <Editor route={route} found={tips.find(({ id }) => id === tipId)} />;
}
