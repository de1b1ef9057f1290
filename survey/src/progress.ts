/** Told again and again what share of a task is done. */
export type Progress = (task: string, share: number) => void;

/** A terminal sees one line count up. A log gets a line for each quarter. */
export function progressOn(stream: NodeJS.WriteStream): Progress {
  const step = stream.isTTY ? 1 : 25;
  let shown = '';

  return (task, share) => {
    const text = `${task}: ${Math.floor((share * 100) / step) * step}%`;
    if (text === shown) return;

    shown = text;
    stream.write(text + (stream.isTTY && share < 1 ? '\r' : '\n'));
  };
}
