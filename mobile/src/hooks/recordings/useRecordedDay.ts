import { type DayFault, readRecordedDay, type RecordedDay } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLongWork } from '@/src/hooks/importing/useLongWork';
import { useServices } from '@/src/hooks/runtime/useServices';

interface Picking {
  /** That of the last file which could be read. */
  day: RecordedDay | null;
  isReading: boolean;
  error: string | null;
  /** Gives null if no file was chosen, or it could not be read. */
  pick: () => Promise<RecordedDay | null>;
}

function faultText(t: TFunction, fault: DayFault): string {
  switch (fault) {
    case 'elsewhere':
    case 'no_times':
      return t(`recordings.fault.${fault}`);
    case 'empty':
    case 'damaged':
    case 'too_large':
    case 'inner_zip':
      return t(`importing.fault.${fault}`);
    default:
      return t('recordings.fault.other_format');
  }
}

/** Lets the member choose their recording of a route, and reads it on the phone. */
export function useRecordedDay(route: Route): Picking {
  const { t } = useTranslation();
  const { files } = useServices();
  const { run, share } = useLongWork();
  const [day, setDay] = useState<RecordedDay | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function pick(): Promise<RecordedDay | null> {
    setError(null);

    const result = await files
      .withPicked(
        { multiple: false },
        async ([file]) => file && run((onProgress) => readRecordedDay(file, route, onProgress)),
      )
      .catch(() => setError(t('importing.unreadable')));

    if (typeof result === 'string') setError(faultText(t, result));
    if (!result || typeof result === 'string') return null;

    setDay(result);

    return result;
  }

  return { day, isReading: share !== null, error, pick };
}
