import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useServices } from '@/src/hooks/runtime/useServices';
import type { Exporter } from '@/src/lib/export/exporter';
import { showToast } from '@/src/store/toasts';

/** Offers one of `linkPaths` as an https link, since chat apps do not link an app's own scheme. */
export function useShareLink(): (title: string, path: string) => Promise<void> {
  const { t } = useTranslation();
  const { apiUrl, share } = useServices();

  return (title, path) =>
    share
      .link({ title, url: apiUrl + path })
      .catch(() => showToast(t('common.notShared'), 'error'));
}

/** Makes a file from the phone's own data, and offers it. It needs no signal. */
export function useExport(): (exporter: Exporter) => Promise<void> {
  const { t, i18n } = useTranslation();
  const { apiUrl, share } = useServices();
  const account = useAccount();
  const routes = useCatalogue().byId;

  return async (exporter) => {
    const context = { t, locale: i18n.language, apiUrl, routes, now: new Date() };

    await account?.store
      .read((draft) => exporter(draft, context))
      .then(share.file)
      .catch(() => showToast(t('common.notShared'), 'error'));
  };
}
