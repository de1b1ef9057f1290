import type { CheckInForm } from '@cengia/core/checkins';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClimbDateField } from '@/src/components/climbForm/ClimbDateField';
import { PrivateDetails } from '@/src/components/climbForm/PrivateDetails';
import { RatingField } from '@/src/components/climbForm/RatingField';
import { Button } from '@/src/components/ui/Button';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useClimbForm } from '@/src/hooks/logbook/useClimbForm';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';
import { goBack } from '@/src/utils/goBack';

import { OwnRouteRow } from './OwnRouteRow';

interface Props {
  title: string;
  ownRouteId: string;
  initial: CheckInForm;
  toWrite: (values: CheckInForm) => Write;
  /** Gives true once it is done, and the form then closes. */
  onDelete?: () => Promise<boolean>;
}

export function OwnClimbEditor({
  title,
  ownRouteId,
  initial,
  toWrite,
  onDelete,
}: Props): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useClimbForm(initial);
  const { control } = form;
  const routes = useRecords('ownRoute');
  if (!routes) return null;

  const route = routes.find(({ id }) => id === ownRouteId);

  if (!route) {
    return (
      <Screen title={title}>
        <Signpost icon={Trash2} title={t('ownRoutes.gone')}>
          <Button label={t('common.close')} onPress={goBack} />
        </Signpost>
      </Screen>
    );
  }

  return (
    <FormScreen
      form={form}
      title={title}
      saveLabel={t('logbook.save')}
      deletion={onDelete && { label: t('logbook.delete'), run: onDelete }}
      onSave={(values) => write(toWrite(values))}
      onSaved={() => showToast(t('logbook.saved'))}
    >
      <OwnRouteRow route={route} onPress={() => router.push(`/own-route/${route.id}`)} />
      <ClimbDateField control={control} />
      <RatingField control={control} />
      <PrivateDetails control={control} initial={initial} />
      <Note icon={EyeOff} text={t('ownRoutes.isPrivate')} />
    </FormScreen>
  );
}
