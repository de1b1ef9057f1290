import { localDay } from '@cengia/core/days';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useServices } from '@/src/hooks/runtime/useServices';
import type { Account } from '@/src/lib/auth/account';
import { writeArchive } from '@/src/lib/export/archive';
import type { ExportContext } from '@/src/lib/export/exporter';
import { logbookAsCsv } from '@/src/lib/export/logbook';
import { ExplainedError } from '@/src/lib/i18n/lookUp';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

const CSV = { mimeType: 'text/csv', uti: 'public.comma-separated-values-text' };
const ZIP = { mimeType: 'application/zip', uti: 'public.zip-archive' };

interface Exports {
  offerLogbook: () => Promise<void>;
  /** It stops when the screen is left. */
  offerArchive: () => Promise<void>;
  /** Set while the archive's photos are being added. */
  progress: { done: number; total: number } | undefined;
}

export function useExport(account: Account): Exports {
  const { t, i18n } = useTranslation();
  const { share } = useServices();
  const routes = useCatalogue().byId;
  const [progress, setProgress] = useState<Exports['progress']>();
  const running = useRef<AbortController>(null);

  useEffect(() => () => running.current?.abort(), []);

  function contextNow(): ExportContext {
    return { t, locale: i18n.language, routes, now: new Date() };
  }

  function sayFailed(error: unknown): void {
    showToast(error instanceof ExplainedError ? error.message : t('common.notShared'), 'error');
  }

  async function offerLogbook(): Promise<void> {
    const context = contextNow();
    const text = await account.store.read((draft) => logbookAsCsv(draft, context));

    await share.file({ ...CSV, name: `cengia-logbook-${localDay(context.now)}.csv`, text });
  }

  async function askToGoOn(): Promise<void> {
    const goOn = await askToConfirm({
      title: t('account.export.unreachable'),
      message: t('account.export.unreachableMessage'),
      confirmLabel: t('account.export.withoutThem'),
    });

    if (!goOn) running.current?.abort();
  }

  /** True if the phone holds all that the server has, or the member takes it as it is. */
  async function isFreshOrWanted(): Promise<boolean> {
    if (await account.isUpToDate()) return true;

    return askToConfirm({
      title: t('account.export.stale'),
      message: t('account.export.staleMessage'),
      confirmLabel: t('account.export.anyway'),
    });
  }

  async function offerArchive(): Promise<void> {
    running.current = new AbortController();
    const { signal } = running.current;
    const options = { signal, onProgress: setProgress, onUnreachable: askToGoOn };

    // It may be the last copy, so it takes in what the member's other phones have sent.
    await account.sync.aheadOfUploads();
    if (signal.aborted || !(await isFreshOrWanted())) return;

    const context = contextNow();
    const file = { ...ZIP, name: `cengia-data-${localDay(context.now)}.zip` };

    await share
      .stream(file, (write) => writeArchive(account, context, { ...options, write }))
      .catch((error: unknown) => signal.aborted || sayFailed(error));
    setProgress(undefined);
  }

  return { offerLogbook: () => offerLogbook().catch(sayFailed), offerArchive, progress };
}
