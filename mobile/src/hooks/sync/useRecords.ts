import type { Me } from '@cengia/core/members';
import type { OwnRecord, RecordType } from '@cengia/core/sync';
import { skipToken, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/src/hooks/account/useAccount';
import { OWN } from '@/src/lib/api/queries';
import type { Draft } from '@/src/lib/sync/draft';

const NONE: never[] = [];

/** Reads the member's database, and again whenever the topic changes. Undefined while it loads. */
export function useOwnRows<Row>(
  topic: string,
  read: (draft: Draft) => Promise<Row[]>,
): Row[] | undefined {
  const account = useAccount();

  const { data } = useQuery({
    queryKey: [OWN, topic, account?.id],
    queryFn: account ? () => account.store.read(read) : skipToken,
    throwOnError: true,
  });

  return account ? data : NONE;
}

/** The member's own records of one type, unsent changes included. A guest has none. */
export function useRecords<Type extends RecordType>(type: Type): OwnRecord<Type>[] | undefined {
  return useOwnRows(type, (draft) => draft.all(type));
}

export function useMe(): Me | undefined {
  return useRecords('me')?.[0];
}
