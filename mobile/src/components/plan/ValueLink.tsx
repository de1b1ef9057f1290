import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';

import { type Question, ValueSheet } from './ValueSheet';

interface Props<Value> extends Question<Value> {
  icon: LucideIcon;
  label: string;
}

/** One value of a day beside its stop, which a tap changes. */
export function ValueLink<Value>({ icon, label, ...question }: Props<Value>): ReactNode {
  const [open, setOpen] = useState(false);

  return (
    <>
      <Touch
        aria-label={`${question.title}: ${label}`}
        className="-my-[11px] min-h-11 max-w-full justify-center"
        onPress={() => setOpen(true)}
      >
        <Note icon={icon} tone="pine" text={label} />
      </Touch>
      <ValueSheet question={question} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
