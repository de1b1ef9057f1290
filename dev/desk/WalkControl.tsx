import { type ReactNode, useEffect, useState } from 'react';

import { standAt } from '../standIns/walk';
import { pretendDays, stanceAlong, STOPS } from './pretendDay';

const END = STOPS['Back at the car'];
const STEP = 0.025;
const STEP_EVERY_MS = 500;
const WALK_KEY = 'preview.walk';

interface Walk {
  routeId?: string;
  /** Without it, the position is the browser's. */
  along?: number;
  turnDeg?: number;
}

export function WalkControl(): ReactNode {
  const [days] = useState(pretendDays);
  const [walk, setWalk] = useState(
    () => JSON.parse(localStorage.getItem(WALK_KEY) ?? '{}') as Walk,
  );
  const [isWalking, setWalking] = useState(false);

  const { routeId, along, turnDeg = 0 } = walk;
  const day = days.find(({ id }) => id === routeId) ?? days[0];
  const stop = Object.values(STOPS)
    .filter((each) => each <= (along ?? -1))
    .at(-1);
  if (isWalking && along === END) setWalking(false);

  useEffect(() => {
    localStorage.setItem(WALK_KEY, JSON.stringify({ routeId: day.id, along, turnDeg }));
    standAt(along === undefined ? null : stanceAlong(day, along, turnDeg));
  }, [day, along, turnDeg]);

  useEffect(() => {
    if (!isWalking) return;

    const step = (before: Walk): Walk => ({
      ...before,
      along: Math.min((before.along ?? 0) + STEP, END),
    });
    const timer = setInterval(() => setWalk(step), STEP_EVERY_MS);

    return () => clearInterval(timer);
  }, [isWalking]);

  function toggleWalking(): void {
    if (along === END) setWalk({ ...walk, along: 0 });
    setWalking(!isWalking);
  }

  return (
    <>
      <select
        aria-label="Route to walk"
        value={day.id}
        onChange={({ target }) => setWalk({ routeId: target.value, along: 0 })}
      >
        {days.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>

      <select
        aria-label="Position"
        value={stop ?? ''}
        onChange={({ target }) =>
          setWalk({ ...walk, along: target.value ? Number(target.value) : undefined })
        }
      >
        <option value="">Where this computer is</option>
        {Object.entries(STOPS).map(([name, value]) => (
          <option key={name} value={value}>
            {name}
          </option>
        ))}
      </select>

      <label>
        <input type="checkbox" role="switch" checked={isWalking} onChange={toggleWalking} />
        Walk on
      </label>

      <label>
        Turn
        <input
          type="range"
          min={-180}
          max={180}
          value={turnDeg}
          onChange={({ target }) => setWalk({ ...walk, turnDeg: target.valueAsNumber })}
        />
      </label>
      <p>Start the day on that route, and watch the pointer, the map and SOS follow.</p>
    </>
  );
}
