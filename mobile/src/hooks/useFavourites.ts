import { latestFirst } from '@cengia/core/days';
import { useMemo } from 'react';

import { useRecords } from './useRecords';

/** The ids of the member's favourite routes, latest first. */
export function useFavourites(): string[] | undefined {
  const favourites = useRecords('favourite');

  return useMemo(
    () =>
      favourites
        ?.slice()
        .sort(latestFirst(({ createdAt, routeId }) => createdAt + routeId))
        .map(({ routeId }) => routeId),
    [favourites],
  );
}
