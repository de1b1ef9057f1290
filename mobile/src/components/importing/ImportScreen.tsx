import type { Answers } from '@cengia/core/importing';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { useAskToDiscard, useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';
import { useHoldings } from '@/src/hooks/importing/useHoldings';
import { useReading } from '@/src/hooks/importing/useReading';
import type { Findings } from '@/src/lib/importing/findings';

import { ColumnsStep } from './ColumnsStep';
import { FileFaults } from './FileFaults';
import { PasteStep } from './PasteStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './ReviewStep';
import { SourcesStep } from './SourcesStep';

const NO_ANSWERS: Answers = { verdicts: {} };

function isEmpty({ tables, climbs, exports }: Findings): boolean {
  return tables.length + climbs.length + exports.length === 0;
}

function showLogbook(): void {
  router.dismissTo('/profile?tab=logbook');
}

/** From files or a pasted list to the logbook. It holds what must outlast each of its steps. */
export function ImportScreen(): ReactNode {
  const { findings, share, ...reading } = useReading();
  const holdings = useHoldings();
  const askToDiscard = useAskToDiscard();
  const pasted = useForm({ defaultValues: { list: '' } });
  const { isDirty } = useFormState({ control: pasted.control });

  const [isPasting, setPasting] = useState(false);
  const [isCorrecting, setCorrecting] = useState(false);
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const leave = useLeaveGuard(answers !== NO_ANSWERS || isDirty, showLogbook);

  async function dropReview(): Promise<void> {
    if (answers !== NO_ANSWERS && !(await askToDiscard())) return;

    reading.forget();
    setAnswers(NO_ANSWERS);
  }

  function startPasting(): void {
    reading.forget();
    setPasting(true);
  }

  if (share !== null) return <ReadingStep share={share} onCancel={reading.cancel} />;

  if (findings && isCorrecting) {
    return (
      <ColumnsStep
        tables={findings.tables}
        onApply={reading.correctTables}
        onClose={() => setCorrecting(false)}
      />
    );
  }

  if (findings && holdings && !isEmpty(findings)) {
    return (
      <ReviewStep
        findings={findings}
        holdings={holdings}
        answers={answers}
        onAnswers={setAnswers}
        onColumns={() => setCorrecting(true)}
        onBack={dropReview}
        onSaved={leave}
      />
    );
  }

  const faults = findings && <FileFaults faults={findings.faults} />;

  return isPasting ? (
    <PasteStep form={pasted} onRead={reading.readText} onBack={() => setPasting(false)}>
      {faults}
    </PasteStep>
  ) : (
    <SourcesStep holdings={holdings} onPick={reading.pickFiles} onPaste={startPasting}>
      {faults}
    </SourcesStep>
  );
}
