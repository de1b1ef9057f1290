import type { ComponentProps, ReactNode } from 'react';

import { Row } from './Row';
import { Toggle } from './Toggle';

type Props = Omit<ComponentProps<typeof Row>, 'end' | 'onPress'> & ComponentProps<typeof Toggle>;

export function ToggleRow({ value, onChange, disabled, ...row }: Props): ReactNode {
  const toggle = <Toggle label={row.label} value={value} onChange={onChange} disabled={disabled} />;

  return <Row {...row} end={toggle} />;
}
