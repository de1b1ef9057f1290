import type { ReactNode } from 'react';

import { Card } from './Card';
import { Section } from './Section';

/** A card of `Row`s under a heading. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Section title={title}>
      <Card className="gap-2.5 py-2.5">{children}</Card>
    </Section>
  );
}
