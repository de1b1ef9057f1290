/** Works a value out once for each object, and keeps it for as long as that object lives. */
export function oncePer<Source extends object, Result extends object>(
  derive: (source: Source) => Result,
): (source: Source) => Result {
  const results = new WeakMap<Source, Result>();

  return (source) => {
    const result = results.get(source) ?? derive(source);
    results.set(source, result);

    return result;
  };
}

/** Works a value out once for each text, and keeps it for as long as the function lives. */
export function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();

  return (text) => {
    if (!results.has(text)) results.set(text, work(text));

    return results.get(text) as Result;
  };
}
