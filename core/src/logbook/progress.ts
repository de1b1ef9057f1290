import type { Massif } from '../massifs';

export interface MassifProgress {
  massif: Massif;
  climbedCount: number;
}

/** The massifs in which something is climbed: most routes first, and then the nearest to complete. */
export function progressByMassif(
  massifs: readonly Massif[],
  climbed: Pick<ReadonlySet<string>, 'has'>,
): MassifProgress[] {
  return massifs
    .map((massif) => ({
      massif,
      climbedCount: massif.routes.filter(({ id }) => climbed.has(id)).length,
    }))
    .filter(({ climbedCount }) => climbedCount > 0)
    .sort(
      (a, b) => b.climbedCount - a.climbedCount || a.massif.routes.length - b.massif.routes.length,
    );
}
