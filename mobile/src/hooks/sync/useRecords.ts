import type { Me } from '@cengia/core/members';
import type { OwnRecord, RecordType } from '@cengia/core/sync';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/src/hooks/account/useAccount';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { OWN } from '@/src/lib/api/queries';
import { filled } from '@/src/lib/auth/account';
import type { Draft } from '@/src/lib/sync/draft';

const NONE: never[] = [];

/** False for a member whose records have not all reached this phone yet. */
export function useFilled(): boolean {
  const account = useAccount();
  const [isFilled] = usePreference(filled);

  return !account || isFilled;
}

/** Reads the member's database, and again whenever the topic changes. Undefined while it loads. */
export function useOwnRows<Row>(
  [topic, ...name]: [topic: string, ...name: string[]],
  read: (draft: Draft) => Promise<Row[]>,
): Row[] | undefined {
  const account = useAccount();

  const { data } = useQuery({
    queryKey: [OWN, topic, account?.id, ...name],
    queryFn: account ? () => account.store.read(read) : skipToken,
    throwOnError: true,
  });

  return account ? data : NONE;
}

/** What the phone holds so far, for a mark whose absence claims nothing. */
export function useRecordsSoFar<Type extends RecordType>(
  type: Type,
): OwnRecord<Type>[] | undefined {
  return useOwnRows([type], (draft) => draft.all(type));
}

/**
 * All the member's records of one type, unsent changes included. A guest has none.
 * Undefined means not known yet: show a `FillStatus` for it, and never "none".
 */
export function useRecords<Type extends RecordType>(type: Type): OwnRecord<Type>[] | undefined {
  const records = useRecordsSoFar(type);

  return useFilled() ? records : undefined;
}

/** It comes with the sign-in, ahead of the other records. */
export function useMe(): Me | undefined {
  return useRecordsSoFar('me')?.[0];
}
