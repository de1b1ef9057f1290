/** Only what was changed is sent, so that edits from two phones to different fields both stand. */
export function changedFields<Values extends object>(
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );

  return Object.fromEntries(changed) as Partial<Values>;
}
