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
