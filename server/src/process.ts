function fail(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

/** Runs a long-lived program. `start` gives the way to stop it, which a signal then calls. */
export function runUntilStopped(start: () => Promise<() => PromiseLike<unknown>>): void {
  // A line that a full disk or a closed pipe does not take is lost, and the program goes on.
  for (const output of [process.stdout, process.stderr]) output.on('error', () => {});

  // `on` and not `once`: npm passes Ctrl-C on, and a second signal must not cut the stop short.
  const signalled = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });

  Promise.all([start(), signalled])
    .then(([stop]) => stop())
    .then(() => process.exit(0), fail);
}
