import { type Route, routeApi } from '@cengia/core/routes';
import { router } from 'expo-router';
import Merge from 'lucide-react-native/icons/merge';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';

import { Retirement } from './Retirement';
import { RouteEditor } from './RouteEditor';
import { TrackUpload } from './TrackUpload';

export function EditRouteScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { id } = route;

  return (
    <RouteEditor
      id={id}
      route={route}
      request={(call, { changes, basedOn }) =>
        call(routeApi.edit, { params: { id }, body: { ...changes, basedOn } })
      }
    >
      <TrackUpload route={route} />

      <RowGroup title={t('routeEditor.catalogue')}>
        <Row
          icon={ScrollText}
          label={t('editLog.title')}
          onPress={() => router.push(`/route/${id}/edits`)}
        />
        <Row
          icon={Merge}
          label={t('merging.title')}
          onPress={() => router.push(`/route/${id}/merge`)}
        />
        <Retirement route={route} />
      </RowGroup>
    </RouteEditor>
  );
}
