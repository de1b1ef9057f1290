import { useMemo } from 'react';

import { useRecords } from './useRecords';

/** The ids of the member's favourite routes, latest first. */
export function useFavourites(): string[] | undefined {
  const favourites = useRecords('favourite');

  return useMemo(
    () =>
      favourites
        ?.slice()
        .sort((a, b) => (a.createdAt + a.routeId < b.createdAt + b.routeId ? 1 : -1))
        .map(({ routeId }) => routeId),
    [favourites],
  );
}
