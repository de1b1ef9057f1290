import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { Wording } from '@/src/lib/i18n/factText';

export function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useCatalogue();

  return { t, format, routeName: (id) => byId.get(id)?.name ?? id };
}
