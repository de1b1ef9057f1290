import { CHECK_IN_NOTE_MAX, type CheckInForm } from '@cengia/core/checkins';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Row } from '@/src/components/ui/Row';
import { TextField } from '@/src/components/ui/TextField';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

import { PartnersField } from './PartnersField';
import { TimesField } from './TimesField';

const PARTS = ['note', 'partners', 'times'] as const;
const ICONS = { note: PenLine, partners: Users, times: Clock };

interface Props {
  control: ClimbControl;
  initial: CheckInForm;
  /** The times and the partners stand at the top of the form. */
  afterTheDay?: boolean;
}

/** Note, partners and times. Each is folded away until it holds something, or is asked for. */
export function PrivateDetails({ control, initial, afterTheDay = false }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState({
    note: initial.note !== null,
    partners: afterTheDay || initial.partners.length > 0,
    times: !afterTheDay && initial.times !== null,
  });
  const { errors } = useFormState({ control });
  const times = useWatch({ control, name: 'times' });
  const folded = PARTS.filter((part) => !open[part]);

  // A recording fills the times in, and nothing is saved unseen.
  const mustShowTimes = errors.times ?? (!afterTheDay && Object.values(times).some(Boolean));
  if (mustShowTimes && !open.times) setOpen({ ...open, times: true });

  return (
    <>
      {open.note && (
        <TextField
          control={control}
          name="note"
          label={t('logbook.note')}
          limit={CHECK_IN_NOTE_MAX}
          multiline
          autoFocus={initial.note === null}
        />
      )}
      {open.partners && !afterTheDay && <PartnersField control={control} />}
      {open.times && <TimesField control={control} />}
      {(open.partners || open.times) && <Note icon={Lock} text={t('checkInForm.onlyForYou')} />}

      {folded.length > 0 && (
        <Card className="mt-1 gap-0.5 py-1.5">
          {folded.map((part) => (
            <Row
              key={part}
              icon={ICONS[part]}
              label={t(
                part === 'times' && initial.times
                  ? 'checkInForm.changeTimes'
                  : `checkInForm.unfold.${part}`,
              )}
              end={<Icon as={ChevronDown} tone="faint" size={18} />}
              onPress={() => setOpen({ ...open, [part]: true })}
            />
          ))}
        </Card>
      )}
    </>
  );
}
