/** The platform's calendar, shown for as long as it is mounted. Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  label: string;
  value: string;
  earliest?: string;
  latest?: string;
  onPick: (day: string) => void;
  /** Called where the calendar is a dialog, once it has closed. */
  onClose: () => void;
}
