import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Section } from '@/src/components/ui/Section';

interface Props<Name, Value> {
  name: Name;
  title: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
}

type Question = 'usesLift' | 'earlyExit';

/** One of a few values, or none if it is not known. */
export function OneOfField<Value>(
  props: Props<Question | 'aspect' | 'dayFrom.kind', Value>,
): ReactNode {
  const { name, title, options, labelOf } = props;
  const { t } = useTranslation();
  const { value, onChange } = useController({ name }).field;

  const values = [...options, null];
  const labels = [...options.map(labelOf), t('routeForm.unknown')];

  return (
    <Section title={title}>
      <RadioChips
        label={title}
        options={labels}
        labelOf={String}
        value={labels[values.indexOf(value)] ?? null}
        onChange={(label) => onChange(values[labels.indexOf(label)])}
      />
    </Section>
  );
}

export function YesNoField({ name }: { name: Question }): ReactNode {
  const { t } = useTranslation();

  return (
    <OneOfField
      name={name}
      title={t(`facts.${name}`)}
      options={[true, false]}
      labelOf={(answer) => t(answer ? 'routeForm.yes' : 'routeForm.no')}
    />
  );
}

export function AnyOfField<Value extends string>(
  props: Props<'features' | 'cautions' | 'dayTakes' | 'wayDown.how', Value>,
): ReactNode {
  const { name, title, ...chips } = props;
  const { value, onChange } = useController({ name }).field;

  return (
    <Section title={title}>
      <CheckboxChips {...chips} value={value} onChange={onChange} />
    </Section>
  );
}
