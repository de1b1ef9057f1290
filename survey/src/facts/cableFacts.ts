import type { RouteRows } from '@cengia/core/catalogue';
import { extent } from 'd3-array';

import type { Place } from '../extract/mapData';
import { betterPositionOf, type Cable } from '../lines/cable';
import { likeness, SAME_NAME } from '../names';
import { greatestRise, isFine, profileOf, withoutSpikes } from '../terrain/profile';
import { type Facts, figure, positionOf } from './figures';

/** On coarse terrain, a ferrata's height comes out a third too small. */
const COARSE_GAIN_FACTOR = 1.5;

function endsOf(rows: RouteRows, cable: Cable): Facts {
  const { measured } = rows;
  const better = betterPositionOf(rows, cable);
  const position = better && positionOf(better);
  if (!cable.endsKnown) return { ...position };

  const { start, exit } = cable.course;
  const { lat: exitLat, lng: exitLng } = positionOf(exit);
  const earlier =
    measured?.lat === position?.lat && measured?.exitLat === exitLat ? measured : null;

  return {
    ...position,
    startKnown: true,
    startAltM: figure(start.fine) ?? earlier?.startAltM,
    exitLat,
    exitLng,
    exitAltM: figure(exit.fine) ?? earlier?.exitAltM,
  };
}

/** New heights come only from fine terrain under a whole line. Otherwise the last ones stay. */
function sizeOf({ listed, measured }: RouteRows, cable: Cable | null, summit?: Place): Facts {
  const { lengthM, gainM, altMinM, altMaxM } = measured ?? {};
  const earlier = { lengthM, gainM, altMinM, altMaxM };
  if (!cable) return earlier;

  const { grounds } = cable.course;
  const length = { lengthM: figure(cable.course.lengthM, 10) };

  // A fragment that once passed for the whole route takes back the figures that it gave.
  if (cable.fragment) return lengthM === length.lengthM ? { altMinM, altMaxM } : earlier;
  if (!isFine(grounds)) return { ...earlier, ...length };

  const heights = withoutSpikes(grounds.map((ground) => ground.fine)).map(Math.round);

  // The cable often stops short of the summit where the route is listed as ending.
  const endsOnSummit =
    summit && listed.endsAt && likeness([listed.endsAt], summit.names) >= SAME_NAME;
  const [lowest, highest] = extent([...heights, (endsOnSummit && summit.altM) || NaN]);

  return { ...length, gainM: greatestRise(heights), altMinM: lowest, altMaxM: highest };
}

function roughSizeOf({ course }: Cable, size: Facts): Facts['rough'] {
  const profile = profileOf(course.grounds);
  const factor = isFine(course.grounds) ? 1 : COARSE_GAIN_FACTOR;

  return {
    ...(size.lengthM === undefined && { lengthM: figure(course.lengthM, 10) }),
    ...(size.gainM === undefined &&
      profile && { gainM: figure(greatestRise(profile) * factor, 10) }),
  };
}

/** The ferrata's own ends, length and heights. */
export function cableFacts(rows: RouteRows, cable: Cable | null, summit?: Place): Facts {
  const size = sizeOf(rows, cable, summit);

  return cable ? { ...endsOf(rows, cable), ...size, rough: roughSizeOf(cable, size) } : size;
}
