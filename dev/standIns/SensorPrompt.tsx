import './sensorPrompt.css';

import type { PromptOutcome, PromptRequest } from '@cengia/mobile/src/lib/services/biometrics';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

const SENSOR = { Glyph: Fingerprint, pass: 'Touch the sensor', fail: 'Use the wrong finger' };
const KEYPAD = { Glyph: KeyRound, pass: 'Enter the passcode', fail: 'Enter a wrong one' };

interface Props extends PromptRequest {
  onEnd: (outcome: PromptOutcome) => void;
}

function SensorPrompt({ title, cancelLabel, allowPasscode, onEnd }: Props): ReactNode {
  const { Glyph, pass, fail } = allowPasscode ? KEYPAD : SENSOR;

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="sensor-prompt"
      aria-label={title}
      onClose={() => onEnd('cancelled')}
    >
      <h2>{title}</h2>
      <p>A phone shows its own prompt here.</p>
      <button className="sensor" onClick={() => onEnd('passed')}>
        <Glyph aria-hidden color="currentColor" size={76} strokeWidth={1.5} />
        {pass}
      </button>
      <footer>
        <button onClick={() => onEnd('cancelled')}>{cancelLabel}</button>
        <button onClick={() => onEnd('failed')}>{fail}</button>
      </footer>
    </dialog>
  );
}

/** Draws the system's prompt over the app, with a button for each way that it can end. */
export function showSensorPrompt(request: PromptRequest): Promise<PromptOutcome> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);

  return new Promise<PromptOutcome>((resolve) => {
    root.render(<SensorPrompt {...request} onEnd={resolve} />);
  }).finally(() => {
    root.unmount();
    container.remove();
  });
}
