import { ASPECTS, type RouteFacts } from '../routes';

const RADIANS = Math.PI / 180;
const USUAL_WALL_SLOPE = Math.tan(60 * RADIANS);

function terrainAt(angles: number[], bearing: number): number {
  const position = (bearing / 360) * angles.length;
  const before = Math.floor(position);
  const left = angles[before % angles.length] ?? 0;
  const right = angles[(before + 1) % angles.length] ?? 0;

  return left + (right - left) * (position - before);
}

/** How high a wall rises behind someone who hangs on it. */
function ownWallAt(aspect: RouteFacts['aspect'], bearing: number): number {
  if (!aspect) return 0;

  const behind = -Math.cos((bearing - ASPECTS.indexOf(aspect) * 45) * RADIANS);

  return Math.atan(USUAL_WALL_SLOPE * behind) / RADIANS;
}

/** The skyline's height in degrees, seen from the cable. */
export function skylineAt(
  horizon: NonNullable<RouteFacts['horizon']>,
  aspect: RouteFacts['aspect'],
  bearing: number,
): number {
  // Coarse terrain misses the wall that the cable is on, so the aspect stands in for it.
  const ownWall = horizon.fine ? 0 : ownWallAt(aspect, bearing);

  return Math.max(terrainAt(horizon.angles, bearing), ownWall);
}
