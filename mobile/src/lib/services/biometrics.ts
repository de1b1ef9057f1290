export type BiometricsAvailability = 'ready' | 'no_hardware' | 'not_enrolled';

/** The person has `cancelled`; the system has `interrupted`, as for an incoming call. */
export type PromptOutcome = 'passed' | 'cancelled' | 'interrupted' | 'failed';

export interface PromptRequest {
  title: string;
  cancelLabel: string;
  /** Whether the phone's passcode will do as well. */
  allowPasscode: boolean;
}

/** The system's check that the phone's owner is holding it. Neither call rejects. */
export interface Biometrics {
  availability: () => Promise<BiometricsAvailability>;
  prompt: (request: PromptRequest) => Promise<PromptOutcome>;
}
