import type { Route } from '@cengia/core/routes';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';
import { useCorrectRoute } from '@/src/hooks/moderation/useCorrections';

export function CorrectionLinks({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { edits, open } = useCorrectRoute(route);

  return (
    <View className="flex-row flex-wrap gap-x-5">
      <Touch className="min-h-11 max-w-full justify-center" onPress={() => open()}>
        <Note
          icon={PencilLine}
          tone="pine"
          text={t(edits ? 'routeEditor.edit' : 'corrections.suggest')}
        />
      </Touch>
      <Touch className="min-h-11 max-w-full justify-center" onPress={() => open('closure')}>
        <Note
          icon={TriangleAlert}
          tone="pine"
          text={t(route.closure ? 'corrections.updateClosure' : 'corrections.reportClosure')}
        />
      </Touch>
    </View>
  );
}
