import { type ReactNode, useState } from 'react';

import { type Stance, stanceOnWalk, standAt } from '../standIns/walk';

/** A day on the made-up Demo ferrata of the Tower. */
const STOPS: Record<string, Stance> = {
  'At the car park': { lat: 46.5712, lng: 11.8391, altitudeM: 1950, headingDeg: 330 },
  'On the approach': { lat: 46.5761, lng: 11.8362, altitudeM: 2080, headingDeg: 20 },
  'At the first cable': { lat: 46.5805, lng: 11.8312, altitudeM: 2200, headingDeg: 65 },
  'Halfway up': { lat: 46.5827, lng: 11.8381, altitudeM: 2500, headingDeg: 65 },
  'At the exit': { lat: 46.5848, lng: 11.8449, altitudeM: 2800, headingDeg: 170 },
  'On the way down': { lat: 46.5775, lng: 11.8455, altitudeM: 2350, headingDeg: 215 },
};

function currentStop(): string {
  return Object.keys(STOPS).find((stop) => STOPS[stop]?.lat === stanceOnWalk()?.lat) ?? '';
}

export function WalkControl(): ReactNode {
  const [stop, setStop] = useState(currentStop);

  function walkTo(next: string): void {
    standAt(STOPS[next] ?? null);
    setStop(next);
  }

  return (
    <>
      <select aria-label="Position" value={stop} onChange={({ target }) => walkTo(target.value)}>
        <option value="">Where this computer is</option>
        {Object.keys(STOPS).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <p>Walk the phone through a day on the Demo ferrata of the Tower, and watch SOS follow.</p>
    </>
  );
}
