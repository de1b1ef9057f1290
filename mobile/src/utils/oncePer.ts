/** Shares what is worked out from an object, which `useMemo` would redo in each component. */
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
