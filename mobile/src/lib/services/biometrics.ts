export interface Biometrics {
  availability: () => Promise<'ready' | 'no_hardware' | 'not_enrolled'>;
}
