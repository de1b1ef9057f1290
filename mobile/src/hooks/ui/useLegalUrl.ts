import { legalPaths } from '@cengia/core/links';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/hooks/runtime/useServices';

/** The address of one of the server's pages in the app's language, which a browser does not know. */
export function useLegalUrl(): (page: keyof typeof legalPaths) => string {
  const { apiUrl } = useServices();
  const { resolvedLanguage } = useTranslation().i18n;

  return (page) => `${apiUrl}${legalPaths[page]}?lang=${resolvedLanguage}`;
}
