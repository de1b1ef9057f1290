import type { DayPickerProps } from '@cengia/mobile/src/lib/services/dayPicker';
import { fonts, RADIUS } from '@cengia/mobile/src/theme/tokens';
import type { ReactNode } from 'react';

const LOOK = {
  padding: 12,
  border: '1px solid var(--line)',
  borderRadius: RADIUS,
  background: 'var(--card)',
  color: 'var(--ink)',
  font: `16px ${fonts.digits}`,
};

export function DayPicker({ label, value, earliest, latest, onPick }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      style={LOOK}
      defaultValue={value}
      min={earliest}
      max={latest}
      onChange={({ target }) => /^\d{4}-/.test(target.value) && onPick(target.value)}
    />
  );
}
