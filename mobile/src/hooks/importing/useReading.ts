import { fileOf, type PickedFile } from '@cengia/core/importing';
import { strToU8 } from 'fflate';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useServices } from '@/src/hooks/runtime/useServices';
import {
  type Findings,
  readAgain,
  readFindings,
  type TableChoice,
} from '@/src/lib/importing/findings';
import { PhotoCopies } from '@/src/lib/importing/photoCopies';
import { showToast } from '@/src/store/toasts';

import { type LongWork, useLongWork } from './useLongWork';

interface Reading extends Omit<LongWork, 'run'> {
  findings: Findings | undefined;
  pickFiles: () => Promise<unknown>;
  readText: (text: string) => Promise<void>;
  correctTables: (choices: TableChoice[]) => Promise<void>;
  forget: () => void;
}

/** Reads what a member brings. Nothing is saved. */
export function useReading(): Reading {
  const { t } = useTranslation();
  const { files } = useServices();
  const account = useAccount();
  const { listed } = useCatalogue();
  const { run, ...work } = useLongWork();
  const [findings, setFindings] = useState<Findings>();

  const photos = findings?.photos;
  useEffect(() => () => void photos?.drop(), [photos]);

  async function read(picked: PickedFile[]): Promise<void> {
    if (!account) return;

    const copies = new PhotoCopies(account.store);
    const found = await run((onProgress) => readFindings(picked, listed, copies, onProgress));

    setFindings(found);
    if (!found) await copies.drop();
  }

  async function correctTables(choices: TableChoice[]): Promise<void> {
    const corrected =
      findings && (await run((onProgress) => readAgain(findings, choices, listed, onProgress)));

    if (corrected) setFindings(corrected);
  }

  return {
    ...work,
    findings,
    pickFiles: () =>
      files
        .withPicked({ multiple: true }, read)
        .catch(() => showToast(t('importing.unreadable'), 'error')),
    readText: (text) => read([fileOf(t('importing.pasted'), strToU8(text))]),
    correctTables,
    forget: () => setFindings(undefined),
  };
}
