import type { TFunction } from 'i18next';

/** A field's remark that shows how its text was read, so that no reading is a silent one. */
export function readAs<Value>(
  t: TFunction,
  read: (text: string) => Value | undefined,
  write: (value: Value) => string,
): (text: string) => string | undefined {
  return (text) => {
    const value = read(text);
    if (value === undefined) return undefined;

    const isPlain = text === String(value) || text === write(value);

    return isPlain ? undefined : t('routeForm.readAs', { value: write(value) });
  };
}
